import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../domain/dates';
import { compareNewestFirst } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import { useFormatter, useRows } from '../../../shared/hooks';
import type { Notification } from '../../../types';
import { useNotificationActions } from './useNotificationActions';
import { useUnreadNotifications } from './useUnreadNotifications';

const NEWEST_FIRST: RowQuery<'notifications'> = { compare: compareNewestFirst };

export function useInbox() {
  const { t } = useTranslation();
  const { formatDate, timeZone, today } = useFormatter();
  const { markRead } = useNotificationActions();
  const allNotifications = useRows('notifications', NEWEST_FIRST);
  const unreadNotifications = useUnreadNotifications();
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const getDayTitle = (notification: Notification) => {
    const date = getLocalDate(notification.created_at, timeZone);
    return date === today ? t('common.today') : formatDate(date, 'withWeekday');
  };
  return {
    notifications: filter === 'all' ? allNotifications : unreadNotifications,
    hasNotifications: allNotifications.length > 0,
    unreadCount: unreadNotifications.length,
    filter,
    setFilter,
    getDayTitle,
    markAllRead: () => markRead(unreadNotifications),
  };
}
