import { useTranslation } from 'react-i18next';
import { isStockTracked } from '../../../domain/stockLevels';
import type { MenuAction } from '../../../shared/components';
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
    {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('ItemForm', { itemId }),
    },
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
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        isInUse ? refuseDelete(t('inventory.detail.inUse')) : deleteRow(),
    },
  ];
}
