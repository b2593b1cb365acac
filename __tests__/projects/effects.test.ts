import {
  buildDelete,
  buildInsert,
  buildUpdate,
  createId,
} from '../../src/services/sync';
import type { Project, Task } from '../../src/types';
import { buildRow, readRows, saveChanges, startClient } from '../support';

/** The device holds one of the project's four installation tasks. */
async function startOffline(
  projectValues?: Partial<Project>,
  taskValues?: Partial<Task>,
) {
  const project = buildRow('projects', {
    stage: 'installation',
    stage_counts: { installation: { done: 0, total: 4 } },
    ...projectValues,
  });
  const task = buildRow('tasks', {
    project_id: project.id,
    stage: 'installation',
    ...taskValues,
  });
  const { client, device } = await startClient({
    company: { labour_rate: '40' },
    rows: { projects: [project], tasks: [task] },
  });
  device.setOnline(false);
  const readProject = async () => (await readRows(client, 'projects'))[0];
  return { client, project, task, readProject };
}

test('completing one of four tasks offline shows 25%', async () => {
  const { client, task, readProject } = await startOffline(
    {},
    { status: 'in_progress' },
  );
  await saveChanges(client, buildUpdate('tasks', task, { status: 'done' }));
  expect((await readProject()).progress_pct).toBe(25);
});

test('a service task does not change the progress', async () => {
  const { client, task, readProject } = await startOffline(
    {},
    { status: 'in_progress', ticket_id: createId() },
  );
  await saveChanges(client, buildUpdate('tasks', task, { status: 'done' }));
  expect((await readProject()).progress_pct).toBe(0);
});

test('a deleted task leaves the stage counts', async () => {
  const { client, task, readProject } = await startOffline();
  await saveChanges(client, buildDelete('tasks', task));
  expect((await readProject()).stage_counts).toEqual({
    installation: { done: 0, total: 3 },
  });
});

test('a new task in an earlier stage becomes the current stage', async () => {
  const { client, project, readProject } = await startOffline();
  await saveChanges(
    client,
    buildInsert('tasks', {
      project_id: project.id,
      title: 'Submit permit',
      stage: 'permit',
    }),
  );
  expect((await readProject()).stage).toBe('permit');
});

test.each([
  ['planned', 'active'],
  ['on_hold', 'on_hold'],
] as const)(
  'starting a task leaves a %s project %s',
  async (status, expected) => {
    const { client, task, readProject } = await startOffline({ status });
    await saveChanges(
      client,
      buildUpdate('tasks', task, { status: 'in_progress' }),
    );
    expect((await readProject()).status).toBe(expected);
  },
);

test.each([
  ['todo', 'cancelled'],
  ['done', 'done'],
] as const)(
  'cancelling a project leaves a %s task %s',
  async (status, expected) => {
    const { client, project } = await startOffline({}, { status });
    await saveChanges(
      client,
      buildUpdate('projects', project, { status: 'cancelled' }),
    );
    const [actual] = await readRows(client, 'tasks');
    expect(actual.status).toBe(expected);
  },
);

test("a queued time entry adds to the project's labour cost", async () => {
  const { client, project, task, readProject } = await startOffline({
    labour_cost: '100.00',
  });
  await saveChanges(
    client,
    buildInsert('time_entries', {
      task_id: task.id,
      project_id: project.id,
      started_at: '2027-03-09T08:00:00.000000Z',
      ended_at: '2027-03-09T10:30:00.000000Z',
    }),
  );
  expect((await readProject()).labour_cost).toBe('200.00');
});
