import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/hooks';

/** Returns a function that asks before the item called name is removed from a project or a task. */
export function useConfirmRemove(): (
  name: string,
  message: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (name, message) =>
    confirm({
      title: t('inventory.removeTitle', { name }),
      message,
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: t('common.remove'),
    });
}
