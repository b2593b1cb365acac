import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import { isStockTracked } from '../../../domain/stockLevels';
import type { RowQuery } from '../../../services/sync';
import { Button, OptionSheet } from '../../../shared/components';
import { useRows } from '../../../shared/hooks';
import type { Item } from '../../../types';

const TRACKED_ITEMS: RowQuery<'items'> = {
  filter: isStockTracked,
  compare: compareByName,
};

interface AddItemButtonProps {
  /** The items of these lines are not offered again. */
  lines: readonly { item_id: string | null }[];
  onSelect(item: Item): void;
}

/** Opens a sheet of the stocked items. */
export function AddItemButton({ lines, onSelect }: AddItemButtonProps) {
  const { t } = useTranslation();
  const items = useRows('items', TRACKED_ITEMS);
  const [isOpen, setIsOpen] = useState(false);
  const addedIds = new Set(lines.map(line => line.item_id));
  const selectItem = (itemId: string) => {
    setIsOpen(false);
    const item = items.find(({ id }) => id === itemId);
    if (item) {
      onSelect(item);
    }
  };
  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label={t('inventory.list.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={t('inventory.list.add')}
          options={items
            .filter(item => !addedIds.has(item.id))
            .map(item => ({
              value: item.id,
              label: item.name,
              description: item.sku,
            }))}
          onSelect={selectItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
