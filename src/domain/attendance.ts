import type {
  Attendance,
  AttendanceStatus,
  Employee,
  LocalDate,
} from '../types';

/** One employee on one day. id is the employee's. */
export interface RosterEntry {
  id: string;
  employee: Employee;
  attendance: Attendance | undefined;
}

/** Returns the employees who are on the staff on date, and any other who has a row among its attendance. */
export function buildRoster(
  employees: readonly Employee[],
  attendance: readonly Attendance[],
  date: LocalDate,
): RosterEntry[] {
  const attendanceByEmployeeId = new Map(
    attendance.map(row => [row.employee_id, row]),
  );
  return employees
    .filter(
      ({ id, archived_at, join_date }) =>
        attendanceByEmployeeId.has(id) ||
        (!archived_at && (join_date ?? date) <= date),
    )
    .map(employee => ({
      id: employee.id,
      employee,
      attendance: attendanceByEmployeeId.get(employee.id),
    }));
}

/** A day after today can only be marked as leave. */
export function canMarkAttendance(
  status: AttendanceStatus,
  date: LocalDate,
  today: LocalDate,
): boolean {
  return status === 'leave' || date <= today;
}
