import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  selectLostEdits,
  selectPendingGroups,
  selectSyncErrors,
} from '../../../services/store/queueSelectors';
import { contentColumn, spacing, useColors, type Tone } from '../../../theme';
import { useAppSelector } from '../../hooks/contexts';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppNavigation } from '../../navigation';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

function useBanner(): { message: string; icon: IconName; tone: Tone } | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasStorageFailure = useAppSelector(
    state => state.connection.failure === 'storage',
  );
  const pendingCount = useAppSelector(state =>
    isOffline ? selectPendingGroups(state).length : 0,
  );
  const problemCount = useAppSelector(
    state => selectSyncErrors(state).length + selectLostEdits(state).length,
  );
  if (isOffline) {
    const message =
      pendingCount > 0
        ? t('common.banner.offlinePending', { count: pendingCount })
        : t('common.banner.offline');
    return { message, icon: 'cloud-offline-outline', tone: 'warning' };
  }
  if (hasStorageFailure || problemCount > 0) {
    const message = hasStorageFailure
      ? t('common.banner.storage')
      : t('common.banner.attention', { count: problemCount });
    return { message, icon: 'alert-circle-outline', tone: 'danger' };
  }
  return null;
}

export function SyncBanner() {
  const banner = useBanner();
  const colors = useColors();
  const navigation = useAppNavigation();
  if (!banner) {
    return null;
  }
  const { message, icon, tone } = banner;
  return (
    <Touchable
      aria-label={message}
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <View style={styles.content}>
        <Icon name={icon} size={18} color={tone} />
        <AppText variant="label" color={tone} style={styles.message}>
          {message}
        </AppText>
        <Icon name="chevron-forward" size={16} color={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1 },
});
