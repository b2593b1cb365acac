import { screen } from '@testing-library/react-native';
import { buildNaturalId } from '../../src/services/sync';
import { buildRow } from '../support';
import { pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp } from '../support/renderApp';

const TODAY = '2027-03-10';

const officer = buildRow('users', { role: 'hr' });
const hana = buildRow('employees', { name: 'Hana Sato', user_id: officer.id });
const diego = buildRow('employees', {
  name: 'Diego Ramos',
  join_date: '2026-11-20',
});
const absence = buildRow('attendance', {
  id: buildNaturalId(diego.id, TODAY),
  employee_id: diego.id,
  date: TODAY,
  status: 'absent',
});
const ownRequest = buildRow('leave_requests', {
  employee_id: hana.id,
  from: '2027-04-05',
  to: '2027-04-09',
});
const colleagueRequest = buildRow('leave_requests', {
  employee_id: diego.id,
  from: '2027-04-09',
  to: '2027-04-12',
});

async function renderAsOfficer(timeZone = 'UTC') {
  const { server } = await renderApp({
    user: officer,
    company: { time_zone: timeZone },
    rows: {
      employees: [hana, diego],
      attendance: [absence],
      leave_requests: [ownRequest, colleagueRequest],
    },
  });
  return server;
}

test('Mark all present keeps a status that is already recorded', async () => {
  const { database } = await renderAsOfficer();
  await navigateTo('Hr', { tab: 'attendance' });

  await pressButton('Mark all present');

  const actual = [hana, diego].map(
    ({ id }) =>
      database.getRow('attendance', buildNaturalId(id, TODAY))?.status,
  );
  expect(actual).toEqual(['present', 'absent']);
});

test("one tap changes an employee's status", async () => {
  const { database } = await renderAsOfficer();
  await navigateTo('Hr', { tab: 'attendance' });

  await pressControl('radio', 'Diego Ramos: Present');

  expect(database.listRows('attendance')).toMatchObject([
    { id: absence.id, status: 'present' },
  ]);
});

test("the calendar counts only its month's attendance", async () => {
  await renderAsOfficer();
  await navigateTo('EmployeeDetail', { employeeId: diego.id });
  expect(screen.getByLabelText('Absent: 1')).toBeOnTheScreen();

  await pressButton('Previous month');

  expect(screen.getByLabelText('Absent: 0')).toBeOnTheScreen();
});

test('deleting an employee who has attendance offers Archive', async () => {
  await renderAsOfficer();
  await navigateTo('EmployeeDetail', { employeeId: diego.id });

  await pressButton('More actions');
  await pressButton('Delete');

  expect(screen.getByText('Can’t delete Diego Ramos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Archive' })).toBeOnTheScreen();
});

test('a date west of UTC is unchanged after three saves', async () => {
  const { database } = await renderAsOfficer('America/Sao_Paulo');

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    await navigateTo('EmployeeForm', { employeeId: diego.id });
    expect(screen.getByText('Nov 20, 2026')).toBeOnTheScreen();
    await pressButton('Save');
  }

  expect(database.getRow('employees', diego.id)?.join_date).toBe('2026-11-20');
});

test('a request shows who else is away then', async () => {
  await renderAsOfficer();

  await navigateTo('LeaveDetail', { leaveRequestId: colleagueRequest.id });

  expect(screen.getByRole('button', { name: /Hana Sato/ })).toBeOnTheScreen();
});

test('an HR officer can withdraw their own request but not approve it', async () => {
  await renderAsOfficer();

  await navigateTo('LeaveDetail', { leaveRequestId: ownRequest.id });

  expect(
    screen.getByRole('button', { name: 'Withdraw request' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
