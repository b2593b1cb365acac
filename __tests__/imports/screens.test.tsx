import { act, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/fakes';
import {
  advanceTime,
  listWaitingChanges,
  readRows,
  type FixtureOptions,
} from '../support';
import { pressButton, pressControl } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import { buildItemFile, encodeText } from './helpers';

async function openImport(table: string, options?: FixtureOptions) {
  const app = await renderApp(options);
  await navigateTo('Import', { table });
  return app;
}

function pickFile(device: FakeDevice, text: string) {
  device.documentPickResult = {
    status: 'success',
    fileName: 'export.csv',
    bytes: encodeText(text),
  };
  return pressButton('Choose a CSV file');
}

async function previewFile(device: FakeDevice, text: string) {
  await pickFile(device, text);
  await pressButton('Preview rows');
}

test('an item and the receipt of its opening stock are queued offline as one group', async () => {
  const { device, client } = await openImport('items');
  await runAndFlush(() => device.setOnline(false));
  await previewFile(device, buildItemFile(1));
  await pressButton('Import 1 item');

  const [item] = await readRows(client, 'items');
  const group = { table: 'items', id: item.id };
  expect(listWaitingChanges(client)).toMatchObject([
    { group, table: 'items' },
    {
      group,
      table: 'stock_movements',
      row: { type: 'receive', qty: '4', item_id: item.id },
    },
  ]);
  expect(screen.getByText(/1 still to sync/)).toBeOnTheScreen();
});

test('a column with an unknown heading can be chosen', async () => {
  const { device, server } = await openImport('customers');
  await pickFile(device, 'Kunde;Phone\nAna Ruiz;555-0100');
  expect(screen.getByRole('button', { name: 'Preview rows' })).toBeDisabled();
  await pressButton(/^Name/);
  await pressControl('radio', /^Kunde/);
  await pressButton('Preview rows');
  await pressButton('Import 1 customer');

  expect(server.database.listRows('customers')).toMatchObject([
    { name: 'Ana Ruiz', type: 'customer' },
  ]);
});

test('rows with no type can be added as leads', async () => {
  const { device, server } = await openImport('customers');
  await pickFile(device, 'name,phone\nAna Ruiz,555-0100');
  await pressControl('radio', 'Lead');
  await pressButton('Preview rows');
  await pressButton('Import 1 customer');

  expect(server.database.listRows('customers')).toMatchObject([
    { type: 'lead' },
  ]);
});

test('an ambiguous number blocks the import until the user decides it', async () => {
  const { device, server } = await openImport('items');
  await previewFile(device, 'sku;name;cost\nA;Inverter;1,250');
  expect(
    screen.getByRole('button', { name: 'Choose thousands or decimals' }),
  ).toBeDisabled();
  await pressControl('radio', 'Thousands: 1250');
  await pressButton('Import 1 item');

  expect(server.database.listRows('items')).toMatchObject([
    { unit_cost: '1250.00' },
  ]);
});

test('an invalid row is listed with its row number and reason', async () => {
  const { device } = await openImport('items');
  await previewFile(device, `${buildItemFile(1)}\nB,Rail,2,-3`);
  await pressButton(/1 row can’t be imported/);

  expect(screen.getByText('Row 3 · Rail')).toBeOnTheScreen();
  expect(
    screen.getByText('qty: -3 is negative. Enter 0 or more.'),
  ).toBeOnTheScreen();
});

test('importing again after Stop adds only the remaining rows', async () => {
  const { device, server } = await openImport('items');
  await previewFile(device, buildItemFile(501));
  await pressButton('Import 501 items');
  await pressButton('Stop');
  await act(() => advanceTime(10));
  expect(screen.getByText('500 items imported')).toBeOnTheScreen();
  await pressButton('Done');

  await navigateTo('Import', { table: 'items' });
  await previewFile(device, buildItemFile(501));
  await pressButton('Import 1 item');

  expect(server.database.listRows('items')).toHaveLength(501);
  expect(server.database.listRows('stock_movements')).toHaveLength(501);
});

test('a storage failure is shown in the summary', async () => {
  const { device } = await openImport('items');
  await previewFile(device, buildItemFile(2));
  device.storage.remainingWriteCount = 0;
  await pressButton('Import 2 items');

  expect(screen.getByText('0 items imported')).toBeOnTheScreen();
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

test('a file over the size limit is refused at the pick', async () => {
  const { device } = await openImport('items');
  device.documentPickResult = { status: 'too_large' };
  await pressButton('Choose a CSV file');

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
});

test('sales cannot import items', async () => {
  await openImport('items', { role: 'sales' });

  expect(screen.getByText(/Your role doesn’t include this/)).toBeOnTheScreen();
});
