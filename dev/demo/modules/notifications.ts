import { STAFF_KEYS } from '../staff';
import type { Timeline } from '../Timeline';

const LAST_READ_DAY = -1;

export async function markOldNotificationsRead(
  timeline: Timeline,
): Promise<void> {
  for (const key of STAFF_KEYS) {
    const editor = timeline.editAs(key, LAST_READ_DAY, '07:00');
    const notifications = await timeline.users[key].listRows('notifications');
    for (const { id } of notifications.filter(
      row => row.created_at < editor.at,
    )) {
      editor.updateRow('notifications', id, { read_at: editor.at });
    }
  }
  await timeline.flush();
}
