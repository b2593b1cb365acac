import { useTranslation } from 'react-i18next';
import { useAppSelector, useFormatter } from './contexts';

export function useLastSyncedLabel(): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  // The label has no seconds, so the pulls within a minute need not render it again.
  const syncedMinute = useAppSelector(state =>
    state.replica.checkpoint?.syncedAt.slice(0, 16),
  );
  return (
    syncedMinute &&
    t('common.lastSynced', { time: formatDateTime(`${syncedMinute}:00Z`) })
  );
}
