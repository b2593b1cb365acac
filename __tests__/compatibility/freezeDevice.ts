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
  'invoices',
  'stock_movements',
  'check_ins',
] as const;

const OLD_TIME = '2025-06-01T10:00:00.000000Z';

/** An old and a current row of each table that is stored by month. */
const HISTORY: RowsByTable = {
  invoices: [
    {
      number: 'INV-0001',
      status: 'paid',
      created_at: OLD_TIME,
      issue_date: '2025-06-01',
    },
    {
      number: 'INV-0002',
      status: 'issued',
      total: '10.00',
      issue_date: '2027-03-01',
    },
  ],
  stock_movements: [
    { created_at: OLD_TIME, posted_on: '2025-06-01' },
    { posted_on: '2027-03-01' },
  ],
  check_ins: [{ created_at: OLD_TIME, at: OLD_TIME }, {}],
};

/** Stores a device with a lost edit, a sync error, a pending change and a pending upload. It never overwrites path. */
export async function freezeDevice(path: string) {
  const { client, server, device } = await startClient({
    rows: {
      customers: [customer],
      projects: [project],
      tasks: [task],
      ...HISTORY,
    },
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
