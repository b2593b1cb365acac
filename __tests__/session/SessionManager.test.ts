import { pullChanges } from '../../src/services/api/endpoints/sync.api';
import {
  advanceTime,
  createFixture,
  createSessionManager,
  FAKE_SERVER_URL,
  HttpError,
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
  readStorageText,
} from '../sync/helpers';

const startWithCustomer = () =>
  startClient({ rows: { customers: [customer] } });

const sendThreeRequests = async client =>
  (
    await Promise.allSettled([1, 2, 3].map(() => pullChanges(client.api, null)))
  ).map(({ status }) => status);

test('an offline start is signed in, with data', async () => {
  const { device } = await startWithCustomer();
  device.setOnline(false);

  const client = await restoreClient(device.killProcess());

  expect(await listCustomerNames(client)).toEqual([customer.name]);
});

test("an earlier install's keychain entry starts no session", async () => {
  const { device } = await startClient();
  const reinstalledDevice = device.killProcess();
  reinstalledDevice.storage.values.clear();
  const sessionManager = createSessionManager(reinstalledDevice);

  await sessionManager.restoreSession();

  expect(sessionManager.getState().status).toBe('signedOut');
});

test('signing in over an unreadable queue reports it', async () => {
  const { server, user, device } = createFixture();
  device.storage.unreadableKeyPattern = /queue/;
  const sessionManager = createSessionManager(device);

  await sessionManager.startSession(
    FAKE_SERVER_URL,
    server.sessions.createSession(user),
  );

  expect(sessionManager.getState()).toEqual({ status: 'unreadable' });
});

describe('a token refresh', () => {
  test('is sent once for three requests that get 401 together', async () => {
    const { client, server } = await startClient();
    server.sessions.expireAccessTokens();

    expect(await sendThreeRequests(client)).toEqual(Array(3).fill('fulfilled'));

    expect(server.countRequests('POST /auth/refresh')).toBe(1);
  });

  test('whose response is lost is repeated, and the user stays signed in', async () => {
    const { client, server, sessionManager } = await startClient();
    server.sessions.expireAccessTokens();
    server.dropNextResponse('POST /auth/refresh');
    await sendThreeRequests(client);

    expect(await sendThreeRequests(client)).toEqual(Array(3).fill('fulfilled'));

    expect(server.countRequests('POST /auth/refresh')).toBe(2);
    expect(sessionManager.getState().status).toBe('signedIn');
  });

  test('that fails with 503 does not end the session', async () => {
    const { client, server, sessionManager } = await startClient();
    server.sessions.expireAccessTokens();
    server.setRoute('POST /auth/refresh', () =>
      Promise.reject(new HttpError(503, 'unavailable')),
    );

    await client.requestSync();
    await advanceTime();

    expect(sessionManager.getState().status).toBe('signedIn');
  });

  test('stores its tokens in the keychain alone', async () => {
    const { client, server, device } = await startClient();
    server.sessions.expireAccessTokens();

    await client.requestSync();

    expect(device.secret).toContain('refresh-2');
    expect(readStorageText(device)).not.toMatch(/(access|refresh)-\d/);
  });
});

describe('an expired session', () => {
  async function expireWithQueuedChange() {
    const fixture = await startWithCustomer();
    fixture.server.sessions.expireSessions();
    await saveChanges(fixture.client, buildCustomerInsert('Queued'));
    return fixture;
  }

  test('returns to sign-in with its reason', async () => {
    const { sessionManager } = await expireWithQueuedChange();

    expect(sessionManager.getState()).toMatchObject({
      status: 'signedOut',
      reason: 'expired',
    });
  });

  test('has its queue neither sent nor shown as another user, and later sent as its own', async () => {
    const { server, user, device } = await expireWithQueuedChange();

    const other = await signInDevice(server, server.addUser('sales'), device);
    expect(await listCustomerNames(other.client)).toEqual([customer.name]);
    expect(server.appliedChanges).toEqual([]);

    await other.sessionManager.endSession(other.client, 'requested');
    await signInDevice(server, user, device);
    expect(server.database.listRows('customers')[1]).toMatchObject({
      name: 'Queued',
      created_by: user.id,
    });
  });

  test('has its replica erased when another user signs in', async () => {
    const { server, device } = await expireWithQueuedChange();

    await signInDevice(server, server.addUser('hr'), device);

    expect(readStorageText(device)).not.toContain(customer.name);
  });
});

describe('signing out', () => {
  test('erases the replica, the cached photos and the tokens, and tells the server', async () => {
    const { client, server, device, sessionManager } =
      await startWithCustomer();
    await device.photoFiles.cachePhoto('roof.jpg');

    await sessionManager.endSession(client, 'requested');
    await advanceTime();

    expect(readStorageText(device)).not.toContain(customer.name);
    expect(device.photoFiles.cachedFileNames.size).toBe(0);
    expect(device.secret).toBeNull();
    expect(server.countRequests('POST /auth/sign-out')).toBe(1);
  });

  test("offline keeps the queue for that user's next sign-in", async () => {
    const { client, server, user, device, sessionManager } =
      await startClient();
    device.setOnline(false);
    await saveChanges(client, buildCustomerInsert('Queued'));
    await sessionManager.endSession(client, 'requested');
    device.setOnline(true);

    await signInDevice(server, user, device);

    expect(listAppliedNames(server)).toEqual(['Queued']);
  });

  test.each([0, 1])(
    'that is killed after %i storage writes is finished at the next start',
    async writeCount => {
      const { client, device, sessionManager } = await startWithCustomer();
      device.storage.remainingWriteCount = writeCount;
      await Promise.allSettled([
        sessionManager.endSession(client, 'requested'),
      ]);
      const restartedDevice = device.killProcess();

      await createSessionManager(restartedDevice).restoreSession();

      expect(readStorageText(restartedDevice)).not.toContain(customer.name);
    },
  );
});

describe('deactivation', () => {
  test('erases the replica at the next contact', async () => {
    const { server, user, device, sessionManager } = await startWithCustomer();

    server.database.putRow('users', { id: user.id, active: false });
    await advanceTime();

    expect(sessionManager.getState()).toMatchObject({
      status: 'signedOut',
      reason: 'deactivated',
    });
    expect(readStorageText(device)).not.toContain(customer.name);
  });

  test('keeps the queue until the user is reactivated', async () => {
    const { client, server, user, device } = await startClient();
    server.sockets.dropConnections();
    server.database.putRow('users', { id: user.id, active: false });
    await saveChanges(client, buildCustomerInsert('Queued'));
    server.database.putRow('users', { id: user.id, active: true });

    await signInDevice(server, user, device);

    expect(listAppliedNames(server)).toEqual(['Queued']);
  });
});
