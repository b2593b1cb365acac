import { screen } from '@testing-library/react-native';
import { createId } from '../../src/services/sync';
import type { Task } from '../../src/types';
import { buildRow } from '../support';
import { renderApp, runAndFlush } from '../support/renderApp';

const TODAY = '2027-03-10';
const userId = createId();
const project = buildRow('projects', {
  name: 'Whitfield residence',
  status: 'active',
});

function buildTask(title: string, values: Partial<Task> = {}) {
  return buildRow('tasks', {
    title,
    project_id: project.id,
    assignee_id: userId,
    due_date: TODAY,
    ...values,
  });
}

test('the greeting follows the time in the company’s time zone', async () => {
  await renderApp({
    user: { name: 'Maya Ortiz' },
    company: { time_zone: 'Asia/Tokyo' },
  });

  expect(screen.getByText('Good evening, Maya')).toBeOnTheScreen();
});

test('a first step is ticked off by its record', async () => {
  await renderApp({ rows: { customers: [buildRow('customers')] } });

  expect(screen.getByText('First steps · 1 of 5')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Bring in your customers/ }),
  ).toHaveTextContent(/All set/);
});

test('the first steps end when another user creates a project', async () => {
  const { server } = await renderApp();

  await runAndFlush(() => server.database.putRow('projects', project));

  expect(screen.getByLabelText('Active projects: 1')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^First steps/)).toHaveLength(0);
});

test('field work shows a technician’s current task and arrival time', async () => {
  const tasks = [
    buildTask('Wire inverter'),
    buildTask('Mount panels', { status: 'in_progress' }),
  ];
  const checkIn = buildRow('check_ins', {
    task_id: tasks[1].id,
    project_id: project.id,
    user_id: userId,
    at: `${TODAY}T07:52:00.000000Z`,
  });
  const technician = buildRow('users', {
    id: userId,
    name: 'Diego Ramos',
    role: 'technician',
  });

  await renderApp({
    role: 'project_manager',
    rows: {
      users: [technician],
      projects: [project],
      tasks,
      check_ins: [checkIn],
    },
  });

  expect(
    screen.getByRole('button', { name: /Diego · Whitfield residence/ }),
  ).toHaveTextContent(/Mount panels.*On site 7:52/);
});

test('a technician’s task in progress comes before an overdue one', async () => {
  const tasks = [
    buildTask('Site survey', { due_date: '2027-03-08' }),
    buildTask('Mount panels', { status: 'in_progress' }),
  ];
  await renderApp({
    role: 'technician',
    user: { id: userId },
    rows: { projects: [project], tasks },
  });

  const actual = screen
    .getAllByText(/Site survey|Mount panels/)
    .map(text => text.props.children);

  expect(actual).toEqual(['Mount panels', 'Site survey']);
});

test('a store keeper sees their own open tasks', async () => {
  const tasks = [
    buildTask('Pick the job kit'),
    buildTask('Order shortages', {
      status: 'done',
      completed_at: `${TODAY}T08:00:00.000000Z`,
    }),
  ];

  await renderApp({
    role: 'store',
    user: { id: userId },
    rows: { projects: [project], tasks },
  });

  expect(screen.getByText('Pick the job kit')).toBeOnTheScreen();
  expect(screen.queryAllByText('Order shortages')).toHaveLength(0);
});

test('a won quote is shown until it has a project', async () => {
  const customer = buildRow('customers', { name: 'Isabel Romero' });
  const quote = buildRow('quotes', { customer_id: customer.id, status: 'won' });
  const { server } = await renderApp({
    role: 'project_manager',
    rows: { customers: [customer], quotes: [quote] },
  });
  expect(screen.getByText('Isabel Romero')).toBeOnTheScreen();

  await runAndFlush(() =>
    server.database.putRow('projects', { ...project, quote_id: quote.id }),
  );

  expect(screen.queryAllByText('Isabel Romero')).toHaveLength(0);
});

test('attendance names the employees who are not marked today', async () => {
  const employees = [
    buildRow('employees', { name: 'Diego Ramos' }),
    buildRow('employees', { name: 'Amara King' }),
  ];
  const attendance = [
    buildRow('attendance', { employee_id: employees[0].id, date: TODAY }),
    buildRow('attendance', {
      employee_id: employees[1].id,
      date: '2027-03-09',
    }),
  ];

  await renderApp({ role: 'hr', rows: { employees, attendance } });

  expect(
    screen.getByRole('button', { name: /1 person not marked yet/ }),
  ).toHaveTextContent(/Amara King/);
});
