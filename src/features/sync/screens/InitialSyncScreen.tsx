import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppState } from '../../../services/store/store';
import {
  AppText,
  BrandedScreen,
  Button,
  Notice,
  ProgressBar,
} from '../../../shared/components';
import {
  useAppSelector,
  useFormatter,
  useSignOut,
  useSyncClient,
} from '../../../shared/hooks';
import { spacing } from '../../../theme';
import { useConnectionStatus } from '../hooks/useConnectionStatus';

const FAILURE_KEYS = {
  offline: 'sync.initial.offline',
  server: 'errors.unavailable',
  storage: 'sync.hints.storage',
} as const;

/** Writes during the download add pages, so at least one always counts as remaining. */
function selectPercent({ replica: { checkpoint } }: AppState): number {
  const { storedPageCount = 0, initialPageCount = 1 } = checkpoint ?? {};
  return (
    (100 * storedPageCount) / Math.max(initialPageCount, storedPageCount + 1)
  );
}

export function InitialSyncScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const client = useSyncClient();
  const signOut = useSignOut();
  const status = useConnectionStatus();
  const percent = useAppSelector(selectPercent);
  const hasFailed = status !== 'online';
  return (
    <BrandedScreen
      title={t('sync.initial.title')}
      footer={
        <>
          {hasFailed && (
            <Button
              label={t('common.retry')}
              onPress={() => client.requestSync()}
            />
          )}
          <Button
            variant="text"
            label={t('sync.signOut.action')}
            onPress={signOut}
          />
        </>
      }
    >
      <AppText color="secondaryText">{t('sync.initial.message')}</AppText>
      <View style={styles.progress}>
        <ProgressBar
          percent={percent}
          label={t('sync.initial.progress')}
          color={hasFailed ? 'neutral' : 'primary'}
        />
        <AppText variant="amount">{formatPercent(percent, 0)}</AppText>
      </View>
      {hasFailed && (
        <Notice
          tone={status === 'offline' ? 'warning' : 'danger'}
          message={t(FAILURE_KEYS[status])}
        />
      )}
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
  },
});
