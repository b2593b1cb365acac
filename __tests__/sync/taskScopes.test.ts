import { buildUpdate } from '../../src/services/sync';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import { OPEN_ROW_DATE } from '../../src/services/sync/segments';
import {
  advanceTime,
  buildRow,
  readRows,
  restoreClient,
  saveChanges,
  startClient,
} from '../support';

const buildTask = (title: string, values = {}) =>
  buildRow('tasks', { title, project_id: buildRow('projects').id, ...values });

const openTask = buildTask('Open');
const recentTask = buildTask('Recent', {
  status: 'done',
  completed_at: '2027-03-08T15:00:00.000000Z',
});
const oldTask = buildTask('Old', {
  status: 'done',
  completed_at: '2026-05-01T15:00:00.000000Z',
});
const rows = { tasks: [openTask, recentTask, oldTask] };

const listLoadedTitles = (client: SyncClient) =>
  client.reader
    .listRows('tasks')
    .map(task => task.title)
    .sort();

test('loading the open tasks leaves finished projects on disk', async () => {
  const { client } = await startClient({ rows });

  await client.replica.load('tasks', { activeSince: OPEN_ROW_DATE });

  expect(listLoadedTitles(client)).toEqual(['Open']);
});

test('loading since a date includes a task completed on it in a zone ahead of UTC', async () => {
  const { client } = await startClient({ rows });

  await client.replica.load('tasks', { activeSince: '2027-03-09' });

  expect(listLoadedTitles(client)).toEqual(['Open', 'Recent']);
});

test("loading a project reads only that project's tasks", async () => {
  const { client } = await startClient({ rows });

  await client.replica.load('tasks', { projectId: oldTask.project_id });

  expect(listLoadedTitles(client)).toEqual(['Old']);
});

test('loading the table completes a partial load', async () => {
  const { client } = await startClient({ rows });
  await client.replica.load('tasks', { activeSince: OPEN_ROW_DATE });

  expect(await readRows(client, 'tasks')).toHaveLength(3);
});

test('a task that is reopened elsewhere joins the loaded open tasks', async () => {
  const { client, server } = await startClient({ rows });
  await client.replica.load('tasks', { activeSince: OPEN_ROW_DATE });

  server.database.putRow('tasks', { id: oldTask.id, status: 'todo' });
  await advanceTime();

  expect(listLoadedTitles(client)).toEqual(['Old', 'Open']);
});

test('a reopened task is among the open tasks after a restart', async () => {
  const { server, device } = await startClient({ rows });
  server.database.putRow('tasks', { id: oldTask.id, status: 'todo' });
  await advanceTime();

  const client = await restoreClient(device.killProcess());
  await client.replica.load('tasks', { activeSince: OPEN_ROW_DATE });

  expect(listLoadedTitles(client)).toEqual(['Old', 'Open']);
});

test("a queued edit of a finished project's task is shown after a restart", async () => {
  const { client, device } = await startClient({ rows });
  device.setOnline(false);
  await saveChanges(client, buildUpdate('tasks', oldTask, { status: 'todo' }));

  const { reader } = await restoreClient(device.killProcess());

  expect(reader.getRow('tasks', oldTask.id)?.status).toBe('todo');
});

test('a queued edit of an open task loads no finished project', async () => {
  const { client, device } = await startClient({ rows });
  device.setOnline(false);

  await saveChanges(
    client,
    buildUpdate('tasks', openTask, { title: 'Edited' }),
  );

  expect(listLoadedTitles(client)).toEqual(['Edited']);
});
