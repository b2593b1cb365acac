import { buildInsert, buildUpdate } from '../../src/services/sync';
import { OPEN_ROW_DATE } from '../../src/services/sync/segments';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import {
  advanceTime,
  buildRow,
  readRows,
  restoreClient,
  saveChanges,
  startClient,
} from '../support';

const buildInvoice = (number: string, date: string, values = {}) =>
  buildRow('invoices', {
    number,
    created_at: `${date}T10:00:00.000000Z`,
    issue_date: date,
    status: 'paid',
    total: '100.00',
    paid: '100.00',
    ...values,
  });

const settled = buildInvoice('Settled', '2025-01-10');
const unpaid = buildInvoice('Unpaid', '2025-02-10', {
  status: 'issued',
  paid: '0.00',
});
const refundDue = buildInvoice('Refund due', '2025-03-10', {
  credited: '40.00',
});
const draft = buildInvoice('Draft', '2025-04-10', {
  status: 'draft',
  issue_date: null,
});
const recent = buildInvoice('Recent', '2025-05-10', {
  issue_date: '2027-03-01',
});
const rows = { invoices: [settled, unpaid, refundDue, draft, recent] };

async function listNumbersSince(client: SyncClient, activeSince: string) {
  await client.replica.load('invoices', { activeSince });
  return client.reader
    .listRows('invoices')
    .map(invoice => invoice.number)
    .sort();
}

test('loading the open invoices leaves the settled ones on disk', async () => {
  const { client } = await startClient({ rows });

  expect(await listNumbersSince(client, OPEN_ROW_DATE)).toEqual([
    'Draft',
    'Refund due',
    'Unpaid',
  ]);
});

test('loading since a date finds an invoice by its issue date, however old its draft', async () => {
  const { client } = await startClient({ rows });

  expect(await listNumbersSince(client, '2027-03-01')).toContain('Recent');
});

test('an earlier date extends what a later one loaded', async () => {
  const { client } = await startClient({ rows });
  await listNumbersSince(client, '2027-03-01');

  expect(await listNumbersSince(client, '2025-01-01')).toHaveLength(5);
});

test('an old invoice whose payment bounces is among the open ones after a restart', async () => {
  const { server, device } = await startClient({ rows });
  server.database.putRow('invoices', {
    id: settled.id,
    status: 'issued',
    refunded: '100.00',
  });
  await advanceTime();

  const client = await restoreClient(device.killProcess());

  expect(await listNumbersSince(client, OPEN_ROW_DATE)).toContain('Settled');
});

test('an invoice that is deleted while not in memory leaves the disk', async () => {
  const { server, client } = await startClient({ rows });

  server.database.deleteRow('invoices', draft.id);
  await advanceTime();

  expect(await readRows(client, 'invoices')).toHaveLength(4);
});

test('an invoice that one pull adds and then removes is not stored', async () => {
  const { client } = await startClient();
  const page = {
    cursor: '',
    has_more: false,
    scope_key: '',
    rows: {},
    removed: {},
  };
  const { checkpoint } = client.store.getState().replica;

  await client.replica.storePages(
    [
      { ...page, rows: { invoices: [draft] } },
      { ...page, removed: { invoices: [draft.id] } },
    ],
    checkpoint,
    {},
  );

  expect(await readRows(client, 'invoices')).toEqual([]);
});

test('a queued edit of a settled invoice is shown after a restart', async () => {
  const { client, device } = await startClient({ rows });
  device.setOnline(false);
  await saveChanges(
    client,
    buildUpdate('invoices', settled, { status: 'void' }),
  );

  const { reader } = await restoreClient(device.killProcess());

  expect(reader.getRow('invoices', settled.id)?.status).toBe('void');
});

test('queueing a movement loads none of the stored ones', async () => {
  const { client, device } = await startClient({
    rows: { stock_movements: [{}] },
  });
  device.setOnline(false);

  await saveChanges(
    client,
    buildInsert('stock_movements', {
      item_id: buildRow('items').id,
      type: 'receive',
      qty: '1',
    }),
  );

  expect(client.reader.listRows('stock_movements')).toHaveLength(1);
});

test('loading a table reports its progress up to 1', async () => {
  const { client } = await startClient({ rows });
  const fractions = [];

  await client.replica.load('customers', undefined, fraction =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual([0.5, 1]);
});
