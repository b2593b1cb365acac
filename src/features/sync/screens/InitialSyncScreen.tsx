import { useTranslation } from 'react-i18next';
import { EmptyState, FailureState } from '../../../shared/components';
import { useIsOffline, useSyncClient } from '../../../shared/hooks';

export function InitialSyncScreen() {
  const { t } = useTranslation();
  const client = useSyncClient();
  return useIsOffline() ? (
    <FailureState
      message={t('errors.unavailable')}
      onRetry={() => client.requestSync()}
    />
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title={t('sync.initial.title')}
      message={t('sync.initial.message')}
    />
  );
}
