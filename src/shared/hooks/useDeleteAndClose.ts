import { useTranslation } from 'react-i18next';
import type { ChangeDraft } from '../../services/sync';
import { useConfirmDelete } from './useConfirmDelete';
import { useSaveAndClose } from './useSaveAndClose';

/** Returns a function that asks before the record called name is deleted, queues deletion and leaves the screen. */
export function useDeleteAndClose() {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const saveAndClose = useSaveAndClose();
  return async (
    deletion: ChangeDraft,
    name: string,
    message?: string,
  ): Promise<void> => {
    if (await confirmDelete(name, message)) {
      await saveAndClose([deletion], { successMessage: t('common.deleted') });
    }
  };
}
