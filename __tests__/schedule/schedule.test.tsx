import { screen } from '@testing-library/react-native';
import { listWeekDates } from '../../src/domain/dates';
import type { Task } from '../../src/types';
import { buildRow, type FixtureOptions } from '../support';
import { pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp } from '../support/renderApp';

const TODAY = '2027-03-10';
const [diego, amara] = ['Diego Ramos', 'Amara King'].map(name =>
  buildRow('users', { name, role: 'technician', active: true }),
);
const project = buildRow('projects', { status: 'active' });

function buildTask(values: Partial<Task> = {}) {
  return buildRow('tasks', {
    project_id: project.id,
    title: 'Mount panels',
    due_date: TODAY,
    assignee_id: diego.id,
    ...values,
  });
}

async function openSchedule(rows: FixtureOptions['rows']) {
  const { server } = await renderApp({
    role: 'project_manager',
    company: { time_zone: 'Europe/Madrid' },
    rows: { users: [diego, amara], projects: [project], ...rows },
  });
  await navigateTo('Schedule');
  return server;
}

test('the week of a Sunday starts on the Monday before', () => {
  expect(listWeekDates('2027-03-14')[0]).toBe('2027-03-08');
});

test('a task is listed under its assignee and each crew member', async () => {
  await openSchedule({ tasks: [buildTask({ crew_ids: [amara.id] })] });
  expect(screen.getAllByText('Mount panels')).toHaveLength(2);
});

test('a task in progress is listed today whatever its due date', async () => {
  await openSchedule({
    tasks: [buildTask({ status: 'in_progress', due_date: '2027-04-01' })],
  });
  expect(screen.getByText('Mount panels')).toBeOnTheScreen();
});

test('the open tasks of a project on hold leave their assignee free', async () => {
  await openSchedule({
    projects: [{ ...project, status: 'on_hold' }],
    tasks: [buildTask()],
  });
  expect(screen.getAllByText('Nothing scheduled')).toHaveLength(2);
});

test('the next week shows its own tasks', async () => {
  await openSchedule({
    tasks: [
      buildTask(),
      buildTask({ title: 'Wire inverter', due_date: '2027-03-17' }),
    ],
  });
  await pressButton('Next week');
  expect(screen.getByText('Wire inverter')).toBeOnTheScreen();
  expect(screen.queryByText('Mount panels')).toBeNull();
});

test("the latest check-in is shown in the company's time zone", async () => {
  const task = buildTask({ site: '418 Juniper Lane, Boulder' });
  const checkIns = ['05:10', '06:52'].map(time =>
    buildRow('check_ins', {
      task_id: task.id,
      user_id: diego.id,
      at: `${TODAY}T${time}:00.000000Z`,
    }),
  );
  await openSchedule({ tasks: [task], check_ins: checkIns });
  expect(
    screen.getByText(/^Checked in 7:52\sAM · 418 Juniper Lane$/),
  ).toBeOnTheScreen();
});

test('approved leave shows the day of return', async () => {
  const employee = buildRow('employees', { user_id: amara.id });
  const leave = buildRow('leave_requests', {
    employee_id: employee.id,
    from: TODAY,
    to: '2027-03-11',
    status: 'approved',
  });
  await openSchedule({ employees: [employee], leave_requests: [leave] });
  expect(screen.getByText('Back Fri, Mar 12')).toBeOnTheScreen();
});

test('an unassigned task is assigned from the schedule', async () => {
  const task = buildTask({ assignee_id: null });
  const server = await openSchedule({ tasks: [task] });
  await pressButton('Assign Mount panels');
  await pressControl('radio', /Amara King/);
  expect(server.database.getRow('tasks', task.id)?.assignee_id).toBe(amara.id);
});
