import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, OptionSheet } from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { TicketFilters } from '../hooks/useTicketList';

interface TicketFilterBarProps {
  filters: TicketFilters;
  onChange(filters: TicketFilters): void;
}

export function TicketFilterBar({ filters, onChange }: TicketFilterBarProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusOptions = useEnumOptions('TicketStatus');
  const priorityOptions = useEnumOptions('TicketPriority');
  const allOption = { value: 'all', label: t('common.all') } as const;
  return (
    <>
      <ChipBar
        options={[...statusOptions, allOption]}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      >
        <Chip
          label={t('tickets.mine')}
          isSelected={filters.isMine}
          onPress={() => onChange({ ...filters, isMine: !filters.isMine })}
        />
        <Chip
          label={t(
            filters.priority === 'all'
              ? 'fields.priority'
              : `tickets.priorities.${filters.priority}`,
          )}
          icon="chevron-down"
          isSelected={filters.priority !== 'all'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipBar>
      {isSheetOpen && (
        <OptionSheet
          title={t('fields.priority')}
          options={[allOption, ...priorityOptions]}
          selectedValues={[filters.priority]}
          onSelect={priority => {
            setIsSheetOpen(false);
            onChange({ ...filters, priority });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
