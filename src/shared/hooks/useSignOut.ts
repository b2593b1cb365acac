import { useTranslation } from 'react-i18next';
import {
  selectPendingGroups,
  selectSyncErrors,
} from '../../services/store/queueSelectors';
import { showToast } from '../utils/toasts';
import { useSessionManager, useSyncClient } from './contexts';
import { useConfirm } from './useConfirm';

/** Returns a function that asks first, warning of any unsent changes, and then ends the session. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const client = useSyncClient();
  const sessionManager = useSessionManager();
  const confirm = useConfirm();
  return async () => {
    const state = client.store.getState();
    const count =
      selectPendingGroups(state).length + selectSyncErrors(state).length;
    const isConfirmed = await confirm({
      title: t('sync.signOut.title'),
      message:
        count > 0
          ? t('sync.signOut.unsent', { count })
          : t('sync.signOut.message'),
      icon: 'log-out-outline',
      tone: count > 0 ? 'warning' : 'primary',
      confirmLabel: t('sync.signOut.action'),
    });
    if (isConfirmed) {
      await sessionManager
        .endSession(client, 'requested')
        .catch(() => showToast('error', t('errors.internal_error')));
    }
  };
}
