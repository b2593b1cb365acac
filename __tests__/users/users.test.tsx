import { screen } from '@testing-library/react-native';
import { isLastAdmin } from '../../src/domain/users';
import type { User } from '../../src/types';
import { buildRow } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp } from '../support/renderApp';

const technician = buildRow('users', {
  name: 'Diego Ramos',
  role: 'technician',
});

async function openTechnician(values: Partial<User> = {}) {
  const tasks = [
    buildRow('tasks', { assignee_id: technician.id }),
    buildRow('tasks', { crew_ids: [technician.id] }),
    buildRow('tasks', { assignee_id: technician.id, status: 'done' }),
  ];
  const { server } = await renderApp({
    rows: { users: [{ ...technician, ...values }], tasks },
  });
  server.setRoute('GET /users/:id/activity', () => ({
    user_id: technician.id,
    last_synced_at: '2027-03-08T16:20:00Z',
  }));
  await navigateTo('UserDetail', { userId: technician.id });
  return server;
}

test.each([
  ['an active admin', {}, false],
  ['an invited admin', { invite_pending: true }, true],
  ['a deactivated admin', { active: false }, true],
])('isLastAdmin beside %s', (_, values, expected) => {
  const admin = buildRow('users', { role: 'admin' });

  expect(
    isLastAdmin(admin, [
      admin,
      buildRow('users', { role: 'admin', ...values }),
    ]),
  ).toBe(expected);
});

test('an invite links the chosen employee and takes their name', async () => {
  const employee = buildRow('employees', { name: 'Amara King' });
  const { server } = await renderApp({ rows: { employees: [employee] } });
  await navigateTo('InviteUser');
  await pressButton(/^Existing employee/);
  await pressControl('radio', 'Amara King');
  await fillField('Email', 'amara@example.com');

  await pressButton('Send invite');

  const actual = server.requests.find(
    request => request.route === 'POST /users/invite',
  )?.body;
  expect(actual).toEqual({
    name: 'Amara King',
    email: 'amara@example.com',
    role: 'technician',
    server_address: 'sunwright.test',
    employee_id: employee.id,
  });
});

test.each([
  ['Resend invite', true],
  ['Reactivate', false],
])('%s mails a pending user a new code', async (buttonName, active) => {
  const server = await openTechnician({ invite_pending: true, active });

  await pressButton(buttonName);

  expect(server.countRequests('POST /users/invite')).toBe(1);
});

test('a chosen role is saved', async () => {
  const server = await openTechnician();
  await pressButton(/^Technician/);

  await pressControl('radio', /^Store keeper/);

  expect(server.database.getRow('users', technician.id)?.role).toBe('store');
});

test('deactivation first shows the open tasks and the last sync', async () => {
  await openTechnician();

  await pressButton('Deactivate');

  expect(
    screen.getByText(/^2 open tasks to reassign\sLast sync: Mar 8, 4:20\sPM/),
  ).toBeOnTheScreen();
});

test('a confirmed deactivation is saved', async () => {
  const server = await openTechnician();
  await pressButton('Deactivate');

  await pressButton('Deactivate');

  expect(server.database.getRow('users', technician.id)?.active).toBe(false);
});

test('a deactivated user can be reactivated', async () => {
  const server = await openTechnician({ active: false });

  await pressButton('Reactivate');

  expect(server.database.getRow('users', technician.id)?.active).toBe(true);
});

describe('the last admin', () => {
  beforeEach(async () => {
    const { user } = await renderApp({ user: { name: 'Maya Ortiz' } });
    await navigateTo('UserDetail', { userId: user.id });
  });

  test('cannot be deactivated', async () => {
    await pressButton('Deactivate');

    expect(screen.getByText('Maya Ortiz is the only admin')).toBeOnTheScreen();
  });

  test('cannot be demoted', async () => {
    await pressButton(/^Admin/);

    await pressControl('radio', /^Sales/);

    expect(screen.getByText('Maya Ortiz is the only admin')).toBeOnTheScreen();
  });
});
