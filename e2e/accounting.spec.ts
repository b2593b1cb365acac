import { extractText } from 'unpdf';
import type { AppPage } from '../dev/browser/AppPage';
import type { ApiCompany } from '../dev/demo/ApiCompany';
import { expect, test } from './support/fixtures';

const CUSTOMER_NAME = 'Nora Whitfield';

function addCustomer(company: ApiCompany) {
  return company.admin.insertRow('customers', {
    name: CUSTOMER_NAME,
    phone: '303-555-0142',
  });
}

async function addIssuedInvoice(company: ApiCompany, subtotal: string) {
  return company.admin.insertRow('invoices', {
    customer_id: await addCustomer(company),
    lines: [{ desc: 'Deposit', qty: '1', price: subtotal }],
    status: 'issued',
  });
}

async function openAccounting(app: AppPage) {
  await app.openTab('More');
  await app.pressButton(/^Accounting/);
}

async function fillInvoiceForm(app: AppPage) {
  await app.pressButton('New invoice');
  await app.pickRecord('Customer', CUSTOMER_NAME);
  await app.pressButton('Add line');
  await app.fillField('Description', 'Site survey');
  await app.fillField('Quantity', '2');
  await app.fillField('Unit price', '500');
}

async function saveAndIssueInvoice(app: AppPage) {
  await app.pressButton('Save draft');
  await app.pressButton('Issue invoice');
  await app.pressButton('Issue');
}

async function recordPayment(app: AppPage, amount: string) {
  await app.pressButton('Record payment');
  await app.fillField('Amount', amount);
  await app.pressButton('Save payment');
}

async function readSharedPdf(app: AppPage) {
  const bytes = new Uint8Array(await app.readSharedFile('Share PDF'));
  return (await extractText(bytes, { mergePages: true })).text;
}

test('Acceptance check 5: Invoice totals', async ({ company, openApp }) => {
  await addCustomer(company);
  const app = await openApp(await company.addUser('accountant', 'Lena Fox'));
  await openAccounting(app);

  await fillInvoiceForm(app);
  await app.pressButton('Save draft');

  await expect(app.getControl('heading', 'Draft invoice')).toBeVisible();
  await expect(app.getControl('group', 'Subtotal: $1,000.00')).toBeVisible();
  await expect(app.getControl('group', 'Tax 10%: $100.00')).toBeVisible();
  await expect(app.getControl('group', 'Total: $1,100.00')).toBeVisible();
  await expect
    .poll(() => company.admin.listRows('invoices'))
    .toMatchObject([{ subtotal: '1000.00', tax: '100.00', total: '1100.00' }]);
});

test('Acceptance check 6: Payment status', async ({ company, openApp }) => {
  const invoiceId = await addIssuedInvoice(company, '1000');
  const app = await openApp(company.admin);
  await openAccounting(app);
  await app.pressButton(/INV-0001/);

  await recordPayment(app, '600');
  await expect(app.getText('Part paid')).toBeVisible();
  await recordPayment(app, '500');
  await expect(app.getText('Paid')).toBeVisible();

  await app.pressButton('Back');
  await app.openTab('Payments');
  await app.pressButton('Record payment');
  await app.pickRecord('Invoice', 'INV-0001');
  await app.fillField('Amount', '1');
  await app.pressButton('Save payment');
  await expect(
    app.getText('The payment is more than the balance'),
  ).toBeVisible();
  await expect
    .poll(() => company.admin.listRows('invoices'))
    .toMatchObject([{ status: 'paid', paid: '1100.00' }]);
  await expect(
    company.admin.insertRow('payments', { invoice_id: invoiceId, amount: '1' }),
  ).rejects.toThrow('payment_exceeds_balance');
});

test('Acceptance check 9: Billing address', async ({ company, openApp }) => {
  const address = '418 Juniper Lane, Boulder';
  const app = await openApp(company.admin);
  await app.openTab('Customers');
  await app.pressButton('Add customer');
  await app.fillField('Name', CUSTOMER_NAME);
  await app.fillField('Phone', '303-555-0142');
  await app.fillField('Site address', address);
  await app.getControl('switch', 'Same as site').check();
  await app.pressButton('Save');
  await expect
    .poll(() => company.admin.listRows('customers'))
    .toMatchObject([{ site_address: address, billing_address: address }]);

  await app.pressButton('Back');
  await openAccounting(app);
  await fillInvoiceForm(app);
  await saveAndIssueInvoice(app);

  await expect(app.getControl('heading', 'INV-0001')).toBeVisible();
  await expect(app.getText(address)).toBeVisible();
  expect(await readSharedPdf(app)).toContain(address);
});

test('a paid deposit is credited and refunded', async ({
  company,
  openApp,
}) => {
  const invoiceId = await addIssuedInvoice(company, '6000');
  await company.admin.insertRow('payments', {
    invoice_id: invoiceId,
    amount: '6600',
  });
  const app = await openApp(company.admin);
  await openAccounting(app);
  await app.pressButton(/INV-0001/);

  await app.pressButton('More actions');
  await app.pressButton('New credit note');
  await app.fillField('Amount before tax', '5000');
  await app.pressButton('Issue credit note');
  await app.pressButton('Issue');
  await app.pressButton('Record refund');
  await expect(app.getControl('textbox', 'Amount')).toHaveValue('5500.00');
  await app.pressButton('Save refund');

  await app.pressButton(/CN-0001/);
  expect(await readSharedPdf(app)).toContain('CN-0001');
  expect(await company.admin.listRows('invoices')).toMatchObject([
    { status: 'paid', credited: '5500.00', refunded: '5500.00' },
  ]);
  await app.pressButton('Back');
  await app.getControl('checkbox', 'This month').click();
  await expect(
    app.getControl('group', 'Revenue this month: $1,000.00'),
  ).toBeVisible();
});

test('an invoice issued and part paid offline gets its number on reconnect', async ({
  company,
  openApp,
}) => {
  await addCustomer(company);
  const app = await openApp(company.admin);
  await openAccounting(app);
  await app.setOffline(true);

  await fillInvoiceForm(app);
  await saveAndIssueInvoice(app);
  await recordPayment(app, '600');
  await expect(app.getControl('heading', 'Number pending')).toBeVisible();
  await expect(app.getText('Offline – 1 change waiting')).toBeVisible();

  await app.setOffline(false);
  await expect(app.getControl('heading', 'INV-0001')).toBeVisible();
  await expect(app.getText('$600.00 of $1,100.00 paid')).toBeVisible();
});
