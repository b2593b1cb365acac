import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet } from '../../../shared/components';
import type { StockFilter } from '../hooks/useItemList';

interface StockFilterChipProps {
  filters: readonly StockFilter[];
  value: StockFilter;
  onChange(value: StockFilter): void;
}

export function StockFilterChip({
  filters,
  value,
  onChange,
}: StockFilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('inventory.list.stockFilter');
  return (
    <>
      <Chip
        label={value === 'any' ? title : t(`inventory.stockFilters.${value}`)}
        icon="chevron-down"
        isSelected={value !== 'any'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={filters.map(filter => ({
            value: filter,
            label: t(`inventory.stockFilters.${filter}`),
          }))}
          selectedValues={[value]}
          onSelect={filter => {
            setIsOpen(false);
            onChange(filter);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
