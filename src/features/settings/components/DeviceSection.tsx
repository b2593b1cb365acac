import { useTranslation } from 'react-i18next';
import { formatServerUrl } from '../../../domain/serverUrls';
import { Button, ListRow, RowGroup, Section } from '../../../shared/components';
import {
  useIsOffline,
  useLastSyncedLabel,
  useSyncClient,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useSyncNow } from '../../sync';

export function DeviceSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const client = useSyncClient();
  const isOffline = useIsOffline();
  const lastSyncedLabel = useLastSyncedLabel();
  const syncNow = useSyncNow();
  return (
    <Section title={t('settings.device')}>
      <RowGroup>
        <ListRow
          icon={isOffline ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={isOffline ? 'warning' : 'success'}
          title={t('settings.sync.title')}
          subtitle={lastSyncedLabel}
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          icon="server-outline"
          tone="neutral"
          title={t('auth.server.title')}
          subtitle={formatServerUrl(client.account.serverUrl)}
        />
      </RowGroup>
      <Button
        variant="secondary"
        icon="sync-outline"
        label={t('settings.sync.now')}
        onPress={syncNow}
      />
    </Section>
  );
}
