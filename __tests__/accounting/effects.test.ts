import {
  buildDelete,
  buildInsert,
  buildUpdate,
  type ChangeDraft,
} from '../../src/services/sync';
import {
  buildRow,
  readRows,
  saveChanges,
  startClient,
  type RowsByTable,
} from '../support';
import { buildDraft, buildInvoice, customer } from './factories';

async function readInvoiceAfterOfflineChange(
  rows: RowsByTable,
  change: ChangeDraft,
) {
  const { client, device } = await startClient({
    role: 'accountant',
    rows: { customers: [customer], ...rows },
  });
  device.setOnline(false);
  await saveChanges(client, change);
  return (await readRows(client, 'invoices'))[0];
}

test('editing a draft recomputes its totals', async () => {
  const draft = buildDraft('1000');
  const actual = await readInvoiceAfterOfflineChange(
    { invoices: [draft] },
    buildUpdate('invoices', draft, { tax_rate: '0' }),
  );
  expect(actual).toMatchObject({ tax: '0.00', total: '1000.00' });
});

test('issuing sets the dates and the recipient, but no number', async () => {
  const draft = buildDraft('1000');
  const actual = await readInvoiceAfterOfflineChange(
    { invoices: [draft] },
    buildUpdate('invoices', draft, { status: 'issued' }),
  );
  expect(actual).toMatchObject({
    number: null,
    issue_date: '2027-03-10',
    due_date: '2027-03-24',
    bill_to_name: customer.name,
    billing_address: customer.billing_address,
  });
});

test('a payment changes the paid amount and the status', async () => {
  const invoice = buildInvoice('1000');
  const actual = await readInvoiceAfterOfflineChange(
    { invoices: [invoice] },
    buildInsert('payments', { invoice_id: invoice.id, amount: '600' }),
  );
  expect(actual).toMatchObject({ paid: '600.00', status: 'part_paid' });
});

test('deleting the only payment reopens the invoice', async () => {
  const invoice = buildInvoice('1000', { paid: '1100.00', status: 'paid' });
  const payment = buildRow('payments', {
    invoice_id: invoice.id,
    amount: '1100.00',
  });
  const actual = await readInvoiceAfterOfflineChange(
    { invoices: [invoice], payments: [payment] },
    buildDelete('payments', payment),
  );
  expect(actual).toMatchObject({ paid: '0.00', status: 'issued' });
});

test('a payment has no effect on an invoice that was voided meanwhile', async () => {
  const invoice = buildInvoice('1000', { status: 'void' });
  const actual = await readInvoiceAfterOfflineChange(
    { invoices: [invoice] },
    buildInsert('payments', { invoice_id: invoice.id, amount: '600' }),
  );
  expect(actual).toMatchObject({ paid: '0.00', status: 'void' });
});
