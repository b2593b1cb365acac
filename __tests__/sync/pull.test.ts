import {
  advanceTime,
  buildRow,
  listWaitingChanges,
  readRows,
  saveChanges,
  startClient,
} from '../support';
import {
  buildCustomerInsert,
  customer,
  listCustomerNames,
  project,
  readStorageText,
  task,
} from './helpers';

test('the pages of one pull appear together', async () => {
  const { client, server } = await startClient();
  server.database.pageSize = 2;
  await client.replica.load('customers');
  const shownCounts = new Set();
  client.store.subscribe(() =>
    shownCounts.add(client.reader.listRows('customers').length),
  );

  server.database.putRows({ customers: Array(5).fill({}) });
  await advanceTime();

  expect([...shownCounts]).toEqual([0, 5]);
});

test("rows that leave a technician's scope leave their storage", async () => {
  const note = buildRow('task_notes', {
    task_id: task.id,
    project_id: project.id,
  });
  const rows = {
    customers: [customer],
    projects: [project],
    tasks: [task],
    task_notes: [note],
  };
  const { server, device } = await startClient({ role: 'technician', rows });
  const idPattern = new RegExp(
    [customer, project, task, note].map(row => row.id).join('|'),
  );
  expect(readStorageText(device)).toMatch(idPattern);

  Object.entries(rows).forEach(([table, [row]]) =>
    server.database.deleteRow(table, row.id),
  );
  await advanceTime();

  expect(readStorageText(device)).not.toMatch(idPattern);
});

test('an accountant who becomes a technician keeps no invoice or cost', async () => {
  const rows = {
    invoices: [{ number: 'INV-0042' }],
    items: [{ unit_cost: '987.65' }],
  };
  const { client, server, user, device } = await startClient({
    role: 'accountant',
    rows,
  });
  expect(await readRows(client, 'invoices')).toHaveLength(1);

  server.database.putRow('users', { id: user.id, role: 'technician' });
  await advanceTime();

  expect(readStorageText(device)).not.toMatch(/INV-0042|987\.65/);
  expect(await readRows(client, 'invoices')).toEqual([]);
  expect(await readRows(client, 'items')).toHaveLength(1);
});

test('staged pages whose removal failed do not keep a row on disk', async () => {
  const rows = { customers: [customer] };
  const { client, server, device } = await startClient({ rows });
  server.database.pageSize = 1;
  server.database.putRows({ items: [{}, {}] });
  await advanceTime();
  await client.replica.erase();
  jest
    .spyOn(client.replica, 'removeStagedPages')
    .mockRejectedValueOnce(new Error('The write failed'));
  expect(await client.requestSync()).toBe(false);

  server.database.deleteRow('customers', customer.id);
  await client.requestSync();

  expect(readStorageText(device)).not.toContain(customer.id);
});

test('a new scope keeps the queue', async () => {
  const { client, server, user } = await startClient({ role: 'sales' });
  server.delayMs = 1000;
  server.database.putRow('users', { id: user.id, role: 'admin' });
  await advanceTime();

  await saveChanges(client, buildCustomerInsert('A'));
  await advanceTime(1500);
  expect(client.store.getState().replica.checkpoint).toBeNull();
  expect(listWaitingChanges(client)).toHaveLength(1);

  await advanceTime(5000);
  expect(await listCustomerNames(client)).toEqual(['A']);
});

test("a captive portal's page leaves the replica as it was", async () => {
  const { client, server } = await startClient({
    rows: { customers: [customer] },
  });
  server.failure = 'captivePortal';

  expect(await client.requestSync()).toBe(false);

  expect(await listCustomerNames(client)).toEqual([customer.name]);
});

test('loading another table keeps the identity of a list of queued rows', async () => {
  const { client, device } = await startClient();
  device.setOnline(false);
  await saveChanges(client, buildCustomerInsert('A'));
  const expected = await readRows(client, 'customers');

  await client.replica.load('items');

  expect(await readRows(client, 'customers')).toBe(expected);
});
