import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordList, Screen } from '../../../shared/components';
import { ConnectionCard } from '../components/ConnectionCard';
import { LostEditCard } from '../components/LostEditCard';
import { PendingGroupRow } from '../components/PendingGroupRow';
import { SyncErrorCard } from '../components/SyncErrorCard';
import { SyncErrorMenu } from '../components/SyncErrorMenu';
import { useSyncItems, type SyncItem } from '../hooks/useSyncItems';

function renderItem(item: SyncItem) {
  switch (item.kind) {
    case 'error':
      return <SyncErrorCard error={item.error} />;
    case 'lostEdit':
      return <LostEditCard edit={item.edit} />;
    case 'pending':
      return <PendingGroupRow group={item.group} />;
  }
}

export function SyncScreen() {
  const { t } = useTranslation();
  const { items, errors, pendingCount } = useSyncItems();
  const pendingTitle = t('sync.waiting', { count: pendingCount });
  const attentionTitle = t('sync.attention');
  return (
    <Screen
      hidesSyncBanner
      title={t('sync.title')}
      actions={errors.length > 1 && <SyncErrorMenu errors={errors} />}
    >
      <RecordList
        items={items}
        renderItem={item => (
          <Suspense fallback={<View style={styles.placeholder} />}>
            {renderItem(item)}
          </Suspense>
        )}
        layout={item => (item.kind === 'pending' ? 'rows' : 'cards')}
        getSectionTitle={item =>
          item.kind === 'pending' ? pendingTitle : attentionTitle
        }
        header={<ConnectionCard />}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('sync.empty.title'),
          message: t('sync.empty.message'),
        }}
      />
    </Screen>
  );
}

// An item loads the rows that it names. Meanwhile it holds its space, so the list keeps its position.
const styles = StyleSheet.create({ placeholder: { height: 64 } });
