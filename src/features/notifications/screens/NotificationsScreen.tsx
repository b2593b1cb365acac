import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  IconButton,
  RecordList,
  Screen,
} from '../../../shared/components';
import { NotificationRow } from '../components/NotificationRow';
import { useInbox } from '../hooks/useInbox';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  return (
    <Screen
      title={t('notifications.title')}
      actions={
        inbox.unreadCount > 0 && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('notifications.markAllRead')}
            onPress={inbox.markAllRead}
          />
        )
      }
      headerContent={
        inbox.hasNotifications && (
          <ChipBar<typeof inbox.filter>
            options={[
              { value: 'all', label: t('common.all') },
              {
                value: 'unread',
                label: `${t('notifications.unread')} ${inbox.unreadCount}`,
              },
            ]}
            value={inbox.filter}
            onChange={inbox.setFilter}
          />
        )
      }
    >
      <RecordList
        items={inbox.notifications}
        getSectionTitle={inbox.getDayTitle}
        renderItem={notification => (
          <NotificationRow notification={notification} />
        )}
        emptyState={{
          icon: 'notifications-outline',
          title: t('notifications.empty.title'),
          message: t('notifications.empty.message'),
        }}
      />
    </Screen>
  );
}
