import { useTranslation } from 'react-i18next';
import type { ChangeEditor } from '../../../services/sync/queueTransitions';
import { useConfirm, useSyncClient } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';

/** Returns the actions on sync errors and lost edits. Each resolves to whether it was stored, and reports a failure. */
export function useQueueActions() {
  const { t } = useTranslation();
  const client = useSyncClient();
  const confirm = useConfirm();

  const reportOutcome = async (
    write: Promise<void>,
    successMessage?: string,
  ) => {
    const [{ status }] = await Promise.allSettled([write]);
    if (status === 'rejected') {
      showToast('error', t('common.saveFailed'));
    } else if (successMessage) {
      showToast('success', successMessage);
    }
    return status === 'fulfilled';
  };
  const confirmDiscard = (title: string) =>
    confirm({
      title,
      message: t('sync.discard.message'),
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: t('common.discard'),
    });

  return {
    retryErrors: (groupIds: string[], editChanges?: ChangeEditor) =>
      reportOutcome(
        client.retrySyncErrors(groupIds, editChanges),
        t('sync.error.retried'),
      ),
    discardErrors: async (groupIds: string[], confirmationTitle: string) =>
      (await confirmDiscard(confirmationTitle)) &&
      reportOutcome(client.discardSyncErrors(groupIds)),
    dismissLostEdit: (id: string) => reportOutcome(client.dismissLostEdit(id)),
  };
}
