import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { ListStorage } from '../../src/services/storage/ListStorage';
import {
  advanceTime,
  createFixture,
  createSessionManager,
  listWaitingChanges,
  readRows,
  restoreClient,
  saveChanges,
  signInDevice,
  startClient,
} from '../support';
import {
  buildCustomerInsert,
  customer,
  listAppliedNames,
  listCustomerNames,
  listSyncErrors,
  project,
  RETRY_DELAY_MS,
} from './helpers';

describe('a killed app', () => {
  test('with a push in flight applies each change once, in order', async () => {
    const { client, server, device } = await startClient();
    server.delayMs = 60_000;
    await saveChanges(client, buildCustomerInsert('A'));
    await saveChanges(client, buildCustomerInsert('B'));
    server.delayMs = 0;

    await restoreClient(device.killProcess());

    expect(listAppliedNames(server)).toEqual(['A', 'B']);
  });

  test.each([0, 1, 2, 3])(
    'after %i storage writes of a sync loses no change and no error',
    async writeCount => {
      const { client, server, device } = await startClient();
      server.rejectChanges('forbidden', {
        isRejected: change => change.row.name === 'B',
      });
      device.setOnline(false);
      await saveChanges(client, ...['A', 'B', 'C'].map(buildCustomerInsert));
      device.storage.remainingWriteCount = writeCount;
      device.setOnline(true);
      await advanceTime();

      const restoredClient = await restoreClient(device.killProcess());

      expect(listAppliedNames(server)).toEqual(['A', 'C']);
      expect(await listCustomerNames(restoredClient)).toEqual(['A', 'C']);
      expect(listSyncErrors(restoredClient)[0].rejectedChanges).toHaveLength(1);
      expect(restoredClient.store.getState().queue.changes).toEqual([]);
    },
  );

  test.each([1, 2, 3])(
    'after %i storage writes of the first pull ends with every row',
    async writeCount => {
      const { server, user, device } = createFixture({
        rows: { customers: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] },
      });
      server.database.pageSize = 2;
      device.storage.remainingWriteCount = writeCount;
      await signInDevice(server, user, device);

      const restoredClient = await restoreClient(device.killProcess());

      expect(await listCustomerNames(restoredClient)).toEqual(['A', 'B', 'C']);
    },
  );

  test('between the writes of a pull with over 900 buckets ends with every row', async () => {
    const { server, device } = await startClient();
    device.storage.remainingWriteCount = 1;
    server.database.putRows({ task_notes: Array(1000).fill({}) });
    await advanceTime();

    const restoredClient = await restoreClient(device.killProcess());

    expect(await readRows(restoredClient, 'task_notes')).toHaveLength(1000);
  });
});

test('3,000 rows of 1 KB in one bucket are restored by a storage that fails reads over 2 MB', async () => {
  const { device } = await startClient({
    rows: {
      task_notes: Array(3000).fill({
        project_id: project.id,
        body: '屋'.repeat(1024),
      }),
    },
  });
  device.setOnline(false);

  const restoredClient = await restoreClient(device.killProcess());

  expect(await readRows(restoredClient, 'task_notes')).toHaveLength(3000);
});

test('a save that cannot be stored is neither shown nor sent', async () => {
  const { client, server, device } = await startClient();
  device.storage.remainingWriteCount = 0;

  await expect(saveChanges(client, buildCustomerInsert('A'))).rejects.toThrow(
    'The write failed',
  );
  await client.requestSync();

  expect(await listCustomerNames(client)).toEqual([]);
  expect(server.appliedChanges).toEqual([]);
});

test('a save writes one page of a long queue', async () => {
  const { client, device } = await startClient();
  device.setOnline(false);
  await saveChanges(
    client,
    ...Array.from({ length: 1000 }, () => buildCustomerInsert('A')),
  );
  const setMany = jest.spyOn(device.storage, 'setMany');

  await saveChanges(client, buildCustomerInsert('B'));

  const writtenKeys = setMany.mock.calls.flatMap(([entries]) =>
    Object.keys(entries),
  );
  expect(writtenKeys.filter(key => key.includes('queue/changes'))).toHaveLength(
    1,
  );
});

test('an unreadable queue is not overwritten', async () => {
  const { client, device } = await startClient();
  device.setOnline(false);
  await saveChanges(client, buildCustomerInsert('A'));
  const restartedDevice = device.killProcess();
  restartedDevice.storage.unreadableKeyPattern = /queue\/changes/;
  const sessionManager = createSessionManager(restartedDevice);

  await sessionManager.restoreSession();
  expect(sessionManager.getState()).toEqual({ status: 'unreadable' });

  restartedDevice.storage.unreadableKeyPattern = null;
  expect(listWaitingChanges(await restoreClient(restartedDevice))).toHaveLength(
    1,
  );
});

test('an unreadable replica is pulled again', async () => {
  const { client, device } = await startClient({
    rows: { customers: [customer] },
  });
  const bucketKey = (await device.storage.getAllKeys()).find(key =>
    key.includes('rows/customers'),
  );
  device.storage.values.set(bucketKey!, '[1,[{"id"');

  await expect(readRows(client, 'customers')).rejects.toThrow(SyntaxError);
  await advanceTime();

  expect(await listCustomerNames(client)).toEqual([customer.name]);
});

test('a replica that stays unreadable is pulled with growing delays', async () => {
  const { server, device } = await startClient();
  device.storage.unreadableKeyPattern = /rows\//;

  server.database.putRow('customers');
  await advanceTime(RETRY_DELAY_MS);

  expect(server.countRequests('GET /sync')).toBeLessThan(12);
});

test('a list that shrinks to one part leaves none of its items on disk', async () => {
  const storage = new FakeStorage();
  await new ListStorage(storage, '').writeLists({
    notes: Array(2000).fill('secret'.repeat(100)),
  });
  const listStorage = new ListStorage(storage, '');
  await listStorage.readLists(['notes']);

  await listStorage.writeLists({ notes: ['public'] });

  expect(
    [...storage.values.values()].some(value => value.includes('secret')),
  ).toBe(false);
  expect(await listStorage.readLists(['notes'])).toEqual([['public']]);
});
