import { fireEvent, screen } from '@testing-library/react-native';
import type { Invoice } from '../../src/types';
import { buildRow, type FixtureOptions } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import {
  buildCreditNote,
  buildDraft,
  buildInvoice,
  customer,
} from './factories';

function pressButton(name: string | RegExp) {
  return runAndFlush(() => {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  });
}

function fillField(label: string, text: string) {
  return runAndFlush(() =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text),
  );
}

async function openInvoice(invoice: Invoice, options: FixtureOptions = {}) {
  const app = await renderApp({
    role: 'accountant',
    ...options,
    rows: { customers: [customer], invoices: [invoice], ...options.rows },
  });
  await navigateTo('InvoiceDetail', { invoiceId: invoice.id });
  return app;
}

test.each([
  ['receivable', 'Receivables due: $3,270.00'],
  ['overdue', 'Overdue balance: $770.00'],
  ['thisMonth', 'Revenue this month: $1,700.00'],
])('the %s filter totals its invoices', async (invoiceFilter, expected) => {
  const overdueInvoice = buildInvoice('1000', {
    issue_date: '2027-02-01',
    due_date: '2027-02-15',
    credited: '330.00',
  });
  const invoices = [
    overdueInvoice,
    buildInvoice('2000'),
    buildInvoice('300', { opening_number: 'OLD-1', tax_rate: '0' }),
    buildDraft('50'),
  ];
  await renderApp({
    rows: {
      customers: [customer],
      invoices,
      credit_notes: [buildCreditNote(overdueInvoice, '300')],
    },
  });

  await navigateTo('Accounting', { invoiceFilter });

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test.each(['project_manager', 'sales'] as const)(
  '%s can only share an invoice',
  async role => {
    await openInvoice(buildInvoice('1000'), { role });
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Record payment|More actions/ }),
    ).toBeNull();
  },
);

test('issuing sends the total that the user saw', async () => {
  const { server } = await openInvoice(buildDraft('1000'));
  await pressButton('Issue invoice');
  await pressButton('Issue');
  expect(server.appliedChanges).toMatchObject([
    { row: { status: 'issued' }, base_values: { total: '1100.00' } },
  ]);
});

test('an invoice of a locked month is not voided', async () => {
  await openInvoice(buildInvoice('1000'), {
    company: { books_locked_through: '2027-03-01' },
  });
  await pressButton('More actions');
  await pressButton('Void invoice');
  expect(
    screen.getByText('The books are locked for that date'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
});

test('a percentage discount becomes a negative line', async () => {
  const { server } = await openInvoice(buildDraft('1000'));
  await pressButton('Edit');
  await pressButton('Add discount');
  await fillField('Discount', '7.5');
  await pressButton('Apply discount');
  await pressButton('Save draft');
  expect(server.database.listRows('invoices')[0].lines[1]).toMatchObject({
    desc: 'Discount 7.5%',
    qty: '1',
    price: '-75.00',
  });
});

test('a draft with a negative total is not saved', async () => {
  const { server } = await openInvoice(buildDraft('1000'));
  await pressButton('Edit');
  await pressButton(/Deposit/);
  await fillField('Unit price', '-5');
  await pressButton('Save draft');
  expect(screen.getByText('The total can’t be negative')).toBeOnTheScreen();
  expect(server.appliedChanges).toEqual([]);
});

test('removing a line keeps the lines after it', async () => {
  const lines = ['Panels', 'Inverter', 'Labour'].map(desc => ({
    desc,
    qty: '1',
    price: '100',
    item_id: null,
  }));
  const { server } = await openInvoice(buildDraft('300', { lines }));
  await pressButton('Edit');
  await pressButton(/Panels/);
  await pressButton('Remove line 1');
  await pressButton('Save draft');
  expect(server.database.listRows('invoices')[0].lines).toEqual(lines.slice(1));
});

test('a bounced payment is reversed by a refund that names it', async () => {
  const invoice = buildInvoice('1000', { paid: '600.00', status: 'part_paid' });
  const payment = buildRow('payments', {
    invoice_id: invoice.id,
    amount: '600.00',
  });
  const { server } = await openInvoice(invoice, {
    rows: { payments: [payment] },
  });
  await pressButton(/Bank/);
  await pressButton('Mark as bounced');
  await pressButton('Reverse payment');
  expect(server.database.listRows('refunds')).toMatchObject([
    { payment_id: payment.id, amount: '600.00' },
  ]);
});

test('an accountant who locks last month sends only the lock date', async () => {
  const { server } = await renderApp({ role: 'accountant' });
  await navigateTo('Books');
  await pressButton('End of February 2027');
  await pressButton('Save');
  expect(server.appliedChanges.map(change => change.row)).toEqual([
    { id: server.company.id, books_locked_through: '2027-02-28' },
  ]);
});

test('an expense is saved with a suggested category', async () => {
  const { server } = await renderApp({ role: 'accountant' });
  await navigateTo('ExpenseForm');
  await runAndFlush(() => fireEvent.press(screen.getByLabelText('Permits')));
  await fillField('Amount before tax', '420,50');
  await pressButton('Save');
  expect(server.database.listRows('expenses')).toMatchObject([
    { category: 'Permits', amount: '420.5', date: '2027-03-10' },
  ]);
});

test('sales see the billing of a project, but neither costs nor margin', async () => {
  const project = buildRow('projects', {
    customer_id: customer.id,
    contract_value: '9000.00',
  });
  await renderApp({
    role: 'sales',
    rows: { customers: [customer], projects: [project] },
  });
  await navigateTo('ProjectDetail', { projectId: project.id, tab: 'costs' });
  expect(screen.getByLabelText('Not yet billed: $9,000.00')).toBeOnTheScreen();
  expect(screen.queryByText(/Total cost|Margin|Expenses/)).toBeNull();
});

test('a refund of an invoice that is not overpaid suggests no amount', async () => {
  const invoice = buildRow('invoices', { status: 'issued', total: '1100.00' });
  await renderApp({ rows: { invoices: [invoice] } });

  await navigateTo('RefundForm', { invoiceId: invoice.id });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});
