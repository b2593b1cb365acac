import { fireEvent, screen } from '@testing-library/react-native';
import { buildUpdate } from '../../src/services/sync';
import { buildRow } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import {
  buildNoteInsert,
  listSyncErrors,
  project,
  savePhoto,
  saveTaskWork,
  task,
} from './helpers';
import { pressButton } from '../support/controls';

const user = buildRow('users', { role: 'technician', active: true });
const otherProject = buildRow('projects');
const otherTask = buildRow('tasks', {
  title: 'Install rails',
  project_id: otherProject.id,
  assignee_id: user.id,
});
const torqueItem = buildRow('checklist_items', {
  task_id: task.id,
  project_id: project.id,
  label: 'Clamp torque',
  kind: 'number',
});

/** Does work offline on task, which is deleted meanwhile, and opens the editor of the resulting sync error. */
async function openAfterDeletion(doWork, otherChecklist = []) {
  const app = await renderApp({
    user,
    rows: {
      projects: [project, otherProject],
      tasks: [task, otherTask],
      checklist_items: [torqueItem, ...otherChecklist],
    },
  });
  const { client, server, device } = app;
  await runAndFlush(async () => {
    device.setOnline(false);
    await client.replica.load('checklist_items');
    await doWork(client);
    server.database.deleteRow('checklist_items', torqueItem.id);
    server.database.deleteRow('tasks', task.id);
    server.rejectChanges('not_found');
    device.setOnline(true);
  });
  server.acceptChanges();
  await navigateTo('SyncRetry', { groupId: task.id });
  return app;
}

async function moveToOtherTask() {
  await pressButton(/^Move this work to/);
  await runAndFlush(() =>
    fireEvent.press(screen.getByRole('radio', { name: /Install rails/ })),
  );
  await pressButton('Retry');
}

const saveAnswer = client =>
  saveTaskWork(
    client,
    buildUpdate('checklist_items', torqueItem, { answer: '16' }),
  );

test("a deleted task's work is not retried without another task", async () => {
  const { client } = await openAfterDeletion(saveAnswer);

  await pressButton('Retry');

  expect(screen.getByText('Mount panels')).toBeOnTheScreen();
  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(listSyncErrors(client)).toHaveLength(1);
});

test('a note moves, and the status change does not', async () => {
  const { server } = await openAfterDeletion(client =>
    saveTaskWork(
      client,
      buildUpdate('tasks', task, { status: 'in_progress' }),
      buildNoteInsert('Cracked tile'),
    ),
  );

  await moveToOtherTask();

  expect(server.appliedChanges).toMatchObject([
    {
      table: 'task_notes',
      row: { task_id: otherTask.id, body: 'Cracked tile' },
    },
  ]);
});

test('a photo moves and uploads', async () => {
  const { server } = await openAfterDeletion(savePhoto);

  await moveToOtherTask();

  expect(server.database.listRows('photos')).toMatchObject([
    { owner_id: otherTask.id, uploaded: true },
  ]);
  expect(
    server.requests
      .find(({ route }) => route === 'POST /photos')
      ?.body.get('owner_id'),
  ).toBe(otherTask.id);
});

test('an answer goes to the checklist item with the same label', async () => {
  const matchingItem = {
    task_id: otherTask.id,
    project_id: otherProject.id,
    label: 'Clamp torque',
  };
  const { server } = await openAfterDeletion(saveAnswer, [matchingItem]);

  await moveToOtherTask();

  expect(server.database.listRows('checklist_items')).toMatchObject([
    { task_id: otherTask.id, answer: '16' },
  ]);
});

test('an answer with no matching checklist item becomes a note', async () => {
  const { server } = await openAfterDeletion(saveAnswer);

  await moveToOtherTask();

  expect(server.database.listRows('task_notes')).toMatchObject([
    { task_id: otherTask.id, body: 'Clamp torque: 16' },
  ]);
});
