import { buildDelete, buildInsert, buildUpdate } from '../../src/services/sync';
import { buildRow, readRows, saveChanges, startClient } from '../support';

const lead = buildRow('customers', { type: 'lead' });
const quote = buildRow('quotes', { customer_id: lead.id, status: 'sent' });
const project = buildRow('projects', { customer_id: lead.id });
const ticket = buildRow('tickets', { customer_id: lead.id });

async function startOfflineClient() {
  const { client, device } = await startClient({
    rows: {
      customers: [lead],
      quotes: [quote],
      projects: [project],
      tickets: [ticket],
    },
  });
  device.setOnline(false);
  return client;
}

test.each([
  ['won', 'customer'],
  ['lost', 'lead'],
] as const)(
  'a quote that is %s offline leaves a %s',
  async (status, expected) => {
    const client = await startOfflineClient();

    await saveChanges(client, buildUpdate('quotes', quote, { status }));

    expect(await readRows(client, 'customers')).toMatchObject([
      { type: expected },
    ]);
  },
);

test('a project that is added offline promotes its lead', async () => {
  const client = await startOfflineClient();

  await saveChanges(
    client,
    buildInsert('projects', { customer_id: lead.id, system_kwp: '7' }),
  );

  expect(await readRows(client, 'customers')).toMatchObject([
    { type: 'customer' },
  ]);
});

test('a site visit that is booked offline links its ticket to the project', async () => {
  const client = await startOfflineClient();

  await saveChanges(
    client,
    buildInsert('tasks', {
      project_id: project.id,
      ticket_id: ticket.id,
      stage: 'inspection',
    }),
  );

  expect(await readRows(client, 'tickets')).toMatchObject([
    { project_id: project.id },
  ]);
});

test.each(['tickets', 'quotes'] as const)(
  'deleting a customer offline removes their %s',
  async table => {
    const client = await startOfflineClient();

    await saveChanges(client, buildDelete('customers', lead));

    expect(await readRows(client, table)).toEqual([]);
  },
);
