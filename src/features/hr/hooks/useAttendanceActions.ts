import { useTranslation } from 'react-i18next';
import type { RosterEntry } from '../../../domain/attendance';
import {
  buildDelete,
  buildInsert,
  buildNaturalId,
  buildUpdate,
  type ChangeDraft,
} from '../../../services/sync';
import {
  useConfirm,
  useFormatter,
  useSaveChanges,
} from '../../../shared/hooks';
import type {
  Attendance,
  AttendanceStatus,
  Employee,
  LocalDate,
} from '../../../types';

function buildStatusChange(
  { id: employeeId, attendance }: RosterEntry,
  date: LocalDate,
  status: AttendanceStatus,
): ChangeDraft {
  return attendance
    ? buildUpdate('attendance', attendance, { status })
    : buildInsert('attendance', {
        id: buildNaturalId(employeeId, date),
        employee_id: employeeId,
        date,
        status,
      });
}

export function useAttendanceActions(date: LocalDate) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();

  const markAttendance = (entries: RosterEntry[], status: AttendanceStatus) =>
    saveChanges(entries.map(entry => buildStatusChange(entry, date, status)));

  const clearAttendance = async (
    employee: Employee,
    attendance: Attendance,
  ) => {
    const isConfirmed = await confirm({
      title: t('hr.attendance.clearTitle', { date: formatDate(date) }),
      message: t('hr.attendance.clearMessage', { name: employee.name }),
      icon: 'calendar-clear-outline',
      confirmLabel: t('common.clear'),
    });
    if (isConfirmed) {
      await saveChanges([buildDelete('attendance', attendance)]);
    }
  };

  return { markAttendance, clearAttendance };
}
