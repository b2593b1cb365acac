import { compareNewestFirst } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import { useRows } from '../../../shared/hooks';
import type { Notification } from '../../../types';

const UNREAD_NEWEST_FIRST: RowQuery<'notifications'> = {
  filter: notification => notification.read_at === null,
  compare: compareNewestFirst,
};

export function useUnreadNotifications(): readonly Notification[] {
  return useRows('notifications', UNREAD_NEWEST_FIRST);
}
