import { useTranslation } from 'react-i18next';
import { getReturnableQuantity } from '../../../domain/stockMovements';
import type { MenuAction } from '../../../shared/components';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { ProjectMaterial } from '../../../types';

/** Returns what the role may do with one of a project's materials. */
export function useMaterialActions(material: ProjectMaterial): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const params = { projectId: material.project_id, itemId: material.item_id };
  const canMoveStock = allowedRoutes.has('StockMovementForm');
  const actions: (MenuAction | false)[] = [
    allowedRoutes.has('AllocationForm') && {
      label: t('inventory.materials.editAllocation'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('AllocationForm', params),
    },
    canMoveStock && {
      label: t('inventory.movement.submit.issue'),
      icon: 'arrow-up-outline',
      onPress: () =>
        navigation.navigate('StockMovementForm', { ...params, type: 'issue' }),
    },
    canMoveStock &&
      getReturnableQuantity(material).gt(0) && {
        label: t('inventory.movement.submit.return'),
        icon: 'arrow-undo-outline',
        onPress: () =>
          navigation.navigate('StockMovementForm', {
            ...params,
            type: 'return',
          }),
      },
    allowedRoutes.has('ItemDetail') && {
      label: t('inventory.materials.viewItem'),
      icon: 'cube-outline',
      onPress: () =>
        navigation.navigate('ItemDetail', { itemId: material.item_id }),
    },
  ];
  return actions.filter(action => action !== false);
}
