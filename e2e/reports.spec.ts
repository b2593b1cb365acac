import type { AppPage } from '../dev/browser/AppPage';
import type { ApiUser } from '../dev/demo/ApiUser';
import { expect, test } from './support/fixtures';

function addCustomer(user: ApiUser) {
  return user.insertRow('customers', {
    name: 'Nora Whitfield',
    phone: '303-555-0142',
  });
}

async function openReports(app: AppPage) {
  await app.openTab('More');
  await app.pressButton(/^Reports/);
}

async function readSharedLines(app: AppPage) {
  return (await app.readSharedFile('Share CSV')).toString('utf8').split('\r\n');
}

test('A report follows another user’s credit note live, and is exported offline', async ({
  company,
  openApp,
}) => {
  const invoiceId = await company.admin.insertRow('invoices', {
    customer_id: await addCustomer(company.admin),
    lines: [{ desc: 'Deposit', qty: '1', price: '6000' }],
    issue_date: '2025-07-05',
    status: 'issued',
  });
  const app = await openApp(await company.addUser('accountant', 'Lena Park'));
  await openReports(app);
  await app.pressButton(/^Profit and loss/);
  await app.getControl('checkbox', 'Custom').click();
  await app.pickDate('Last day', '2025-08-31');
  await expect(
    app.getText('Choose the first day or a later one'),
  ).toBeVisible();
  await app.pickDate('First day', '2025-07-01');
  await app.pressButton('Apply');
  await expect(app.getControl('heading', '$6,000.00')).toBeVisible();

  await company.admin.insertRow('credit_notes', {
    invoice_id: invoiceId,
    date: '2025-08-03',
    subtotal: '5000',
  });
  await expect(app.getControl('heading', '$1,000.00')).toBeVisible();

  await app.setOffline(true);
  const actual = (await readSharedLines(app)).slice(1, 4);
  const expected = [
    '2025-08,-5000.00,0.00,0.00,0.00,0.00,-5000.00,0.00,0.00',
    '2025-07,6000.00,0.00,0.00,0.00,0.00,6000.00,0.00,0.00',
    'Total,1000.00,0.00,0.00,0.00,0.00,1000.00,0.00,0.00',
  ];
  expect(actual).toEqual(expected);
});

test('A corrected receipt restates the project’s cost and the stock value, with no stock loss', async ({
  company: { admin },
  openApp,
}) => {
  const projectId = await admin.insertRow('projects', {
    customer_id: await addCustomer(admin),
    name: 'Whitfield residence',
    system_kwp: '7',
  });
  const itemId = await admin.insertRow('items', {
    sku: 'PM-440',
    name: 'Panel',
    category: 'panel',
    unit: 'pcs',
  });
  const receivePanels = (unitCost: string) =>
    admin.insertRow('stock_movements', {
      item_id: itemId,
      type: 'receive',
      qty: '100',
      unit_cost: unitCost,
    });
  await receivePanels('100');
  const receiptId = await receivePanels('1000');
  await admin.insertRow('stock_movements', {
    item_id: itemId,
    type: 'issue',
    qty: '16',
    project_id: projectId,
  });
  await admin.insertRow('receipt_corrections', {
    stock_movement_id: receiptId,
    qty: '100',
    unit_cost: '100',
  });
  const app = await openApp(admin);
  await openReports(app);

  await app.pressButton(/^Project status/);
  await expect(
    app.getControl('button', /^Whitfield residence.*Cost 1,600\.00/),
  ).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Inventory valuation/);
  await expect(app.getControl('heading', '$18,400.00')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Profit and loss/);
  await expect(app.getControl('group', 'Materials: $1,600.00')).toBeVisible();
  await expect(app.getControl('group', 'Stock losses: $0.00')).toBeVisible();
});
