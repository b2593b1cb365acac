import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { addDays } from '../../../domain/dates';
import {
  getMonthRange,
  getPreviousMonthRange,
  isInRange,
} from '../../../domain/periods';
import {
  AppText,
  Card,
  Icon,
  IconButton,
  Touchable,
} from '../../../shared/components';
import { useFormatter, useRowsBy } from '../../../shared/hooks';
import { createStyles, radius, spacing, useColors } from '../../../theme';
import type { AttendanceStatus, Employee, LocalDate } from '../../../types';
import { ATTENDANCE_STYLES } from '../utils/attendanceStyles';
import { listMonthWeeks } from '../utils/calendar';
import { AttendanceDaySheet } from './AttendanceDaySheet';
import { AttendanceTotals } from './AttendanceTotals';

/** The gap between days belongs to their touch targets. */
const DAY_MARGIN = 2;
/** In a narrower window, a card between the gutters has no room for seven 48 dp days. */
const MIN_WIDTH_WITH_GUTTERS = 390;

interface AttendanceCalendarProps {
  employee: Employee;
}

/** One month of an employee's attendance. A tap on a day corrects it. */
export function AttendanceCalendar({ employee }: AttendanceCalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, today } = useFormatter();
  const isEdgeToEdge = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS;
  const [month, setMonth] = useState(() => getMonthRange(today));
  const [editedDate, setEditedDate] = useState<LocalDate | null>(null);
  const attendance = useRowsBy('attendance', 'employee_id', employee.id).filter(
    row => isInRange(row.date, month),
  );
  const attendanceByDate = new Map(attendance.map(row => [row.date, row]));
  const weeks = listMonthWeeks(month);
  return (
    <Card style={[styles.card, isEdgeToEdge && styles.edgeToEdgeCard]}>
      <View style={styles.monthBar}>
        <IconButton
          icon="chevron-back"
          size={20}
          color="primary"
          label={t('hr.attendance.previousMonth')}
          onPress={() => setMonth(getPreviousMonthRange(month.start))}
        />
        <AppText variant="cardTitle" align="center" style={styles.fill}>
          {formatDate(month.start, 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          size={20}
          color="primary"
          label={t('hr.attendance.nextMonth')}
          onPress={() => setMonth(getMonthRange(addDays(month.end, 1)))}
        />
      </View>
      <View style={styles.week}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="caption"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.fill}>
              {isInRange(date, month) && (
                <DayCell
                  date={date}
                  status={attendanceByDate.get(date)?.status}
                  onPress={() => setEditedDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.totals}>
        <AttendanceTotals attendance={attendance} />
      </View>
      {editedDate && (
        <AttendanceDaySheet
          entry={{
            id: employee.id,
            employee,
            attendance: attendanceByDate.get(editedDate),
          }}
          date={editedDate}
          onClose={() => setEditedDate(null)}
        />
      )}
    </Card>
  );
}

interface DayCellProps {
  date: LocalDate;
  status: AttendanceStatus | undefined;
  onPress(): void;
}

function DayCell({ date, status, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatDate, today } = useFormatter();
  const statusStyle = status && ATTENDANCE_STYLES[status];
  const statusLabel = t(
    status ? `enums.AttendanceStatus.${status}` : 'hr.attendance.unmarked',
  );
  return (
    <Touchable
      aria-label={`${formatDate(date, 'withWeekday')}: ${statusLabel}`}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          statusStyle && { backgroundColor: colors[`${statusStyle.tone}Tint`] },
          date === today && styles.today,
        ]}
      >
        <AppText
          variant="label"
          color={statusStyle?.tone ?? (date > today ? 'secondaryText' : 'text')}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(8))}
        </AppText>
        <View style={styles.dayIcon}>
          {statusStyle && (
            <Icon name={statusStyle.icon} size={13} color={statusStyle.tone} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
  edgeToEdgeCard: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  monthBar: { flexDirection: 'row', alignItems: 'center' },
  week: { flexDirection: 'row', marginHorizontal: -DAY_MARGIN },
  fill: { flex: 1 },
  totals: { marginTop: spacing.sm },
  target: { minWidth: 0 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: DAY_MARGIN,
    borderRadius: radius.control,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  dayIcon: { minHeight: 14 },
}));
