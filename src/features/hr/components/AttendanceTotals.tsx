import { StyleSheet, View } from 'react-native';
import { AppText, Columns, Icon } from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import { radius, spacing, useColors } from '../../../theme';
import type { Attendance } from '../../../types';
import { ATTENDANCE_STYLES } from '../utils/attendanceStyles';

interface AttendanceTotalsProps {
  attendance: readonly Attendance[];
}

/** The count of each status, which is also the legend of its icon. */
export function AttendanceTotals({ attendance }: AttendanceTotalsProps) {
  const colors = useColors();
  return (
    <Columns gap={spacing.sm}>
      {useEnumOptions('AttendanceStatus').map(({ value, label }) => {
        const { icon, tone } = ATTENDANCE_STYLES[value];
        const count = attendance.filter(row => row.status === value).length;
        return (
          <View
            key={value}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
          >
            <View style={styles.figure}>
              <AppText variant="figure" color={tone}>
                {count}
              </AppText>
              <Icon name={icon} size={18} color={tone} />
            </View>
            <AppText variant="caption" color={tone}>
              {label}
            </AppText>
          </View>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
