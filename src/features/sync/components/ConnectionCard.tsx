import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../shared/components';
import { useLastSyncedLabel } from '../../../shared/hooks';
import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useSyncNow } from '../hooks/useSyncNow';
import { IconCard } from './IconCard';

const APPEARANCES = {
  online: { icon: 'cloud-done-outline', tone: 'success' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  server: { icon: 'cloud-offline-outline', tone: 'warning' },
  storage: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function ConnectionCard() {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const status = useConnectionStatus();
  const lastSyncedLabel = useLastSyncedLabel();
  return (
    <IconCard
      {...APPEARANCES[status]}
      title={t(`sync.status.${status}`)}
      subtitle={lastSyncedLabel}
      action={
        <Button variant="text" label={t('sync.syncNow')} onPress={syncNow} />
      }
    >
      {status !== 'online' && (
        <AppText color="secondaryText">{t(`sync.hints.${status}`)}</AppText>
      )}
    </IconCard>
  );
}
