import { useTranslation } from 'react-i18next';
import { isStockTracked } from '../../../domain/stockLevels';
import {
  buildDeleteAction,
  buildEditAction,
  type MenuAction,
} from '../../../shared/components';
import { useArchiving, usePermissions } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Item } from '../../../types';
import { useIsItemInUse } from './useIsItemInUse';

/** Returns the entries of an item's menu that the role may use. */
export function useItemActions(item: Item): (MenuAction | false)[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toggleAction, deleteRow, refuseDelete } = useArchiving('items', item);
  const isInUse = useIsItemInUse(item.id);
  const itemId = item.id;
  if (!usePermissions().can('update', 'items')) {
    return [];
  }
  return [
    buildEditAction(() => navigation.navigate('ItemForm', { itemId }), t),
    item.is_stocked && {
      label: t('inventory.movement.submit.adjust'),
      icon: 'options-outline',
      onPress: () =>
        navigation.navigate('StockMovementForm', { itemId, type: 'adjust' }),
    },
    isStockTracked(item) && {
      label: t('inventory.detail.order'),
      icon: 'cart-outline',
      onPress: () => navigation.navigate('PurchaseOrderForm', { itemId }),
    },
    toggleAction,
    buildDeleteAction(
      () => (isInUse ? refuseDelete(t('inventory.detail.inUse')) : deleteRow()),
      t,
    ),
  ];
}
