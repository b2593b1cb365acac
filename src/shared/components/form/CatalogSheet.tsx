import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import type { Item } from '../../../types';
import { useFormatter } from '../../hooks/contexts';
import { useRows } from '../../hooks/useRows';
import { OptionSheet } from '../ui/OptionSheet';

const ACTIVE_ITEMS: RowQuery<'items'> = {
  filter: item => !item.archived_at,
  compare: compareByName,
};

interface CatalogSheetProps {
  onSelect(item: Item): void;
  onClose(): void;
}

/** Picks an item to sell, showing its sale price. */
export function CatalogSheet({ onSelect, onClose }: CatalogSheetProps) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatter();
  const items = useRows('items', ACTIVE_ITEMS);
  const options = useMemo(
    () =>
      items.map(item => ({
        value: item.id,
        label: item.name,
        description: item.sale_price
          ? `${item.sku} · ${formatUnitPrice(item.sale_price)} / ${item.unit}`
          : item.sku,
      })),
    [items, formatUnitPrice],
  );
  const selectItem = (id: string) => {
    const selectedItem = items.find(item => item.id === id);
    if (selectedItem) {
      onSelect(selectedItem);
    }
  };
  return (
    <OptionSheet
      isSearchable
      title={t('accounting.lines.catalogTitle')}
      options={options}
      onSelect={selectItem}
      onClose={onClose}
    />
  );
}
