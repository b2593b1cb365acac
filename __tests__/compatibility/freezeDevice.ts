import { writeFileSync } from 'node:fs';
import { saveChanges, startClient, type RowsByTable } from '../support';
import {
  buildCustomerInsert,
  buildPhoneUpdate,
  customer,
  project,
  savePhoto,
  task,
} from '../sync/helpers';

/** What a release left on a phone, and the rows that its server held. */
export interface DeviceFixture {
  storage: Record<string, string>;
  keychainSecret: string | null;
  pendingFileNames: string[];
  serverRows: RowsByTable;
}

const SERVER_TABLES = [
  'companies',
  'users',
  'customers',
  'projects',
  'tasks',
] as const;

/** Stores a device with a lost edit, a sync error, a pending change and a pending upload. It never overwrites path. */
export async function freezeDevice(path: string) {
  const { client, server, device } = await startClient({
    rows: { customers: [customer], projects: [project], tasks: [task] },
  });
  server.overrideResult = () => ({
    conflict: { winner: 'server', fields: ['phone'] },
  });
  await saveChanges(client, buildPhoneUpdate('303-555-0177'));
  server.rejectChanges('validation_failed', { field: 'name' });
  await saveChanges(client, buildCustomerInsert('Rejected customer'));
  device.setOnline(false);
  await saveChanges(client, buildCustomerInsert('Pending customer'));
  await savePhoto(client);

  const fixture: DeviceFixture = {
    storage: Object.fromEntries(device.storage.values),
    keychainSecret: device.secret,
    pendingFileNames: [...device.photoFiles.pendingFileNames],
    serverRows: Object.fromEntries(
      SERVER_TABLES.map(table => [table, server.database.listRows(table)]),
    ),
  };
  writeFileSync(path, `${JSON.stringify(fixture, null, 2)}\n`, { flag: 'wx' });
}
