import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';
import type { AttendanceStatus } from '../../../types';

export const ATTENDANCE_STYLES: Record<
  AttendanceStatus,
  { icon: IconName; tone: Tone }
> = {
  present: { icon: 'checkmark', tone: 'success' },
  absent: { icon: 'close', tone: 'danger' },
  leave: { icon: 'airplane-outline', tone: 'warning' },
};
