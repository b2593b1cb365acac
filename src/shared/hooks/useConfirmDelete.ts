import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that asks before the record called name is deleted. */
export function useConfirmDelete(): (
  name: string,
  message?: string,
) => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useTranslation();
  return (name, message = t('common.deleteMessage')) =>
    confirm({
      title: t('common.deleteTitle', { name }),
      message,
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: t('common.delete'),
    });
}
