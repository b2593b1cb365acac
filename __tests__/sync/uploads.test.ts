import { buildDelete } from '../../src/services/sync';
import {
  advanceTime,
  HttpError,
  readRows,
  restoreClient,
  saveChanges,
  startClient,
} from '../support';
import {
  buildCustomerInsert,
  countPendingGroups,
  listSyncErrors,
  RETRY_DELAY_MS,
  savePhoto,
  saveTaskWork,
  task,
} from './helpers';

const startWithTask = () => startClient({ rows: { tasks: [task] } });

test('a photo taken offline uploads after a restart with an empty cache and a moved documents directory', async () => {
  const { client, server, device } = await startWithTask();
  device.setOnline(false);
  const photoId = await savePhoto(client);
  const restartedDevice = device.killProcess();
  restartedDevice.photoFiles.documentsDirectory =
    'file:///new-container/documents';
  restartedDevice.setOnline(true);

  await restoreClient(restartedDevice);

  expect(server.database.getRow('photos', photoId)?.uploaded).toBe(true);
  expect([...restartedDevice.photoFiles.pendingFileNames]).toEqual([]);
});

test('a file stays pending until the server confirms it', async () => {
  const { client, server, device } = await startWithTask();
  server.sockets.dropConnections();
  server.dropNextResponse('POST /photos');

  await savePhoto(client);
  expect(device.photoFiles.pendingFileNames.size).toBe(1);

  await advanceTime(RETRY_DELAY_MS);
  expect(device.photoFiles.pendingFileNames.size).toBe(0);
  expect(await readRows(client, 'photos')).toMatchObject([{ uploaded: true }]);
});

test('a slow upload does not hold up other changes', async () => {
  const { client, server } = await startWithTask();
  server.setRoute('POST /photos', () => new Promise(() => undefined));
  await savePhoto(client);

  await saveChanges(client, buildCustomerInsert('A'));

  expect(server.database.listRows('customers')).toHaveLength(1);
});

test('a file that always fails does not block the next one', async () => {
  const { client, server, device } = await startWithTask();
  device.setOnline(false);
  const failingId = await savePhoto(client);
  await savePhoto(client);
  server.setRoute('POST /photos', ({ body }) => {
    if (body.get('id') === failingId) {
      throw new HttpError(500, 'internal_error');
    }
    return { object_key: body.get('id') };
  });

  device.setOnline(true);
  await advanceTime(RETRY_DELAY_MS);

  expect([...device.photoFiles.pendingFileNames]).toEqual([`${failingId}.jpg`]);
});

test('a refused upload is a sync error that keeps its file', async () => {
  const { client, server, device } = await startWithTask();
  server.setRoute('POST /photos', () =>
    Promise.reject(new HttpError(400, 'invalid_image')),
  );

  await savePhoto(client);

  expect(listSyncErrors(client)).toMatchObject([{ code: 'invalid_image' }]);
  expect(countPendingGroups(client)).toBe(0);
  expect(device.photoFiles.pendingFileNames.size).toBe(1);
});

test('the file of a rejected photo row uploads only after a retry', async () => {
  const { client, server } = await startWithTask();
  server.rejectChanges('forbidden');
  const photoId = await savePhoto(client);
  expect(server.countRequests('POST /photos')).toBe(0);

  server.acceptChanges();
  await client.retrySyncErrors([task.id]);
  await advanceTime();

  expect(server.database.getRow('photos', photoId)?.uploaded).toBe(true);
});

test('discarding a rejected photo deletes its file', async () => {
  const { client, server, device } = await startWithTask();
  server.rejectChanges('forbidden');
  await savePhoto(client);

  await client.discardSyncErrors([task.id]);

  expect(device.photoFiles.pendingFileNames.size).toBe(0);
});

test('a photo that is deleted before it syncs is never uploaded', async () => {
  const { client, server, device } = await startWithTask();
  device.setOnline(false);
  await savePhoto(client);
  const [photo] = await readRows(client, 'photos');

  await saveTaskWork(client, buildDelete('photos', photo));
  device.setOnline(true);
  await advanceTime();

  expect(server.countRequests('POST /photos')).toBe(0);
  expect(device.photoFiles.pendingFileNames.size).toBe(0);
});
