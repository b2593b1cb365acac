import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  canMarkAttendance,
  type RosterEntry,
} from '../../../domain/attendance';
import { Avatar, Icon, ListRow, Touchable } from '../../../shared/components';
import {
  useEnumOptions,
  useFormatter,
  useSingleFlight,
} from '../../../shared/hooks';
import { radius, useColors } from '../../../theme';
import type { AttendanceStatus, LocalDate } from '../../../types';
import { useAttendanceActions } from '../hooks/useAttendanceActions';
import { ATTENDANCE_STYLES } from '../utils/attendanceStyles';

/** In a narrower window, the name needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 375;

interface AttendanceRowProps {
  entry: RosterEntry;
  date: LocalDate;
}

/** One tap marks the employee. A tap on their current status offers to clear it. */
export function AttendanceRow({ entry, date }: AttendanceRowProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const { markAttendance, clearAttendance } = useAttendanceActions(date);
  const { employee, attendance } = entry;
  const toggleStatus = (status: AttendanceStatus) =>
    attendance?.status === status
      ? clearAttendance(employee, attendance)
      : markAttendance([entry], status);
  return (
    <ListRow
      leading={
        width / fontScale >= MIN_WIDTH_WITH_AVATAR && (
          <Avatar name={employee.name} />
        )
      }
      title={employee.name}
      subtitle={t(
        attendance
          ? `enums.AttendanceStatus.${attendance.status}`
          : 'hr.attendance.unmarked',
      )}
      subtitleColor={attendance && ATTENDANCE_STYLES[attendance.status].tone}
      recordId={attendance?.id}
      action={
        <View role="radiogroup" aria-label={employee.name} style={styles.group}>
          {useEnumOptions('AttendanceStatus').map(({ value, label }) => (
            <StatusToggle
              key={value}
              status={value}
              label={`${employee.name}: ${label}`}
              isSelected={attendance?.status === value}
              disabled={!canMarkAttendance(value, date, today)}
              onPress={() => toggleStatus(value)}
            />
          ))}
        </View>
      }
    />
  );
}

interface StatusToggleProps {
  status: AttendanceStatus;
  label: string;
  isSelected: boolean;
  disabled: boolean;
  onPress(): Promise<unknown>;
}

function StatusToggle({
  status,
  label,
  isSelected,
  disabled,
  onPress,
}: StatusToggleProps) {
  const colors = useColors();
  const { run } = useSingleFlight(onPress);
  const { icon, tone } = ATTENDANCE_STYLES[status];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={run}
      style={styles.toggle}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: colors[isSelected ? tone : 'neutralTint'] },
        ]}
      >
        <Icon name={icon} color={isSelected ? 'surface' : 'neutral'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  toggle: { alignItems: 'center' },
  tile: { padding: 10, borderRadius: radius.control },
});
