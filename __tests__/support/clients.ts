import {
  FAKE_SERVER_URL,
  FakeDevice,
  FakeServer,
  type RowsByTable,
} from '../../dev/fakes';
import { SessionManager } from '../../src/services/session/SessionManager';
import {
  listUnsentChanges,
  type ChangeDraft,
} from '../../src/services/store/queueSlice';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import type { Company, Role, TableName, User } from '../../src/types';

export interface FixtureOptions {
  role?: Role;
  /** Values of the signed-in user, such as an ID that rows refer to. */
  user?: Partial<User>;
  company?: Partial<Company>;
  rows?: RowsByTable;
}

/** Returns a seeded server, one of its users, and a device with no session. */
export function createFixture({
  role,
  user,
  company,
  rows = {},
}: FixtureOptions = {}) {
  const server = new FakeServer();
  server.database.putRow('companies', { ...company, id: server.company.id });
  server.database.putRows(rows);
  return {
    server,
    user: server.addUser(role ?? user?.role ?? 'admin', user),
    device: new FakeDevice(server),
  };
}

export function createSessionManager(device: FakeDevice) {
  return new SessionManager(device, FAKE_SERVER_URL, device.createApiClient);
}

/** Advances the fake clock, and runs every promise that can settle. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function getClient(sessionManager: SessionManager) {
  const state = sessionManager.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected status signedIn, but it is ${state.status}`);
  }
  return state.client;
}

/** Signs user in on device and waits for the first sync. */
export async function signInDevice(
  server: FakeServer,
  user: User,
  device = new FakeDevice(server),
) {
  const sessionManager = createSessionManager(device);
  await sessionManager.startSession(
    FAKE_SERVER_URL,
    server.sessions.createSession(user),
  );
  await advanceTime();
  return {
    server,
    user,
    device,
    sessionManager,
    client: getClient(sessionManager),
  };
}

/** Starts a synced SyncClient, with no user interface. */
export function startClient(options?: FixtureOptions) {
  const { server, user, device } = createFixture(options);
  return signInDevice(server, user, device);
}

/** Resumes the session that is stored on device, as a new process does. */
export async function restoreClient(device: FakeDevice) {
  const sessionManager = createSessionManager(device);
  await sessionManager.restoreSession();
  await advanceTime();
  return getClient(sessionManager);
}

/** Queues changes as one edit, and waits for the sync that follows. */
export async function saveChanges(
  client: SyncClient,
  ...changes: ChangeDraft[]
) {
  await client.saveEdits([{ changes }]);
  await advanceTime();
}

/** Returns the rows of table as screens see them, with the queue and its effects applied. */
export async function readRows<Table extends TableName>(
  client: SyncClient,
  table: Table,
) {
  await client.replica.load(table);
  return client.reader.listRows(table);
}

export function listWaitingChanges(client: SyncClient) {
  return listUnsentChanges(client.store.getState().queue);
}
