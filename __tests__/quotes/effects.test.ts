import { buildUpdate } from '../../src/services/sync';
import type { Quote } from '../../src/types';
import { readRows, saveChanges, startClient } from '../support';
import { buildQuote, customer, project } from './rows';

async function updateOffline(quote: Quote, values: Partial<Quote>) {
  const { client, device } = await startClient({
    role: 'admin',
    rows: { customers: [customer], projects: [project], quotes: [quote] },
  });
  device.setOnline(false);
  await saveChanges(client, buildUpdate('quotes', quote, values));
  return client;
}

test('an offline edit recalculates the total', async () => {
  const client = await updateOffline(buildQuote(), { tax_rate: '20' });

  expect(await readRows(client, 'quotes')).toMatchObject([
    { total: '1200.00' },
  ]);
});

test('returning to draft offline clears the decision', async () => {
  const quote = buildQuote({
    status: 'lost',
    lost_reason: 'No reply',
    decided_at: '2027-03-01T10:00:00.000000Z',
  });

  const client = await updateOffline(quote, { status: 'draft' });

  expect(await readRows(client, 'quotes')).toMatchObject([
    { lost_reason: null, decided_at: null },
  ]);
});

test.each([
  ['won', '11000.00'],
  ['sent', '10000.00'],
] as const)(
  'a variation that is %s offline leaves a contract of %s',
  async (status, expected) => {
    const client = await updateOffline(buildQuote({ project_id: project.id }), {
      status,
    });

    expect(await readRows(client, 'projects')).toMatchObject([
      { contract_value: expected },
    ]);
  },
);
