import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  getInitials,
  Icon,
  IconButton,
  LoadingBoundary,
  Touchable,
} from '../../../shared/components';
import {
  useCompany,
  useCurrentUser,
  useIsOffline,
  useLastSyncedLabel,
  useNow,
} from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '../../../theme';
import { NotificationBell } from '../../notifications';
import { useWidthClass } from '../hooks/useWidthClass';
import { getDayPeriod, getFirstName } from '../utils/greetings';
import { MoneyCounters } from './MoneyCounters';

export function DashboardHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const bellSpace = <View style={styles.bellSpace} />;
  return (
    <>
      <View style={styles.topRow}>
        <Greeting />
        <View style={styles.actions}>
          {allowedRoutes.has('Search') && (
            <IconButton
              icon="search-outline"
              color="onHeader"
              label={t('common.search')}
              onPress={() => navigation.navigate('Search')}
            />
          )}
          <LoadingBoundary fallback={bellSpace} renderFailure={() => bellSpace}>
            <NotificationBell />
          </LoadingBoundary>
        </View>
      </View>
      {allowedRoutes.has('Accounting') && <MoneyCounters />}
      <SyncStatus />
    </>
  );
}

function Greeting() {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const company = useCompany();
  const dayPeriod = getDayPeriod(useNow(), company.time_zone);
  const showsInitials = useWidthClass() !== 'narrow';
  return (
    <View style={styles.greeting}>
      {showsInitials && (
        <View aria-hidden style={styles.initials}>
          <AppText variant="amount" color="onHeader" allowFontScaling={false}>
            {getInitials(user.name)}
          </AppText>
        </View>
      )}
      <View style={styles.fill}>
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
        >
          {t(`dashboard.greetings.${dayPeriod}`, {
            name: getFirstName(user.name),
          })}
        </AppText>
        <AppText
          variant="secondary"
          color="headerSecondaryText"
          numberOfLines={2}
        >
          {joinLabels(company.name, t(`enums.Role.${user.role}`))}
        </AppText>
      </View>
    </View>
  );
}

function SyncStatus() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const lastSyncedLabel = useLastSyncedLabel();
  if (!lastSyncedLabel) {
    return null;
  }
  return (
    <Touchable
      style={styles.syncStatus}
      onPress={() => navigation.navigate('Sync')}
    >
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'cloud-done-outline'}
        size={16}
        color="headerSecondaryText"
      />
      <AppText
        variant="secondary"
        color="headerSecondaryText"
        style={styles.fill}
      >
        {lastSyncedLabel}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  topRow: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm },
  greeting: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  initials: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.headerOverlay,
  },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
  bellSpace: { width: MIN_TARGET_SIZE },
  syncStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
  },
}));
