import { useTranslation } from 'react-i18next';
import { AppText, ListRow, RowGroup } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Item } from '../../../types';
import { ItemTile } from './ItemTile';

interface ItemSummaryCardProps {
  item: Item;
}

/** Names the item that a form acts on. */
export function ItemSummaryCard({ item }: ItemSummaryCardProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <RowGroup>
      <ListRow
        leading={<ItemTile item={item} />}
        title={item.name}
        subtitle={item.sku}
        value={formatQuantity(item.on_hand, item.unit)}
        trailing={
          <AppText variant="secondary">{t('inventory.onHandCaption')}</AppText>
        }
      />
    </RowGroup>
  );
}
