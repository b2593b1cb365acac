import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConflictNotice } from '../../../services/sync/conflicts';
import { useSyncClient } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';

/** A sync with conflicts in more records than this gets one toast for all. */
const MAX_TOAST_COUNT = 3;
const TOAST_INTERVAL_MS = 4500;

interface ConflictToast {
  message: string;
  hasLostEdit: boolean;
}

function buildToasts(notices: ConflictNotice[], t: TFunction): ConflictToast[] {
  if (notices.length > MAX_TOAST_COUNT) {
    return [
      {
        message: t('sync.toast.many', { count: notices.length }),
        hasLostEdit: notices.some(({ outcome }) => outcome === 'lost'),
      },
    ];
  }
  return notices.map(({ outcome, change: { group, groupName } }) => ({
    message: t(`sync.toast.${outcome}`, {
      name: groupName ?? t(`enums.TableName.${group.table}`),
    }),
    hasLostEdit: outcome === 'lost',
  }));
}

/** Shows a toast for each record that was changed in two places, one after another. */
export function useConflictToasts(openSyncScreen: () => void): void {
  const { t } = useTranslation();
  const client = useSyncClient();
  const [toasts, setToasts] = useState<ConflictToast[]>([]);
  const visibleToast = toasts.at(0);
  useEffect(
    () =>
      client.subscribeToConflicts(notices =>
        setToasts(queued => [...queued, ...buildToasts(notices, t)]),
      ),
    [client, t],
  );
  useEffect(() => {
    if (!visibleToast) {
      return undefined;
    }
    showToast(
      'info',
      visibleToast.message,
      visibleToast.hasLostEdit ? openSyncScreen : undefined,
    );
    const timer = setTimeout(
      () => setToasts(queued => queued.slice(1)),
      TOAST_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [visibleToast, openSyncScreen]);
}
