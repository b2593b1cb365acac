import { addDays, formatTimestamp } from '../../../src/domain/dates';
import {
  buildInsert,
  buildNaturalId,
  buildUpdate,
} from '../../../src/services/sync';
import { zRole, type LeaveRequest } from '../../../src/types';
import { hasVariableRole } from '../staff';
import { createUniqueText, type EditContext } from './EditContext';
import { createRowDeleter, createTextUpdater, defineEdit } from './editTypes';

const ALL_ROLES = zRole.options;

function isPending(request: LeaveRequest): boolean {
  return request.status === 'pending';
}

async function changeRole(context: EditContext) {
  return buildUpdate('users', await context.pickRow('users', hasVariableRole), {
    role: context.random.pickItem(ALL_ROLES),
  });
}

async function deactivateUser(context: EditContext) {
  return buildUpdate('users', await context.pickRow('users', hasVariableRole), {
    active: false,
  });
}

async function reactivateUser(context: EditContext) {
  const user = await context.pickRow('users', row => !row.active);
  return buildUpdate('users', user, { active: true });
}

async function renameSelf(context: EditContext) {
  const user = await context.pickRow('users', row => row.id === context.userId);
  return buildUpdate('users', user, { name: createUniqueText() });
}

async function changeLabourRate(context: EditContext) {
  return buildUpdate('companies', await context.pickRow('companies'), {
    labour_rate: context.random.drawDecimal(30, 90),
  });
}

async function insertEmployee() {
  return buildInsert('employees', {
    name: createUniqueText(),
    position: createUniqueText(),
  });
}

/** Moves a user to another employee record, which changes the attendance and leave that they read. */
async function relinkEmployee(context: EditContext) {
  const linked = await context.pickRow(
    'employees',
    row => row.user_id !== null,
  );
  const unlinked = await context.pickRow(
    'employees',
    row => row.user_id === null,
  );
  return {
    changes: [
      buildUpdate('employees', linked, { user_id: null }),
      buildUpdate('employees', unlinked, { user_id: linked.user_id }),
    ],
  };
}

async function markAttendance(context: EditContext) {
  const employee = await context.pickRow('employees');
  const date = context.drawDate(-10, 0);
  return buildInsert('attendance', {
    id: buildNaturalId(employee.id, date),
    employee_id: employee.id,
    date,
    status: context.random.pickItem(['present', 'absent'] as const),
  });
}

async function requestLeave(context: EditContext) {
  const employee = await context.pickRow(
    'employees',
    row => row.user_id === context.userId,
  );
  const from = context.drawDate(1, 360);
  return buildInsert('leave_requests', {
    employee_id: employee.id,
    from,
    to: addDays(from, context.random.drawInteger(0, 2)),
    reason: createUniqueText(),
  });
}

async function decideLeave(context: EditContext) {
  const request = await context.pickRow('leave_requests');
  return buildUpdate('leave_requests', request, {
    status: request.status === 'approved' ? 'rejected' : 'approved',
  });
}

async function readNotification(context: EditContext) {
  return buildUpdate(
    'notifications',
    await context.pickRow('notifications', row => row.read_at === null),
    { read_at: formatTimestamp(context.getDeviceTime()) },
    { deviceTimeFields: ['read_at'] },
  );
}

export const PEOPLE_EDITS = [
  defineEdit([], 8, changeRole),
  defineEdit([], 2, deactivateUser),
  defineEdit([], 10, reactivateUser),
  defineEdit([], 3, changeLabourRate),
  defineEdit(ALL_ROLES, 0.2, renameSelf),
  defineEdit(['hr'], 0.5, insertEmployee),
  defineEdit(['hr'], 4, createTextUpdater('employees', ['name', 'position'])),
  defineEdit(['hr'], 0.5, relinkEmployee),
  defineEdit(
    ['hr'],
    0.2,
    createRowDeleter('employees', employee => employee.user_id === null),
  ),
  defineEdit(['hr'], 6, markAttendance),
  defineEdit(['hr'], 1, createRowDeleter('attendance')),
  defineEdit(ALL_ROLES, 0.5, requestLeave),
  defineEdit(ALL_ROLES, 0.2, createRowDeleter('leave_requests', isPending)),
  defineEdit(['hr'], 3, decideLeave),
  defineEdit(ALL_ROLES, 1, readNotification),
];
