import { formatTimestamp } from '../../../domain/dates';
import { buildUpdate } from '../../../services/sync';
import {
  useDeviceServices,
  useOpenRecord,
  useSaveChanges,
} from '../../../shared/hooks';
import type { Notification } from '../../../types';

export function useNotificationActions() {
  const saveChanges = useSaveChanges();
  const openRecord = useOpenRecord();
  const { getTime } = useDeviceServices();

  const markRead = (notifications: readonly Notification[]) => {
    const values = { read_at: formatTimestamp(getTime()) };
    return saveChanges(
      notifications.map(notification =>
        buildUpdate('notifications', notification, values, {
          deviceTimeFields: ['read_at'],
        }),
      ),
    );
  };

  const openNotification = async (notification: Notification) => {
    await openRecord({
      table: notification.table_name,
      id: notification.row_id,
    });
    if (notification.read_at === null) {
      await markRead([notification]);
    }
  };

  return { markRead, openNotification };
}
