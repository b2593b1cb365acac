import { buildDelete, buildInsert, buildUpdate } from '../../src/services/sync';
import {
  advanceTime,
  buildRow,
  HttpError,
  listWaitingChanges,
  readRows,
  saveChanges,
  startClient,
} from '../support';
import {
  buildCustomerInsert,
  buildNoteInsert,
  buildPhoneUpdate,
  countPendingGroups,
  customer,
  listAppliedNames,
  listCustomerNames,
  listSyncErrors,
  project,
  RETRY_DELAY_MS,
  savePhoto,
  saveTaskWork,
  task,
} from './helpers';

test('changes made offline are sent in order on reconnect', async () => {
  const { client, server, device } = await startClient();
  device.setOnline(false);
  await saveChanges(client, buildCustomerInsert('A'));
  await saveChanges(client, buildCustomerInsert('B'));

  device.setOnline(true);
  await advanceTime();

  expect(listAppliedNames(server)).toEqual(['A', 'B']);
  expect(client.store.getState().queue.changes).toEqual([]);
});

test.each(['network', 'unavailable', 'captivePortal'] as const)(
  'every change is still waiting after a %s failure',
  async failure => {
    const { client, server } = await startClient();
    server.failure = failure;

    await saveChanges(
      client,
      buildCustomerInsert('A'),
      buildCustomerInsert('B'),
    );

    expect(listWaitingChanges(client)).toHaveLength(2);
    expect(listSyncErrors(client)).toEqual([]);
  },
);

test('a JSON response without results leaves the change waiting', async () => {
  const { client, server } = await startClient();
  server.setRoute('POST /sync', () => ({ login_required: true }));

  await saveChanges(client, buildCustomerInsert('A'));

  expect(listWaitingChanges(client)).toHaveLength(1);
});

test('a change whose response is dropped is applied once and accepted', async () => {
  const { client, server } = await startClient();
  server.dropNextResponse('POST /sync');

  await saveChanges(client, buildCustomerInsert('A'));
  await advanceTime(RETRY_DELAY_MS);

  expect(server.countRequests('POST /sync')).toBe(2);
  expect(listAppliedNames(server)).toEqual(['A']);
  expect(countPendingGroups(client)).toBe(0);
});

test('an issue of 3 from 10 shows 7 at every step of a sync with a dropped response', async () => {
  const item = buildRow('items', { on_hand: '10' });
  const { client, server } = await startClient({
    rows: { items: [item], projects: [project] },
  });
  server.overrideResult = () => {
    server.database.putRow('items', { id: item.id, on_hand: '7' });
    return undefined;
  };
  server.dropNextResponse('POST /sync');
  await saveChanges(
    client,
    buildInsert('stock_movements', {
      item_id: item.id,
      type: 'issue',
      qty: '3',
      project_id: project.id,
    }),
  );
  const shownQuantities = new Set();
  client.store.subscribe(() =>
    shownQuantities.add(client.reader.getRow('items', item.id)?.on_hand),
  );

  await advanceTime(RETRY_DELAY_MS);

  expect([...shownQuantities]).toEqual(['7']);
  expect(client.store.getState().queue.changes).toEqual([]);
});

test('a rejected change between two valid ones is one sync error and is rolled back', async () => {
  const { client, server } = await startClient();
  server.rejectChanges('validation_failed', {
    isRejected: change => change.row.name === 'B\0',
  });

  await client.saveEdits(
    ['A', 'B\0', 'C'].map(name => ({ changes: [buildCustomerInsert(name)] })),
  );
  await advanceTime();

  expect(await listCustomerNames(client)).toEqual(['A', 'C']);
  expect(listSyncErrors(client)).toMatchObject([{ code: 'validation_failed' }]);
  expect(countPendingGroups(client)).toBe(0);
});

test('a queue of 1,200 changes is pushed in batches of at most 500', async () => {
  const { client, server } = await startClient();

  await saveChanges(
    client,
    ...Array.from({ length: 1200 }, (_, index) =>
      buildCustomerInsert(`${index}`),
    ),
  );

  const pushes = server.requests.filter(
    request => request.route === 'POST /sync',
  );
  expect(pushes.map(({ body }) => body.changes.length)).toEqual([
    500, 500, 200,
  ]);
});

test('a change that is too large by itself does not block the next', async () => {
  const { client, server } = await startClient();
  server.overrideResult = change => {
    if (change.row.name !== 'B') {
      throw new HttpError(413, 'payload_too_large');
    }
    return undefined;
  };

  await saveChanges(
    client,
    buildCustomerInsert('A'.repeat(1_500_000)),
    buildCustomerInsert('B'),
  );

  expect(listAppliedNames(server)).toEqual(['B']);
  expect(listSyncErrors(client)[0].code).toBe('payload_too_large');
});

test('a change saved while a push is in flight is sent after it', async () => {
  const { client, server } = await startClient();
  server.delayMs = 1000;
  await saveChanges(client, buildCustomerInsert('A'));

  await saveChanges(client, buildCustomerInsert('B'));
  await advanceTime(5000);

  expect(listAppliedNames(server)).toEqual(['A', 'B']);
});

test('a row that was deleted locally stays deleted when a pull returns it', async () => {
  const { client, server } = await startClient();
  server.delayMs = 1000;
  await saveChanges(client, buildCustomerInsert('A'));
  await advanceTime(1500);
  const [row] = await readRows(client, 'customers');

  await saveChanges(client, buildDelete('customers', row));
  await advanceTime(500);
  expect(await listCustomerNames(client)).toEqual([]);

  await advanceTime(5000);
  expect(await listCustomerNames(client)).toEqual([]);
  expect(server.database.listRows('customers')).toEqual([]);
});

test("a push carries the device's clock twice, so that its error cancels out", async () => {
  const { client, server, device } = await startClient({
    rows: { customers: [customer] },
  });
  const { cursor } = client.store.getState().replica.checkpoint!;
  device.clockOffsetMs = -3_600_000;
  device.setOnline(false);
  await saveChanges(client, buildPhoneUpdate('111'));

  await advanceTime(60_000);
  device.setOnline(true);
  await advanceTime();

  expect(
    server.requests.find(request => request.route === 'POST /sync')?.body,
  ).toEqual({
    sent_at: '2027-03-10T09:01:00.000000Z',
    changes: [
      {
        id: expect.any(String),
        table: 'customers',
        op: 'update',
        row: { id: customer.id, phone: '111' },
        base_values: { phone: customer.phone },
        base_cursor: cursor,
        queued_at: '2027-03-10T09:00:00.000000Z',
      },
    ],
  });
});

test("a task's status, note and photo count as one waiting change", async () => {
  const { client, device } = await startClient({ rows: { tasks: [task] } });
  device.setOnline(false);

  await saveTaskWork(
    client,
    buildUpdate('tasks', task, { status: 'in_progress' }),
    buildNoteInsert('Cracked tile'),
  );
  await savePhoto(client);

  expect(countPendingGroups(client)).toBe(1);
});

test('a retry sends a group in order, under new change IDs, with its rows and times', async () => {
  const { client, server } = await startClient({ rows: { tasks: [task] } });
  server.rejectChanges('internal_error');
  await saveTaskWork(
    client,
    buildNoteInsert('First'),
    buildNoteInsert('Second'),
  );
  const expected = listSyncErrors(client)[0].rejectedChanges.map(
    ({ change: { id, row, queued_at, base_cursor } }) => ({
      id: expect.not.stringContaining(id),
      row,
      queued_at,
      base_cursor,
    }),
  );
  server.acceptChanges();
  server.database.putRow('customers');
  await advanceTime(60_000);

  await client.retrySyncErrors([task.id]);
  await advanceTime();

  expect(server.appliedChanges).toMatchObject(expected);
  expect(listSyncErrors(client)).toEqual([]);
});
