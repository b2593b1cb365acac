import { screen } from '@testing-library/react-native';
import { buildRow, type FixtureOptions } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp } from '../support/renderApp';
import {
  buildChecklistItem,
  buildTask,
  buildTimeEntry,
  buildTimestamp,
  project,
  technicianId,
  TODAY,
} from './factories';

const task = buildTask({ assignee_id: null });
const technician = buildRow('users', {
  id: technicianId,
  name: 'Diego Ramos',
  role: 'technician',
  active: true,
});

async function renderManagerApp(rows: FixtureOptions['rows'] = {}) {
  const { server } = await renderApp({
    role: 'project_manager',
    rows: { users: [technician], projects: [project], tasks: [task], ...rows },
  });
  return server;
}

async function pressMenuAction(label: string) {
  await navigateTo('TaskDetail', { taskId: task.id });
  await pressButton('More actions');
  await pressButton(label);
}

test("the assignee picker counts a person's open tasks on the due date", async () => {
  await renderManagerApp({
    tasks: [
      task,
      buildTask(),
      buildTask({ assignee_id: null, crew_ids: [technicianId] }),
      buildTask({ status: 'done' }),
      buildTask({ due_date: '2027-03-11' }),
    ],
  });
  await pressMenuAction('Edit task');

  await pressButton(/^Assignee/);

  expect(screen.getByText('Technician · 2 tasks on Mar 10')).toBeOnTheScreen();
});

test('a person checked in the crew picker joins the crew', async () => {
  const server = await renderManagerApp();
  await pressMenuAction('Edit task');
  await pressButton(/^Crew/);

  await pressControl('checkbox', /^Diego Ramos/);
  await pressButton('Done');
  await pressButton('Save');

  expect(server.appliedChanges).toMatchObject([
    { row: { crew_ids: [technicianId] } },
  ]);
});

test('assigning someone on approved leave shows a warning', async () => {
  const employee = buildRow('employees', { user_id: technicianId });
  const leave = buildRow('leave_requests', {
    employee_id: employee.id,
    from: TODAY,
    to: TODAY,
    status: 'approved',
  });
  await renderManagerApp({ employees: [employee], leave_requests: [leave] });
  await pressMenuAction('Edit task');

  await pressButton(/^Assignee/);
  await pressControl('radio', /Diego Ramos/);

  expect(
    screen.getByText('Diego Ramos is on leave on Mar 10'),
  ).toBeOnTheScreen();
});

test('a site visit is prefilled from its ticket', async () => {
  const ticket = buildRow('tickets', {
    subject: 'No output',
    description: 'Red light since Monday',
  });
  const { database } = await renderManagerApp({ tickets: [ticket], tasks: [] });
  await navigateTo('TaskForm', { projectId: project.id, ticketId: ticket.id });

  await pressButton('Save');

  const expected = {
    ticket_id: ticket.id,
    title: ticket.subject,
    instructions: ticket.description,
    site: project.site_address,
  };
  expect(database.listRows('tasks')).toMatchObject([expected]);
});

test('a new step moved up is saved before the existing one', async () => {
  const { database } = await renderManagerApp({
    checklist_items: [buildChecklistItem(task, { label: 'Torque' })],
  });
  await pressMenuAction('Edit task');

  await pressButton('Add step');
  await fillField('What to do or record', 'Harness');
  await pressButton('Done');
  await pressButton('Move Harness up');
  await pressButton('Save');

  const actual = database
    .listRows('checklist_items')
    .map(item => [item.label, item.sort_index]);
  expect(Object.fromEntries(actual)).toEqual({ Harness: 0, Torque: 1 });
});

test('editing the title sends only the title', async () => {
  const server = await renderManagerApp({
    checklist_items: [
      buildChecklistItem(task, { label: 'Torque', answer: 'true' }),
    ],
  });
  await pressMenuAction('Edit task');

  await fillField('Title', 'Mount rails');
  await pressButton('Save');

  expect(server.appliedChanges.map(change => change.row)).toEqual([
    { id: task.id, title: 'Mount rails' },
  ]);
});

test('deleting a task with field work offers to cancel it', async () => {
  const { database } = await renderManagerApp({
    time_entries: [buildTimeEntry(task, buildTimestamp('08:00'))],
  });

  await pressMenuAction('Delete');
  await pressButton('Cancel task');

  expect(database.getRow('tasks', task.id)?.status).toBe('cancelled');
});

test('a task without field work is deleted after confirmation', async () => {
  const { database } = await renderManagerApp();

  await pressMenuAction('Delete');
  await pressButton('Delete');

  expect(database.listRows('tasks')).toEqual([]);
});

test('a started task reopens as paused', async () => {
  const { database } = await renderManagerApp({
    tasks: [{ ...task, status: 'done', started_at: buildTimestamp('08:00') }],
  });

  await pressMenuAction('Reopen task');

  expect(database.getRow('tasks', task.id)?.status).toBe('paused');
});

test("a manager's added time goes to the assignee", async () => {
  const { database } = await renderManagerApp({
    tasks: [{ ...task, assignee_id: technicianId }],
  });
  await navigateTo('TaskDetail', { taskId: task.id });

  await pressButton('Add time');
  await pressButton('Save');

  expect(database.listRows('time_entries')).toMatchObject([
    { user_id: technicianId },
  ]);
});

test('the overdue list leaves out a task that is due today', async () => {
  await renderManagerApp({
    tasks: [task, buildTask({ title: 'Site survey', due_date: '2027-03-09' })],
  });

  await navigateTo('TaskList', { filter: 'overdue' });

  expect(screen.getByText('Site survey')).toBeOnTheScreen();
  expect(screen.queryByText(task.title)).toBeNull();
});

test("a sales user has no actions on another user's task", async () => {
  await renderApp({
    role: 'sales',
    rows: { projects: [project], tasks: [task] },
  });

  await navigateTo('TaskDetail', { taskId: task.id });

  expect(screen.getByRole('heading', { name: task.title })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {
      name: /^(Start|Check in|Note|More actions)$/,
    }),
  ).toBeNull();
});
