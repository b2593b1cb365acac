import {
  buildStatusChanges,
  buildTimerEnds,
} from '../../src/features/tasks/utils/workChanges';
import {
  buildDelete,
  buildInsert,
  type ChangeDraft,
} from '../../src/services/sync';
import {
  readRows,
  saveChanges,
  startClient,
  type FixtureOptions,
} from '../support';
import {
  buildTask,
  buildTimeEntry,
  buildTimestamp,
  project,
} from './factories';

async function queueOffline(
  rows: FixtureOptions['rows'],
  changes: ChangeDraft[],
) {
  const { client, device } = await startClient({
    company: { labour_rate: '40' },
    rows: { projects: [project], ...rows },
  });
  device.setOnline(false);
  await saveChanges(client, ...changes);
  return client;
}

test('a queued Complete sets started_at and completed_at', async () => {
  const task = buildTask();

  const client = await queueOffline(
    { tasks: [task] },
    buildStatusChanges(task, 'done'),
  );

  const expected = {
    status: 'done',
    started_at: buildTimestamp('10:00'),
    completed_at: buildTimestamp('10:00'),
  };
  expect(await readRows(client, 'tasks')).toMatchObject([expected]);
});

test('completing the one task held of a project with four shows 25%', async () => {
  const task = buildTask();
  const projects = [
    { ...project, stage_counts: { installation: { done: 0, total: 4 } } },
  ];

  const client = await queueOffline(
    { projects, tasks: [task] },
    buildStatusChanges(task, 'done'),
  );

  expect(await readRows(client, 'projects')).toMatchObject([
    { progress_pct: 25 },
  ]);
});

test('a queued Pause leaves a task that was completed meanwhile done', async () => {
  const task = buildTask({ status: 'in_progress' });

  const client = await queueOffline(
    { tasks: [{ ...task, status: 'done' }] },
    buildStatusChanges(task, 'paused'),
  );

  expect(await readRows(client, 'tasks')).toMatchObject([{ status: 'done' }]);
});

test("a queued task takes its project's site", async () => {
  const client = await queueOffline({}, [
    buildInsert('tasks', {
      project_id: project.id,
      title: 'Survey',
      stage: 'survey',
    }),
  ]);

  expect(await readRows(client, 'tasks')).toMatchObject([
    { site: project.site_address },
  ]);
});

test("a queued timer end sets the entry's labour_cost", async () => {
  const entries = [buildTimeEntry(buildTask(), buildTimestamp('07:30'))];

  const client = await queueOffline(
    { time_entries: entries },
    buildTimerEnds(entries, Date.now()),
  );

  expect(await readRows(client, 'time_entries')).toMatchObject([
    { labour_cost: '100.00' },
  ]);
});

test('a queued project delete removes its tasks', async () => {
  const client = await queueOffline({ tasks: [buildTask()] }, [
    buildDelete('projects', project),
  ]);

  expect(await readRows(client, 'tasks')).toEqual([]);
});
