import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';

/** Returns a function that asks before a form's unsaved edits are dropped. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      icon: 'create-outline',
      tone: 'danger',
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
    });
}
