import type { TFunction } from 'i18next';
import type { MenuAction } from './ActionSheet';

export function buildEditAction(
  onPress: MenuAction['onPress'],
  t: TFunction,
): MenuAction {
  return { label: t('common.edit'), icon: 'create-outline', onPress };
}

export function buildDeleteAction(
  onPress: MenuAction['onPress'],
  t: TFunction,
): MenuAction {
  return {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress,
  };
}
