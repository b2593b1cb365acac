import { screen } from '@testing-library/react-native';
import { REPORT_DEFINITIONS } from '../../src/features/reports/definitions';
import { buildInsert } from '../../src/services/sync';
import { buildRow } from '../support';
import { pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import { buildInvoice, readCsvLines } from './support';

const customer = buildRow('customers', { name: 'Nora Whitfield' });
const ROWS = {
  customers: [customer],
  invoices: [
    buildInvoice({
      customer_id: customer.id,
      number: 'INV-0001',
      issue_date: '2027-02-10',
      subtotal: '700.00',
    }),
    buildInvoice({
      customer_id: customer.id,
      number: 'INV-0002',
      subtotal: '1000.00',
    }),
  ],
};

async function openProfitAndLoss() {
  const app = await renderApp({ rows: ROWS });
  await navigateTo('Report', { reportId: 'profitAndLoss' });
  await runAndFlush();
  return app;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

test.each(Object.keys(REPORT_DEFINITIONS))(
  '%s opens in a company with no data',
  async reportId => {
    await renderApp();
    await navigateTo('Report', { reportId });
    await runAndFlush();

    expect(screen.getByText('Nothing to chart')).toBeOnTheScreen();
  },
);

test('a report shows how much of its rows has loaded', async () => {
  const { device } = await renderApp({ rows: ROWS });
  const getMany = device.storage.getMany.bind(device.storage);
  // Expenses are the last of the report's three tables that are not in memory.
  device.storage.getMany = keys =>
    keys[0].includes('/expenses/') ? new Promise(() => {}) : getMany(keys);

  await navigateTo('Report', { reportId: 'profitAndLoss' });
  await runAndFlush();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 53 });
});

test('a preset changes the range of the headline', async () => {
  await openProfitAndLoss();
  expect(getHeading('$1,700.00')).toBeOnTheScreen();

  await pressControl('checkbox', 'This month');

  expect(getHeading('$1,000.00')).toBeOnTheScreen();
});

test('the chart is described to screen readers', async () => {
  await openProfitAndLoss();
  await pressControl('checkbox', 'Custom');
  await pressControl('checkbox', 'Last month');

  const expected = 'Bar chart. February 2027: Revenue $700.00, Costs $0.00';
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('a report includes a change that is queued offline', async () => {
  const { client, device } = await openProfitAndLoss();
  const change = buildInsert('expenses', {
    category: 'Fuel',
    amount: '42.00',
    date: '2027-03-09',
  });

  await runAndFlush(() => device.setOnline(false));
  await runAndFlush(() => client.saveEdits([{ changes: [change] }]));

  expect(getHeading('$1,658.00')).toBeOnTheScreen();
});

test('a month opens its records, and a record opens its screen', async () => {
  await openProfitAndLoss();

  await pressButton(/^Feb 2027/);
  await pressButton(/^INV-0001 · Nora Whitfield/);

  expect(getHeading('INV-0001')).toBeOnTheScreen();
});

test('an export shares the records of the chosen range', async () => {
  const { device } = await renderApp({ role: 'accountant', rows: ROWS });
  await navigateTo('Export', { table: 'invoices' });

  await pressControl('checkbox', 'This month');
  await pressButton('Share CSV');

  const [{ fileName, bytes }] = device.sharedFiles;
  const actual = {
    fileName,
    firstCells: readCsvLines(bytes).map(line => line.split(',')[0]),
  };
  const expected = {
    fileName: 'Invoices 2027-03-01_2027-03-31.csv',
    firstCells: ['Number', 'INV-0002'],
  };
  expect(actual).toEqual(expected);
});

test('a file that cannot be shared shows an error', async () => {
  const { device } = await openProfitAndLoss();
  jest.spyOn(device.share, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share CSV');

  expect(screen.getByText(/^Couldn’t share the file/)).toBeOnTheScreen();
});

test("a report outside the user's role says Not allowed", async () => {
  await renderApp({ role: 'sales', rows: ROWS });

  await navigateTo('Report', { reportId: 'profitAndLoss' });

  expect(getHeading('Not allowed')).toBeOnTheScreen();
});

test("Reports is absent from a technician's More tab", async () => {
  await renderApp({ role: 'technician' });

  await navigateTo('More');

  expect(screen.getByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Reports')).toBeNull();
});
