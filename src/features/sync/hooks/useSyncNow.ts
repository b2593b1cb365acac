import { useTranslation } from 'react-i18next';
import { useSyncClient } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';

/** Returns a function that syncs and reports the outcome in a toast. */
export function useSyncNow(): () => Promise<void> {
  const { t } = useTranslation();
  const client = useSyncClient();
  return async () => {
    const hasChanges = client.store.getState().queue.changes.length > 0;
    if (!(await client.requestSync())) {
      const { failure } = client.store.getState().connection;
      showToast(
        'error',
        t(failure === 'storage' ? 'sync.hints.storage' : 'errors.unavailable'),
      );
    } else if (!hasChanges) {
      // Sent changes may end in an error or a conflict toast, which this one would contradict or replace.
      showToast('success', t('sync.synced'));
    }
  };
}
