import { groupItems } from '../../../src/domain/collections';
import type { PurchaseOrderStatus } from '../../../src/types';
import type { Timeline } from '../Timeline';
import { CATALOG, listKit, type ItemIds, type KitLine } from './catalog';
import { getTask, type DemoProject } from './projects';

interface Order {
  /** Items of one supplier. */
  lines: KitLine[];
  day: number;
  expectedDay: number;
  /** Defaults to sent. */
  status?: PurchaseOrderStatus;
  delivery?: { day: number; lines: KitLine[] };
}

// prettier-ignore
const RESTOCK_ORDERS: Order[] = [
  { lines: [['PNL-405-B', 30]], day: -33, expectedDay: -25, status: 'cancelled' },
  { lines: [['PNL-440', 360]], day: -8, expectedDay: 4, delivery: { day: -2, lines: [['PNL-440', 72]] } },
  { lines: [['CBL-6', 1000], ['ISO-DC', 20]], day: -6, expectedDay: -1 },
  { lines: [['BAT-10', 6]], day: -3, expectedDay: 2 },
  { lines: [['MTR-1', 5]], day: -1, expectedDay: 7, status: 'draft' },
];

function addOrder(
  timeline: Timeline,
  { lines, day, expectedDay, status = 'sent', delivery }: Order,
  itemIds: ItemIds,
): void {
  const [[firstSku]] = lines;
  const orderId = timeline.editAs('omar', day).insertRow('purchase_orders', {
    supplier: CATALOG[firstSku].supplier ?? undefined,
    status,
    expected_date: timeline.getDate(expectedDay),
    lines: lines.map(([sku, qty]) => ({
      item_id: itemIds[sku],
      qty: String(qty),
      unit_cost: CATALOG[sku].unit_cost,
      received_qty: '0',
    })),
  });
  if (!delivery) {
    return;
  }
  const editor = timeline.editAs('omar', delivery.day, '10:30');
  for (const [sku, qty] of delivery.lines) {
    editor.insertRow('stock_movements', {
      type: 'receive',
      item_id: itemIds[sku],
      qty: String(qty),
      purchase_order_id: orderId,
      at: editor.at,
    });
  }
}

/** Orders, receives and issues the kit of project, if it has been picked. */
function supplyKit(
  timeline: Timeline,
  project: DemoProject,
  itemIds: ItemIds,
): void {
  const picking = getTask(project, 'Pick the job kit');
  if (!picking.isDone) {
    return;
  }
  const kit = listKit(project);
  const { day } = getTask(project, 'Order shortages');
  const expectedDay = picking.day - 1;
  for (const lines of groupItems(
    kit,
    ([sku]) => CATALOG[sku].supplier,
  ).values()) {
    addOrder(
      timeline,
      { lines, day, expectedDay, delivery: { day: expectedDay, lines } },
      itemIds,
    );
  }
  const editor = timeline.editAs('omar', picking.day, '11:00');
  for (const [sku, qty] of kit) {
    editor.insertRow('stock_movements', {
      type: 'issue',
      item_id: itemIds[sku],
      qty: String(qty),
      project_id: project.id,
      at: editor.at,
    });
  }
}

export async function seedInventory(
  timeline: Timeline,
  projects: DemoProject[],
  itemIds: ItemIds,
): Promise<void> {
  projects.forEach(project => supplyKit(timeline, project, itemIds));
  RESTOCK_ORDERS.forEach(order => addOrder(timeline, order, itemIds));
  const editor = timeline.editAs('omar', -1, '15:45');
  const loss = { type: 'adjust', direction: 'down', at: editor.at } as const;
  editor.insertRow('stock_movements', {
    ...loss,
    item_id: itemIds['PNL-440'],
    qty: '2',
    note: 'Cracked while unloading',
  });
  editor.insertRow('stock_movements', {
    ...loss,
    item_id: itemIds['CBL-MC4'],
    qty: '14',
    note: 'Shelf count',
  });
  await timeline.flush();
}
