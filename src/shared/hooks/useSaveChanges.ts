import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChangeDraft } from '../../services/store/queueSlice';
import type { Edit } from '../../services/sync/SyncClient';
import { showToast } from '../utils/toasts';
import { useSyncClient } from './contexts';

export interface SaveOptions extends Omit<Edit, 'changes'> {
  /** The toast to show once the changes are on disk. */
  successMessage?: string;
}

type SaveChanges = (
  changes: ChangeDraft[],
  options?: SaveOptions,
) => Promise<boolean>;

/** Returns a function that queues changes. If storage fails, it tells the user and resolves to false. */
export function useSaveChanges(): SaveChanges {
  const client = useSyncClient();
  const { t } = useTranslation();
  return useCallback(
    async (changes, { successMessage, ...edit } = {}) => {
      try {
        await client.saveEdits([{ ...edit, changes }]);
      } catch {
        showToast('error', t('common.saveFailed'));
        return false;
      }
      if (successMessage) {
        showToast('success', successMessage);
      }
      return true;
    },
    [client, t],
  );
}
