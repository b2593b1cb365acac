import { fireEvent, screen } from '@testing-library/react-native';
import type { Quote, Role } from '../../src/types';
import { buildRow } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import { buildQuote, customer } from './rows';

const panel = buildRow('items', {
  name: '440 W mono panel',
  sku: 'P440',
  category: 'panel',
  sale_price: '400',
});

const pressControl = (name: string | RegExp, role = 'button') =>
  runAndFlush(() =>
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!),
  );

const fillField = (label: string, text: string) =>
  runAndFlush(() =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text),
  );

async function openNewQuote(quotes: Quote[] = []) {
  const app = await renderApp({
    role: 'sales',
    rows: { customers: [customer], items: [panel], quotes },
  });
  await navigateTo('QuoteForm', { customerId: customer.id });
  await pressControl('Pick item');
  await pressControl(/440 W mono panel/, 'radio');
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

  await pressControl('Save');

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
  await pressControl('Edit Deposit');
  await pressControl('Fixed amount', 'radio');
  await fillField('Fixed amount', '500');
  await pressControl('Done');

  await pressControl('Save');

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
  await pressControl('More actions');
  await pressControl('Edit');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Send quote' })).toBeOnTheScreen();
  expect(server.appliedChanges).toEqual([]);
});

test('a lost quote stores its reason', async () => {
  const { server } = await openQuote('sales', buildQuote({ status: 'sent' }));
  await pressControl('More actions');
  await pressControl('Mark as lost');
  await pressControl('Too expensive', 'checkbox');

  await pressControl('Mark as lost');

  expect(server.database.listRows('quotes')).toMatchObject([
    { status: 'lost', lost_reason: 'Too expensive' },
  ]);
});

test('winning a quote sends the total that the user saw', async () => {
  const { server } = await openQuote('sales', buildQuote({ status: 'sent' }));
  await pressControl('More actions');
  await pressControl('Mark as won');

  await pressControl('Mark as won');

  expect(server.appliedChanges).toMatchObject([
    { base_values: { total: '1100.00' } },
  ]);
});

test('a blank signature is not accepted', async () => {
  await openQuote('sales', buildQuote());
  await pressControl('Sign now');

  await pressControl('Accept and sign');

  expect(screen.getByText('Required')).toBeOnTheScreen();
});

test('sending offline leaves the quote a draft', async () => {
  const { device } = await openQuote('sales', buildQuote());
  await runAndFlush(() => device.setOnline(false));

  await pressControl('Send quote');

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
