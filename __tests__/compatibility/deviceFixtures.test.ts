import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { selectLostEdits } from '../../src/services/store/queueSelectors';
import { readRows, restoreClient } from '../support';
import { listCustomerNames } from '../sync/helpers';
import { freezeDevice } from './freezeDevice';
import { FIXTURE_DIRECTORY, listMissingRows, loadFixture } from './loadFixture';

const fileNames = readdirSync(FIXTURE_DIRECTORY);

if (process.env.FREEZE) {
  const fileName = `${process.env.FREEZE}.json`;
  fileNames.push(fileName);
  beforeAll(() => freezeDevice(join(FIXTURE_DIRECTORY, fileName)));
}

/** Starts the current app on the fixture's device, as after an update. */
async function openFixture(fileName: string, { isOnline = false } = {}) {
  const { server, device } = loadFixture(fileName);
  device.setOnline(isOnline);
  return { server, client: await restoreClient(device) };
}

describe.each(fileNames)('%s', fileName => {
  test('the replica and the pending change are shown offline', async () => {
    const { client } = await openFixture(fileName);

    expect(await listCustomerNames(client)).toEqual([
      'Nora Whitfield',
      'Pending customer',
    ]);
    expect(await readRows(client, 'tasks')).toMatchObject([
      { title: 'Mount panels' },
    ]);
  });

  test('every confirmed row is there offline', async () => {
    const { client } = await openFixture(fileName);

    expect(await listMissingRows(client, fileName)).toEqual([]);
  });

  test('the sync error keeps its reason and its values', async () => {
    const { client } = await openFixture(fileName);

    expect(client.store.getState().queue.rejectedChanges).toMatchObject([
      {
        code: 'validation_failed',
        field: 'name',
        change: { row: { name: 'Rejected customer' } },
      },
    ]);
  });

  test('the lost edit keeps its value', async () => {
    const { client } = await openFixture(fileName);

    expect(selectLostEdits(client.store.getState())).toMatchObject([
      { field: 'phone', change: { row: { phone: '303-555-0177' } } },
    ]);
  });

  test('the pending changes are sent in order', async () => {
    const { server } = await openFixture(fileName, { isOnline: true });

    expect(server.appliedChanges).toMatchObject([
      { table: 'customers', row: { name: 'Pending customer' } },
      { table: 'photos' },
    ]);
  });

  test('the pending photo is uploaded', async () => {
    const { server } = await openFixture(fileName, { isOnline: true });

    expect(server.database.listRows('photos')).toMatchObject([
      { uploaded: true },
    ]);
  });
});
