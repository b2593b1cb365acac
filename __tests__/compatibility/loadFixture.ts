import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakePhotoFiles } from '../../dev/fakes/FakePhotoFiles';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import { FakeDevice, FakeServer, readRows } from '../support';
import type { DeviceFixture } from './freezeDevice';

export const FIXTURE_DIRECTORY = join(__dirname, '../../testdata/devices');

function readFixture(fileName: string): DeviceFixture {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

/** Returns the fixture's device, offline, and its server. */
export function loadFixture(fileName: string) {
  const fixture = readFixture(fileName);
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
  device.setOnline(false);
  return { server, device };
}

/** Returns the rows of the fixture's server that client does not show. */
export async function listMissingRows(client: SyncClient, fileName: string) {
  const missingRows = [];
  for (const [table, rows] of Object.entries(
    readFixture(fileName).serverRows,
  )) {
    const ids = new Set((await readRows(client, table)).map(row => row.id));
    missingRows.push(...rows.filter(row => !ids.has(row.id)));
  }
  return missingRows;
}
