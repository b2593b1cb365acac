import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { createStyles, radius, spacing } from '../../../theme';
import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

const MAX_SHOWN_COUNT = 99;

/** Opens the inbox from a navy header, and shows the number of unread notifications. */
export function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useUnreadNotifications().length;
  return (
    <Touchable
      aria-label={
        count > 0
          ? t('notifications.bell', { count })
          : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
      style={styles.button}
    >
      <Icon name="notifications-outline" size={24} color="onHeader" />
      {count > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="caption"
            color="onAccent"
            align="center"
            allowFontScaling={false}
            style={styles.count}
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.header,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11, fontWeight: '700' },
}));
