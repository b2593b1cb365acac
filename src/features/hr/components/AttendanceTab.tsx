import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRoster, canMarkAttendance } from '../../../domain/attendance';
import {
  Button,
  RecordList,
  Toolbar,
  WeekStrip,
} from '../../../shared/components';
import { useFormatter, useRowsBy } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useAttendanceActions } from '../hooks/useAttendanceActions';
import { useEmployees } from '../hooks/useEmployees';
import { AttendanceRow } from './AttendanceRow';
import { AttendanceTotals } from './AttendanceTotals';

export function AttendanceTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useFormatter();
  const [date, setDate] = useState(today);
  const { markAttendance } = useAttendanceActions(date);
  const attendance = useRowsBy('attendance', 'date', date);
  const roster = buildRoster(useEmployees(), attendance, date);
  const unmarkedEntries = roster.filter(entry => !entry.attendance);
  return (
    <>
      <Toolbar>
        <WeekStrip date={date} onChange={setDate} />
      </Toolbar>
      <RecordList
        items={roster}
        renderItem={entry => <AttendanceRow entry={entry} date={date} />}
        header={
          roster.length > 0 && (
            <>
              <AttendanceTotals attendance={attendance} />
              <Button
                icon="checkmark-done"
                label={t('hr.attendance.markAllPresent')}
                disabled={
                  unmarkedEntries.length === 0 ||
                  !canMarkAttendance('present', date, today)
                }
                onPress={() => markAttendance(unmarkedEntries, 'present')}
              />
            </>
          )
        }
        emptyState={{
          icon: 'calendar-outline',
          title: t('hr.attendance.emptyTitle'),
          message: t('hr.attendance.emptyMessage'),
          action: {
            label: t('hr.employees.add'),
            icon: 'add',
            onPress: () => navigation.navigate('EmployeeForm'),
          },
        }}
      />
    </>
  );
}
