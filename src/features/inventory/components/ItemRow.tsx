import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isLowStock } from '../../../domain/stockLevels';
import { Badge, ListRow } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Item } from '../../../types';
import { ItemTile } from './ItemTile';

interface ItemRowProps {
  item: Item;
}

export const ItemRow = memo(({ item }: ItemRowProps) => {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<ItemTile item={item} />}
      title={item.name}
      subtitle={joinLabels(
        item.sku,
        item.is_stocked
          ? t('inventory.list.reorderAt', {
              level: formatNumber(item.reorder_level),
            })
          : t('inventory.list.notStocked'),
      )}
      value={
        item.is_stocked ? formatQuantity(item.on_hand, item.unit) : undefined
      }
      trailing={
        isLowStock(item) && (
          <Badge tone="warning" label={t('inventory.stockFilters.low')} />
        )
      }
      recordId={item.id}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  );
});
