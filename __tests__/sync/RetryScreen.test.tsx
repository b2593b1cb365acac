import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildInsert, buildUpdate } from '../../src/services/sync';
import { buildRow, saveChanges } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import {
  buildCustomerInsert,
  customer,
  listSyncErrors,
  project,
  task,
} from './helpers';
import { pressButton, fillField } from '../support/controls';

const inverter = buildRow('items', {
  name: '8 kW hybrid inverter',
  unit: 'pcs',
  on_hand: '2',
});
const rail = buildRow('items', { name: 'Rail', unit: 'm', on_hand: '0' });
const lines = [{ desc: 'Panels', qty: '1', price: '600' }];
const invoice = buildRow('invoices', {
  customer_id: customer.id,
  lines,
  tax_rate: '10',
  total: '660.00',
});
const quote = buildRow('quotes', {
  customer_id: customer.id,
  lines,
  tax_rate: '10',
  total: '660.00',
});
const rows = {
  customers: [customer],
  projects: [project],
  tasks: [task],
  items: [inverter, rail],
  invoices: [invoice],
  quotes: [quote],
};

const buildIssue = item =>
  buildInsert('stock_movements', {
    item_id: item.id,
    type: 'issue',
    qty: '5',
    project_id: project.id,
  });

async function renderRejection(rejection, ...changes) {
  const app = await renderApp({ rows });
  app.server.overrideResult = change => ({
    status: 'rejected',
    ...(typeof rejection === 'function' ? rejection(change) : rejection),
  });
  await runAndFlush(() => saveChanges(app.client, ...changes));
  app.server.acceptChanges();
  await navigateTo('Sync');
  return app;
}

async function openEditor(rejection, ...changes) {
  const app = await renderRejection(rejection, ...changes);
  await pressButton('Edit and retry');
  return app;
}

const listAppliedRows = server =>
  server.appliedChanges.map(change => change.row);

describe('an issue beyond the stock', () => {
  const NO_STOCK = { code: 'insufficient_stock', field: 'qty' };

  test('says how many are left', async () => {
    await renderRejection(NO_STOCK, buildIssue(inverter));

    expect(screen.getByText('Not enough stock')).toBeOnTheScreen();
    expect(
      screen.getByText('Issue 5 × 8 kW hybrid inverter'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Only 2 pcs left\./)).toBeOnTheScreen();
  });

  test('is retried with an edited quantity and its other values', async () => {
    const issue = buildIssue(inverter);
    const { server } = await openEditor(NO_STOCK, issue);

    await fillField('Quantity', '1,5');
    await pressButton('Retry');

    expect(listAppliedRows(server)).toEqual([{ ...issue.row, qty: '1.5' }]);
    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });

  test('is not retried with an invalid quantity', async () => {
    const { client } = await openEditor(NO_STOCK, buildIssue(inverter));

    await fillField('Quantity', 'two');
    await pressButton('Retry');

    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(listSyncErrors(client)).toHaveLength(1);
  });

  test('can be left out of the retry of its group', async () => {
    const { server } = await openEditor(
      NO_STOCK,
      buildIssue(inverter),
      buildIssue(rail),
    );

    await pressButton('Leave out Issue 5 × Rail');
    await pressButton('Retry');

    expect(listAppliedRows(server)).toMatchObject([{ item_id: inverter.id }]);
  });
});

describe('an array of lines', () => {
  const BAD_PRICE = { code: 'validation_failed', field: 'lines.1.price' };
  const twoLines = [...lines, { desc: 'Labour', qty: '8', price: '95' }];
  const buildLinesUpdate = () =>
    buildUpdate('invoices', invoice, { lines: twoLines });

  test('marks the refused field in its line', async () => {
    await openEditor(BAD_PRICE, buildLinesUpdate());

    expect(
      within(screen.getByLabelText('Line 1')).queryByText('Check this value'),
    ).not.toBeOnTheScreen();
    expect(
      within(screen.getByLabelText('Line 2')).getByText('Check this value'),
    ).toBeOnTheScreen();
  });

  test('is retried with a line removed and another edited', async () => {
    const { server } = await openEditor(BAD_PRICE, buildLinesUpdate());

    await pressButton('Remove Line 1');
    await fillField('Price', '90');
    await pressButton('Retry');

    expect(listAppliedRows(server)).toEqual([
      { id: invoice.id, lines: [{ desc: 'Labour', qty: '8', price: '90' }] },
    ]);
  });
});

describe('a changed total', () => {
  const TOTAL_CHANGED = { code: 'total_changed' };
  const OPTIONS = { preconditions: ['total'] };
  const buildInvoiceIssue = () =>
    buildUpdate(
      'invoices',
      { ...invoice, total: '5500.00' },
      { status: 'issued' },
      OPTIONS,
    );

  test('is shown, and then becomes the precondition', async () => {
    const { server } = await openEditor(TOTAL_CHANGED, buildInvoiceIssue());
    expect(
      screen.getByText(/^The total is now \$660\.00, not \$5,500\.00\./),
    ).toBeOnTheScreen();

    await pressButton('Retry');

    expect(server.appliedChanges[0].base_values).toEqual({
      status: 'draft',
      total: '660.00',
    });
  });

  test('is not adopted by a retry without the editor', async () => {
    const { client, server } = await renderRejection(
      TOTAL_CHANGED,
      buildInvoiceIssue(),
    );

    await runAndFlush(() => client.retrySyncErrors([invoice.id]));

    expect(server.appliedChanges[0].base_values?.total).toBe('5500.00');
  });

  test("needs the customer's signature again", async () => {
    const values = {
      status: 'won',
      signer_name: 'Nora Whitfield',
      signature: 'M1 1L9 9',
    };
    const { server } = await openEditor(
      TOTAL_CHANGED,
      buildUpdate('quotes', { ...quote, total: '5500.00' }, values, OPTIONS),
    );

    await pressButton('Retry');

    expect(screen.getByText('Required')).toBeOnTheScreen();
    expect(server.appliedChanges).toEqual([]);
  });
});

test('changes that failed with their parent are retried with it', async () => {
  const projectInsert = buildInsert('projects', {
    customer_id: customer.id,
    name: 'Barn',
    system_kwp: '7',
  });
  const taskInsert = buildInsert('tasks', {
    project_id: projectInsert.row.id,
    title: 'Survey',
    stage: 'survey',
  });
  const { server } = await openEditor(
    ({ table }) => ({
      code: table === 'tasks' ? 'not_found' : 'internal_error',
    }),
    projectInsert,
    taskInsert,
  );
  expect(
    screen.getByText('1 related change is sent with it.'),
  ).toBeOnTheScreen();

  await pressButton('Retry');

  expect(listAppliedRows(server)).toEqual([projectInsert.row, taskInsert.row]);
});

test('a device time that the user corrects is sent as typed', async () => {
  const values = {
    task_id: task.id,
    started_at: '2027-03-10T08:00:00.000000Z',
  };
  const insert = buildInsert('time_entries', values, {
    deviceTimeFields: ['started_at'],
  });
  const { server } = await openEditor(
    { code: 'time_overlap', field: 'started_at' },
    insert,
  );

  await pressButton(/^Start, time/);
  await runAndFlush(() =>
    fireEvent(
      screen.getByTestId('date-picker'),
      'confirm',
      new Date(2027, 2, 10, 9, 30),
    ),
  );
  await pressButton('Retry');

  expect(server.appliedChanges).toMatchObject([
    {
      row: { started_at: '2027-03-10T09:30:00.000000Z' },
      device_time_fields: [],
    },
  ]);
});

test('a retry that cannot be stored keeps the form and what was typed', async () => {
  const { device } = await openEditor(
    { code: 'internal_error' },
    buildCustomerInsert('Ada'),
  );
  await fillField('Name', 'Ada Okafor');
  device.storage.remainingWriteCount = 0;

  await pressButton('Retry');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ada Okafor')).toBeOnTheScreen();
});

test('a code that only a newer server knows gets a general message', async () => {
  await renderRejection({ code: 'future_rule' }, buildCustomerInsert('Ada'));

  expect(
    screen.getByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
});
