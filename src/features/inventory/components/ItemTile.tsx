import { isLowStock, isStockTracked } from '../../../domain/stockLevels';
import { IconTile, type IconName } from '../../../shared/components';
import type { Item, ItemCategory } from '../../../types';

const CATEGORY_ICONS: Record<ItemCategory, IconName> = {
  panel: 'grid-outline',
  inverter: 'flash-outline',
  battery: 'battery-half-outline',
  mounting: 'construct-outline',
  cable: 'git-commit-outline',
  other: 'cube-outline',
};

interface ItemTileProps {
  item: Item;
}

export function ItemTile({ item }: ItemTileProps) {
  const stockTone = isLowStock(item) ? 'warning' : 'primary';
  return (
    <IconTile
      icon={
        item.is_stocked ? CATEGORY_ICONS[item.category] : 'pricetag-outline'
      }
      tone={isStockTracked(item) ? stockTone : 'neutral'}
    />
  );
}
