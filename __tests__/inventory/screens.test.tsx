import { screen } from '@testing-library/react-native';
import { buildNaturalId } from '../../src/services/sync';
import type { Role } from '../../src/types';
import { buildRow } from '../support';
import { fillField, pressButton } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

const panel = buildRow('items', {
  name: 'Mono panel',
  sku: 'PNL-440',
  on_hand: '10',
  reorder_level: '12',
  unit_cost: '100',
});
const rail = buildRow('items', {
  name: 'Rail',
  on_hand: '50',
  reorder_level: '10',
});
const order = buildRow('purchase_orders', {
  status: 'sent',
  lines: [{ item_id: rail.id, qty: '10', unit_cost: '9', received_qty: '0' }],
});
const receipt = buildRow('stock_movements', {
  item_id: panel.id,
  type: 'receive',
  qty: '10',
  unit_cost: '1000',
  sequence_number: 1,
});
const project = buildRow('projects');
const task = buildRow('tasks', { project_id: project.id });
const material = buildRow('project_materials', {
  id: buildNaturalId(project.id, panel.id),
  project_id: project.id,
  item_id: panel.id,
  allocated_qty: '16',
});

function renderAs(role: Role) {
  return renderApp({
    role,
    rows: {
      items: [panel, rail],
      purchase_orders: [order],
      stock_movements: [receipt],
      projects: [project],
      tasks: [task],
      project_materials: [material],
    },
  });
}

test('the low-stock filter lists only low items', async () => {
  await renderAs('store');

  await navigateTo('Inventory', { filter: 'low' });

  expect(screen.getByText('Mono panel')).toBeOnTheScreen();
  expect(screen.queryByText('Rail')).toBeNull();
});

test('a duplicate SKU is shown with the form kept', async () => {
  await renderAs('store');
  await navigateTo('ItemForm', { sku: 'pnl-440' });
  await fillField('Name', 'Spare panel');

  await pressButton('Save');

  expect(screen.getByText('Another item has this SKU')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Spare panel')).toBeOnTheScreen();
});

test('opening stock is saved as a receipt', async () => {
  const { server } = await renderAs('store');
  await navigateTo('ItemForm', { sku: 'CBL-6' });
  await fillField('Name', 'Cable');
  await fillField('Unit cost', '1,25');
  await fillField('Opening stock', '500');

  await pressButton('Save');

  expect(server.appliedChanges).toMatchObject([
    { table: 'items', row: { sku: 'CBL-6', unit_cost: '1.25' } },
    { table: 'stock_movements', row: { type: 'receive', qty: '500' } },
  ]);
});

test('a zero quantity is shown with the form kept', async () => {
  await renderAs('store');
  await navigateTo('StockMovementForm', { itemId: panel.id });
  await fillField('Quantity', '0');
  await fillField('Note', 'Pallet 3');

  await pressButton('Receive into stock');

  expect(screen.getByText('Enter a number greater than 0')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Pallet 3')).toBeOnTheScreen();
});

test('an over-receipt is shown with the form kept', async () => {
  await renderAs('store');
  await navigateTo('OrderReceiptForm', { purchaseOrderId: order.id });
  await fillField('Rail', '11');

  await pressButton('Receive into stock');

  expect(
    screen.getByText('That’s more than is still on order'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('11')).toBeOnTheScreen();
});

test('reordering an item without a supplier asks for one', async () => {
  const { server } = await renderAs('store');
  await navigateTo('ReorderList');

  await pressButton('Create purchase order');

  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(server.appliedChanges).toEqual([]);
});

test('a supplier typed in the reorder list is saved on the ordered item', async () => {
  const { server } = await renderAs('store');
  await navigateTo('ReorderList');
  await fillField('Supplier for the items that have none', 'Peak Electrical');

  await pressButton('Create purchase order');

  expect(server.appliedChanges).toMatchObject([
    { table: 'purchase_orders' },
    { table: 'items', row: { id: panel.id, supplier: 'Peak Electrical' } },
  ]);
});

test('deleting an item with movements offers Archive', async () => {
  const { server } = await renderAs('store');
  await navigateTo('ItemDetail', { itemId: panel.id });
  await pressButton('More actions');

  await pressButton('Delete');
  await pressButton('Archive');

  expect(server.appliedChanges).toMatchObject([
    { op: 'update', row: { archived_at: expect.any(String) } },
  ]);
});

test('the store issues the available part of a kit in one action', async () => {
  const { server } = await renderAs('store');
  await navigateTo('ProjectDetail', {
    projectId: project.id,
    tab: 'materials',
  });

  await pressButton('Issue kit');
  await pressButton('Issue kit');

  expect(server.appliedChanges).toMatchObject([
    { row: { type: 'issue', item_id: panel.id, qty: '10' } },
  ]);
});

test('usages on one task wait as one change', async () => {
  const { device } = await renderAs('technician');
  await runAndFlush(() => device.setOnline(false));

  for (const qty of ['4', '5']) {
    await navigateTo('MaterialUsageForm', { taskId: task.id });
    await fillField('Mono panel', qty);
    await pressButton('Save');
  }

  expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
});

test('a usage beyond the stock is shown at its item', async () => {
  await renderAs('technician');
  await navigateTo('MaterialUsageForm', { taskId: task.id });
  await fillField('Mono panel', '11');

  await pressButton('Save');

  expect(screen.getByText('Not enough stock')).toBeOnTheScreen();
});

test('a technician fills in what was issued and is not used yet', async () => {
  const { server } = await renderAs('technician');
  await runAndFlush(() =>
    server.database.putRow('project_materials', {
      ...material,
      issued_qty: '16',
      used_qty: '4',
    }),
  );
  await navigateTo('MaterialUsageForm', { taskId: task.id });

  await pressButton('Fill in what was issued');

  expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
});

test('a project manager removes an allocation', async () => {
  const { server } = await renderAs('project_manager');
  await navigateTo('AllocationForm', {
    projectId: project.id,
    itemId: panel.id,
  });

  await pressButton('Remove allocation');
  await pressButton('Remove');

  expect(server.appliedChanges).toMatchObject([
    { op: 'delete', row: { id: material.id } },
  ]);
});

test('a usage needs at least one quantity', async () => {
  await renderAs('technician');
  await navigateTo('MaterialUsageForm', { taskId: task.id });

  await pressButton('Save');

  expect(
    screen.getByText('Enter a quantity for at least one item'),
  ).toBeOnTheScreen();
});

test('an accountant is offered no stock or item action', async () => {
  await renderAs('accountant');

  await navigateTo('ItemDetail', { itemId: panel.id });

  expect(screen.getByLabelText('On hand: 10 pcs')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Receive|Issue|More actions)$/ }),
  ).toBeNull();
});

test('an accountant corrects a receipt', async () => {
  const { server } = await renderAs('accountant');
  await navigateTo('ReceiptCorrectionForm', { movementId: receipt.id });
  await fillField('Unit cost', '100');

  await pressButton('Save correction');

  expect(server.appliedChanges).toMatchObject([
    { row: { stock_movement_id: receipt.id, qty: '10', unit_cost: '100' } },
  ]);
});
