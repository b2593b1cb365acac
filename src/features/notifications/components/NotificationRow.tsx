import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, type IconName } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Tone } from '../../../theme';
import type { Notification, NotificationKind } from '../../../types';
import { useNotificationActions } from '../hooks/useNotificationActions';
import { describeNotification } from '../utils/describeNotification';

const APPEARANCES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  task_assigned: { icon: 'checkbox-outline', tone: 'primary' },
  task_rescheduled: { icon: 'calendar-outline', tone: 'warning' },
  task_cancelled: { icon: 'close-circle-outline', tone: 'warning' },
  stage_finished: { icon: 'flag-outline', tone: 'success' },
  all_tasks_done: { icon: 'checkmark-done-outline', tone: 'success' },
  budget_exceeded: { icon: 'trending-up-outline', tone: 'danger' },
  string_test_failed: { icon: 'flash-outline', tone: 'danger' },
  inspection_failed: { icon: 'alert-circle-outline', tone: 'danger' },
  item_low: { icon: 'cube-outline', tone: 'warning' },
  quote_won: { icon: 'trophy-outline', tone: 'success' },
  milestone_drafted: { icon: 'receipt-outline', tone: 'primary' },
  ticket_assigned: { icon: 'chatbubbles-outline', tone: 'violet' },
  ticket_commented: { icon: 'chatbubble-outline', tone: 'violet' },
  leave_requested: { icon: 'airplane-outline', tone: 'violet' },
  leave_decided: { icon: 'airplane-outline', tone: 'primary' },
  leave_affects_tasks: { icon: 'people-outline', tone: 'warning' },
};

interface NotificationRowProps {
  notification: Notification;
}

export const NotificationRow = memo(
  ({ notification }: NotificationRowProps) => {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { markRead, openNotification } = useNotificationActions();
    const { title, subtitle } = describeNotification(
      notification,
      t,
      formatter,
    );
    const { icon, tone } = APPEARANCES[notification.kind];
    const isUnread = notification.read_at === null;
    return (
      <ListRow
        icon={icon}
        tone={isUnread ? tone : 'neutral'}
        title={title}
        subtitle={`${formatter.formatTime(notification.created_at)} · ${subtitle}`}
        onPress={() => openNotification(notification)}
        action={
          isUnread && (
            <IconButton
              icon="ellipse"
              size={12}
              color="primary"
              label={t('notifications.markRead')}
              onPress={() => markRead([notification])}
            />
          )
        }
      />
    );
  },
);
