import { screen } from '@testing-library/react-native';
import type { Quote, Role } from '../../src/types';
import { buildRow } from '../support';
import { fillField, pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import { buildQuote, customer } from './rows';

const panel = buildRow('items', {
  name: '440 W mono panel',
  sku: 'P440',
  category: 'panel',
  sale_price: '400',
});

async function openNewQuote(quotes: Quote[] = []) {
  const app = await renderApp({
    role: 'sales',
    rows: { customers: [customer], items: [panel], quotes },
  });
  await navigateTo('QuoteForm', { customerId: customer.id });
  await pressButton('Pick item');
  await pressControl('radio', /440 W mono panel/);
  return app;
}

async function openQuote(role: Role, quote: Quote) {
  const app = await renderApp({
    role,
    rows: { customers: [customer], quotes: [quote] },
  });
  await navigateTo('QuoteDetail', { quoteId: quote.id });
  return app;
}

test("a new quote starts from the last one's assumptions", async () => {
  const expected = { specific_yield: '1450', price_per_kwh: '0.16' };
  const { server } = await openNewQuote([buildQuote(expected)]);

  await pressButton('Save');

  expect(server.appliedChanges).toMatchObject([{ row: expected }]);
});

test('the panel count follows the panel lines', async () => {
  await openNewQuote();

  await fillField('Quantity', '16');

  expect(screen.getByLabelText('Panel count')).toHaveDisplayValue('16');
});

test('a typed panel count is kept when the lines change', async () => {
  await openNewQuote();
  await fillField('Panel count', '20');

  await fillField('Quantity', '16');

  expect(screen.getByLabelText('Panel count')).toHaveDisplayValue('20');
});

test('a deposit above the subtotal is not saved', async () => {
  const { server } = await openNewQuote();
  await pressButton('Edit Deposit');
  await pressControl('radio', 'Fixed amount');
  await fillField('Amount before tax', '500');
  await pressButton('Done');

  await pressButton('Save');

  expect(
    screen.getByText('The payment schedule is more than the quote'),
  ).toBeOnTheScreen();
  expect(server.appliedChanges).toEqual([]);
});

test('saving an unedited quote queues no change', async () => {
  const { server } = await openQuote(
    'sales',
    buildQuote({
      lines: [{ desc: 'Panel', qty: '2', price: '500', item_id: null }],
    }),
  );
  await pressButton('More actions');
  await pressButton('Edit');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Send quote' })).toBeOnTheScreen();
  expect(server.appliedChanges).toEqual([]);
});

test('a lost quote stores its reason', async () => {
  const { server } = await openQuote('sales', buildQuote({ status: 'sent' }));
  await pressButton('More actions');
  await pressButton('Mark as lost');
  await pressControl('checkbox', 'Too expensive');

  await pressButton('Mark as lost');

  expect(server.database.listRows('quotes')).toMatchObject([
    { status: 'lost', lost_reason: 'Too expensive' },
  ]);
});

test('winning a quote sends the total that the user saw', async () => {
  const { server } = await openQuote('sales', buildQuote({ status: 'sent' }));
  await pressButton('More actions');
  await pressButton('Mark as won');

  await pressButton('Mark as won');

  expect(server.appliedChanges).toMatchObject([
    { base_values: { total: '1100.00' } },
  ]);
});

test('a blank signature is not accepted', async () => {
  await openQuote('sales', buildQuote());
  await pressButton('Sign now');

  await pressButton('Accept and sign');

  expect(screen.getByText('Required')).toBeOnTheScreen();
});

test('sending offline leaves the quote a draft', async () => {
  const { device } = await openQuote('sales', buildQuote());
  await runAndFlush(() => device.setOnline(false));

  await pressButton('Send quote');

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test.each([
  ['project_manager', 1],
  ['sales', 0],
] as const)(
  'a won quote offers the role %s %i Create project buttons',
  async (role, expected) => {
    await openQuote(role, buildQuote({ status: 'won' }));

    expect(
      screen.queryAllByRole('button', { name: 'Create project' }),
    ).toHaveLength(expected);
  },
);

test('a duplicate drops the reference to a deleted item', async () => {
  const line = { desc: 'Panel', qty: '2', price: '500' };
  const { server } = await openQuote(
    'sales',
    buildQuote({ lines: [{ ...line, item_id: panel.id }] }),
  );
  await pressButton('More actions');
  await pressButton('Duplicate');

  await pressButton('Save');

  expect(server.appliedChanges).toMatchObject([
    { op: 'insert', row: { lines: [{ ...line, item_id: null }] } },
  ]);
});
