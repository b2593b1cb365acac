import { useTranslation } from 'react-i18next';
import { useAppSelector, useFormatter } from './contexts';

export function useLastSyncedLabel(): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const syncedAt = useAppSelector(state => state.replica.checkpoint?.syncedAt);
  return syncedAt && t('common.lastSynced', { time: formatDateTime(syncedAt) });
}
