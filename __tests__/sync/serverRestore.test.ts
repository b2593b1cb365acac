import {
  advanceTime,
  FAKE_SERVER_URL,
  getClient,
  saveChanges,
  startClient,
} from '../support';
import {
  buildCustomerInsert,
  customer,
  listCustomerNames,
  savePhoto,
  task,
} from './helpers';

/** Restores a backup that is older than the device's cursor, while the device is offline with a queue. */
async function restoreServer() {
  const fixture = await startClient({
    rows: { customers: [customer], tasks: [task] },
  });
  const { client, server, device } = fixture;
  const restoreBackup = server.database.createBackup();
  server.database.deleteRow('customers', customer.id);
  await saveChanges(client, buildCustomerInsert('After the backup'));
  device.setOnline(false);
  await saveChanges(client, buildCustomerInsert('Queued offline'));
  await savePhoto(client);

  restoreBackup();
  server.sessions.expireSessions();
  device.setOnline(true);
  await advanceTime();
  return fixture;
}

async function signInAfterRestore() {
  const { server, user, sessionManager } = await restoreServer();
  await sessionManager.startSession(
    FAKE_SERVER_URL,
    server.sessions.createSession(user),
  );
  await advanceTime();
  return { server, client: getClient(sessionManager) };
}

test('a server restore asks the user to sign in again', async () => {
  const { sessionManager } = await restoreServer();

  expect(sessionManager.getState()).toMatchObject({
    status: 'signedOut',
    reason: 'expired',
  });
});

test('the next sign-in replaces the replica with the restored rows', async () => {
  const { client } = await signInAfterRestore();

  expect(await listCustomerNames(client)).toEqual([
    'Nora Whitfield',
    'Queued offline',
  ]);
});

test('the next sign-in sends the queue and its photo', async () => {
  const { server } = await signInAfterRestore();

  expect(server.database.listRows('customers')).toMatchObject([
    { name: 'Nora Whitfield' },
    { name: 'Queued offline' },
  ]);
  expect(server.database.listRows('photos')).toMatchObject([
    { uploaded: true },
  ]);
});
