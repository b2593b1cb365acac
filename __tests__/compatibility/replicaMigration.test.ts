import { OPEN_ROW_DATE } from '../../src/services/sync/segments';
import { listWaitingChanges, restoreClient } from '../support';
import { listMissingRows, loadFixture } from './loadFixture';

const FORMAT_1_FIXTURE = '1.0.0-history.json';

test.each([
  ['invoices', { number: 'INV-0002' }],
  ['tasks', { title: 'Mount panels' }],
])(
  'the open %s of a migrated replica load by themselves',
  async (table, expected) => {
    const client = await restoreClient(loadFixture(FORMAT_1_FIXTURE).device);

    await client.replica.load(table, { activeSince: OPEN_ROW_DATE });

    expect(client.reader.listRows(table)).toMatchObject([expected]);
  },
);

test('a migrated row is stored once', async () => {
  const { device } = loadFixture(FORMAT_1_FIXTURE);

  await restoreClient(device);

  const values = [...device.storage.values.values()];
  expect(values.filter(value => value.includes('INV-0001'))).toHaveLength(1);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a migration that stops after %i writes is completed by the next start',
  async writeCount => {
    const { device } = loadFixture(FORMAT_1_FIXTURE);
    device.storage.remainingWriteCount = writeCount;
    await restoreClient(device);
    const restartedDevice = device.killProcess();
    restartedDevice.setOnline(false);

    const client = await restoreClient(restartedDevice);

    expect(await listMissingRows(client, FORMAT_1_FIXTURE)).toEqual([]);
  },
);

test('a full disk during the migration keeps the queue', async () => {
  const { device } = loadFixture(FORMAT_1_FIXTURE);
  device.storage.remainingWriteCount = 0;

  const client = await restoreClient(device);

  expect(listWaitingChanges(client)).toHaveLength(2);
});
