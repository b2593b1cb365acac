import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakePhotoFiles } from '../../dev/fakes/FakePhotoFiles';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { selectLostEdits } from '../../src/services/store/queueSelectors';
import { FakeDevice, FakeServer, readRows, restoreClient } from '../support';
import { listCustomerNames } from '../sync/helpers';
import { freezeDevice, type DeviceFixture } from './freezeDevice';

const FIXTURE_DIRECTORY = join(__dirname, '../../testdata/devices');

const fileNames = readdirSync(FIXTURE_DIRECTORY);

if (process.env.FREEZE) {
  const fileName = `${process.env.FREEZE}.json`;
  fileNames.push(fileName);
  beforeAll(() => freezeDevice(join(FIXTURE_DIRECTORY, fileName)));
}

/** Starts the current app on the fixture's device, as after an update. */
async function openFixture(fileName: string, { isOnline = false } = {}) {
  const fixture: DeviceFixture = JSON.parse(
    readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'),
  );
  const server = new FakeServer();
  server.database.putRows(fixture.serverRows);
  const [user] = server.database.listRows('users');
  server.setRoute('POST /auth/refresh', () =>
    server.sessions.createSession(user),
  );
  const device = new FakeDevice(
    server,
    new FakeStorage(new Map(Object.entries(fixture.storage))),
    new FakePhotoFiles(new Set(fixture.pendingFileNames)),
  );
  device.secret = fixture.keychainSecret;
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
