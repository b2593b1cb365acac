import { screen } from '@testing-library/react-native';
import type { FixtureOptions } from '../support';
import { fillField, pressButton } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import {
  buildChecklistItem,
  buildTask,
  buildTimeEntry,
  buildTimestamp,
  project,
  technicianId,
} from './factories';

const task = buildTask({ status: 'in_progress' });
const runningEntry = buildTimeEntry(task, buildTimestamp('08:00'));

async function openTask(rows: FixtureOptions['rows'] = {}) {
  const { server, device } = await renderApp({
    role: 'technician',
    user: { id: technicianId },
    rows: { projects: [project], tasks: [task], ...rows },
  });
  await navigateTo('TaskDetail', { taskId: task.id });
  return { database: server.database, device };
}

test('Start ends the timer on another task', async () => {
  const otherTask = buildTask({ status: 'in_progress' });
  const otherEntry = buildTimeEntry(otherTask, buildTimestamp('08:00'));
  const { database } = await openTask({
    tasks: [task, otherTask],
    time_entries: [otherEntry],
  });

  await pressButton('Start');

  expect(database.listRows('time_entries')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        task_id: otherTask.id,
        ended_at: buildTimestamp('10:00'),
      }),
      expect.objectContaining({ task_id: task.id, ended_at: null }),
    ]),
  );
});

test('a double tap on Start in My Tasks does not complete the task', async () => {
  await openTask();
  await navigateTo('MyTasks');

  await pressButton('Start');

  expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
});

test.each([
  ['Pause', 'paused'],
  ['Complete', 'done'],
])('%s ends the timer and makes the task %s', async (button, expected) => {
  const { database } = await openTask({ time_entries: [runningEntry] });

  await pressButton(button);

  expect(database.getRow('tasks', task.id)?.status).toBe(expected);
  expect(database.listRows('time_entries')).toMatchObject([
    { ended_at: buildTimestamp('10:00') },
  ]);
});

test('Complete with no time saves the confirmed hours', async () => {
  const { database } = await openTask();

  await pressButton('Complete');
  await pressButton('Confirm and complete');

  const expected = {
    started_at: buildTimestamp('09:00'),
    ended_at: buildTimestamp('10:00'),
  };
  expect(database.listRows('time_entries')).toMatchObject([expected]);
});

test('Complete waits for each run over 12 hours to be confirmed', async () => {
  const { database } = await openTask({
    time_entries: [
      buildTimeEntry(
        task,
        buildTimestamp('08:00', '2027-03-08'),
        buildTimestamp('21:00', '2027-03-08'),
      ),
      buildTimeEntry(task, buildTimestamp('08:00', '2027-03-09')),
    ],
  });
  await pressButton('Complete');

  await pressButton('Confirm and complete');
  expect(database.getRow('tasks', task.id)?.status).toBe('in_progress');

  await pressButton('Confirm and complete');
  expect(database.getRow('tasks', task.id)?.status).toBe('done');
});

test('a required step skipped with a reason lets the task complete', async () => {
  const item = buildChecklistItem(task, { label: 'Attic run', kind: 'photo' });
  const { database } = await openTask({
    checklist_items: [item],
    time_entries: [runningEntry],
  });

  await pressButton('Complete');
  await pressButton('Skip Attic run');
  await fillField('Reason', 'Attic locked');
  await pressButton('Skip step');
  await pressButton('Complete');

  expect(database.getRow('checklist_items', item.id)?.skip_reason).toBe(
    'Attic locked',
  );
  expect(database.getRow('tasks', task.id)?.status).toBe('done');
});

test('a failed step blocks Complete and cannot be skipped', async () => {
  await openTask({
    checklist_items: [
      buildChecklistItem(task, {
        label: 'Inspection',
        kind: 'pass_fail',
        answer: 'fail',
      }),
    ],
  });

  await pressButton('Complete');

  expect(
    screen.getAllByRole('button', { name: 'Complete' }).at(-1),
  ).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Skip/ })).toBeNull();
});

test('a reading outside its range is saved and flagged', async () => {
  const item = buildChecklistItem(task, {
    label: 'Torque',
    kind: 'number',
    unit: 'Nm',
    min_value: '14',
    max_value: '18',
  });
  await openTask({ checklist_items: [item] });

  await pressButton(/Torque/);
  await fillField('Reading', '21,5');
  await pressButton('Save');

  expect(screen.getByText('21.5 Nm')).toBeOnTheScreen();
  expect(screen.getByText('Out of range · Allowed 14–18 Nm')).toBeOnTheScreen();
});

test('a check-in stores the coordinates to six decimals', async () => {
  const { database, device } = await openTask();
  device.locationResult = {
    status: 'success',
    latitude: 40.01498561234,
    longitude: -105.27,
  };

  await pressButton('Check in');

  expect(database.listRows('check_ins')).toMatchObject([
    { lat: '40.014986', lng: '-105.270000' },
  ]);
});

test('closing a note with text in it asks first', async () => {
  await openTask();
  await pressButton('Note');
  await fillField('Note', 'Loose tile');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('all offline work on a task is one waiting change', async () => {
  const { device } = await openTask({
    checklist_items: [
      buildChecklistItem(task, { label: 'Harness', kind: 'check' }),
    ],
  });
  await runAndFlush(() => device.setOnline(false));

  await pressButton('Check in');
  await pressButton('Start');
  await pressButton(/Harness/);
  await pressButton('Note');
  await fillField('Note', 'Loose tile');
  await pressButton('Save');
  await pressButton('Complete');

  expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
});
