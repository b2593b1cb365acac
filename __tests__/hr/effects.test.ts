import {
  buildDelete,
  buildNaturalId,
  buildUpdate,
  type ChangeDraft,
} from '../../src/services/sync';
import { buildRow, readRows, saveChanges, startClient } from '../support';

const employee = buildRow('employees');
const request = buildRow('leave_requests', {
  employee_id: employee.id,
  from: '2026-12-15',
  to: '2026-12-17',
});
const presentDay = buildRow('attendance', {
  id: buildNaturalId(employee.id, '2026-12-16'),
  employee_id: employee.id,
  date: '2026-12-16',
  status: 'present',
});
const approval = buildUpdate('leave_requests', request, { status: 'approved' });

async function predictStatusByDate(...changes: ChangeDraft[]) {
  const { client, device } = await startClient({
    role: 'hr',
    rows: {
      employees: [employee],
      leave_requests: [request],
      attendance: [presentDay],
    },
  });
  device.setOnline(false);
  await saveChanges(client, ...changes);
  const attendance = await readRows(client, 'attendance');
  return Object.fromEntries(attendance.map(row => [row.date, row.status]));
}

test('an offline approval marks only the unrecorded days as leave', async () => {
  const expected = {
    '2026-12-15': 'leave',
    '2026-12-16': 'present',
    '2026-12-17': 'leave',
  };
  expect(await predictStatusByDate(approval)).toEqual(expected);
});

test('deleting approved leave offline clears only its leave days', async () => {
  const actual = await predictStatusByDate(
    approval,
    buildDelete('leave_requests', request),
  );
  expect(actual).toEqual({ '2026-12-16': 'present' });
});

test('shortening approved leave offline clears the days that were cut', async () => {
  const actual = await predictStatusByDate(
    approval,
    buildUpdate('leave_requests', request, { to: '2026-12-15' }),
  );
  expect(actual).toEqual({ '2026-12-15': 'leave', '2026-12-16': 'present' });
});
