import { buildNaturalId } from '../../../src/services/sync/changeBuilders';
import type { LeaveStatus } from '../../../src/types';
import { STAFF, STAFF_KEYS, type StaffKey } from '../staff';
import { FIRST_DAY, listDays, type Timeline } from '../Timeline';

interface Leave {
  requestDay: number;
  firstDay: number;
  lastDay: number;
  reason: string;
  status: LeaveStatus;
}

// prettier-ignore
const LEAVE: Partial<Record<StaffKey, Leave>> = {
  theo: { requestDay: -12, firstDay: 0, lastDay: 1, reason: 'Moving house', status: 'approved' },
  diego: { requestDay: -9, firstDay: 4, lastDay: 5, reason: 'Long weekend', status: 'rejected' },
  amara: { requestDay: -1, firstDay: 15, lastDay: 19, reason: 'Family visit', status: 'pending' },
  omar: { requestDay: 0, firstDay: 8, lastDay: 8, reason: 'Forklift licence renewal', status: 'pending' },
};

const FIRST_ATTENDANCE_DAY = -22;
const ABSENT_DAYS: Partial<Record<StaffKey, number>> = { hana: -13, sam: -16 };
/** Has not checked in yet today. */
const UNMARKED_STAFF_KEY: StaffKey = 'amara';

function requestLeave(
  timeline: Timeline,
  key: StaffKey,
  employeeId: string,
  leave: Leave,
): void {
  const requestId = timeline
    .editAs(key, leave.requestDay)
    .insertRow('leave_requests', {
      employee_id: employeeId,
      from: timeline.getDate(leave.firstDay),
      to: timeline.getDate(leave.lastDay),
      reason: leave.reason,
    });
  if (leave.status !== 'pending') {
    timeline
      .editAs('hana', leave.requestDay + 1)
      .updateRow('leave_requests', requestId, { status: leave.status });
  }
}

function markAttendance(
  timeline: Timeline,
  key: StaffKey,
  employeeId: string,
): void {
  const isMarkedToday =
    key !== UNMARKED_STAFF_KEY && LEAVE[key]?.firstDay !== 0;
  for (const day of listDays(FIRST_ATTENDANCE_DAY, isMarkedToday ? 0 : -1)) {
    const date = timeline.getDate(day);
    timeline.editAs('hana', day).insertRow('attendance', {
      id: buildNaturalId(employeeId, date),
      employee_id: employeeId,
      date,
      status: ABSENT_DAYS[key] === day ? 'absent' : 'present',
    });
  }
}

export async function seedHr(timeline: Timeline): Promise<void> {
  const employees = await timeline.users.hana.listRows('employees');
  for (const [index, key] of STAFF_KEYS.entries()) {
    const [{ id }] = employees.filter(
      row => row.user_id === timeline.users[key].id,
    );
    await timeline.users.hana.updateRow('employees', id, {
      position: STAFF[key].position,
      phone: `720-555-0${110 + index}`,
      join_date: timeline.getDate(FIRST_DAY - (STAFF_KEYS.length - index) * 83),
    });
    const leave = LEAVE[key];
    if (leave) {
      requestLeave(timeline, key, id, leave);
    }
    markAttendance(timeline, key, id);
    await timeline.flush();
  }
}
