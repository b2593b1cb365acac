import {
  exceedsStock,
  findMovementError,
  predictUsage,
} from '../../src/domain/stockMovements';
import {
  buildDelete,
  buildInsert,
  buildNaturalId,
  buildUpdate,
  createId,
} from '../../src/services/sync';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import { zStockMovement } from '../../src/types';
import vectors from '../../testdata/vectors/stock.json';
import { buildRow, readRows, saveChanges, startClient } from '../support';

const item = buildRow('items', { unit_cost: '100' });
const key = { project_id: createId(), item_id: item.id };
const line = {
  item_id: item.id,
  qty: '10',
  unit_cost: '90',
  received_qty: '0',
};
const order = buildRow('purchase_orders', { status: 'sent', lines: [line] });

async function startOffline(company = {}) {
  const material = buildRow('project_materials', {
    ...key,
    id: buildNaturalId(key.project_id, item.id),
  });
  const { client, device } = await startClient({
    role: 'admin',
    company,
    rows: {
      items: [item],
      project_materials: [material],
      purchase_orders: [order],
    },
  });
  device.setOnline(false);
  return client;
}

/** Queues a vector's step, or returns the error that its form would show. */
async function applyStep(
  client: SyncClient,
  {
    action,
    qty,
    unit_cost,
  }: { action: string; qty: string; unit_cost?: string },
) {
  const [currentItem] = await readRows(client, 'items');
  const [material] = await readRows(client, 'project_materials');
  if (action === 'delete_usage') {
    const [usage] = await readRows(client, 'material_usages');
    return saveChanges(client, buildDelete('material_usages', usage));
  }
  if (action === 'use') {
    return exceedsStock(currentItem, predictUsage(qty, material))
      ? 'insufficient_stock'
      : saveChanges(
          client,
          buildInsert('material_usages', { ...key, qty, task_id: createId() }),
        );
  }
  const [type, direction = null] = action.split('_');
  const movement = zStockMovement
    .pick({ type: true, direction: true, qty: true })
    .parse({ type, direction, qty });
  const project_id =
    type === 'issue' || type === 'return' ? key.project_id : null;
  return (
    findMovementError(movement, currentItem, material) ??
    saveChanges(
      client,
      buildInsert('stock_movements', {
        ...movement,
        item_id: item.id,
        project_id,
        unit_cost,
      }),
    )
  );
}

function buildReceipt(qty: string) {
  return buildInsert('stock_movements', {
    item_id: item.id,
    type: 'receive',
    qty,
    purchase_order_id: order.id,
  });
}

async function readOrderProgress(client: SyncClient) {
  const [{ on_hand }] = await readRows(client, 'items');
  const [{ status, lines }] = await readRows(client, 'purchase_orders');
  return { on_hand, status, received_qty: lines[0].received_qty };
}

test.each(vectors)('$name', async ({ steps, expected }) => {
  const client = await startOffline();

  for (const step of steps) {
    expect(await applyStep(client, step)).toBe(
      'rejection' in step ? step.rejection : undefined,
    );
  }

  const [actualItem] = await readRows(client, 'items');
  const [actualMaterial] = await readRows(client, 'project_materials');
  expect({ ...actualItem, ...actualMaterial }).toMatchObject(expected);
});

test('a partial receipt advances its order', async () => {
  const client = await startOffline();

  await saveChanges(client, buildReceipt('6'));

  expect(await readOrderProgress(client)).toEqual({
    on_hand: '6',
    status: 'part_received',
    received_qty: '6',
  });
});

test("a receipt against an order enters at the line's cost", async () => {
  const client = await startOffline();

  await saveChanges(client, buildReceipt('6'));

  expect(await readRows(client, 'items')).toMatchObject([{ unit_cost: '90' }]);
});

test('marking an order received adds only what is outstanding', async () => {
  const client = await startOffline();

  await saveChanges(
    client,
    buildReceipt('6'),
    buildUpdate('purchase_orders', order, { status: 'received' }),
  );

  expect(await readOrderProgress(client)).toEqual({
    on_hand: '10',
    status: 'received',
    received_qty: '10',
  });
});

test('a second correction replaces the first', async () => {
  const client = await startOffline();
  const receipt = buildReceipt('10');
  const buildCorrection = (qty: string) =>
    buildInsert('receipt_corrections', {
      stock_movement_id: receipt.row.id,
      qty,
      unit_cost: '90',
    });

  await saveChanges(
    client,
    receipt,
    buildCorrection('5'),
    buildCorrection('8'),
  );

  expect(await readOrderProgress(client)).toEqual({
    on_hand: '8',
    status: 'part_received',
    received_qty: '8',
  });
});

test('a movement dated in a locked month is posted on the first open day', async () => {
  const client = await startOffline({ books_locked_through: '2027-02-28' });

  await saveChanges(
    client,
    buildInsert('stock_movements', {
      item_id: item.id,
      type: 'receive',
      qty: '1',
      at: '2027-02-10T12:00:00Z',
    }),
  );

  expect(await readRows(client, 'stock_movements')).toMatchObject([
    { posted_on: '2027-03-01' },
  ]);
});
