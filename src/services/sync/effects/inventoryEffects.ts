import Big from 'big.js';
import { addDays, getLocalDate } from '../../../domain/dates';
import { roundMoney } from '../../../domain/decimals';
import {
  addReceivedQuantity,
  getOutstandingQuantity,
  isOrderOpen,
} from '../../../domain/purchaseOrders';
import {
  calculateAverageCost,
  getCorrectedReceipt,
  getSignedQuantity,
  predictMovement,
  predictUsage,
  type StockChange,
} from '../../../domain/stockMovements';
import type {
  LocalDate,
  ProjectMaterial,
  PurchaseOrder,
  StockMovement,
} from '../../../types';
import { buildNaturalId } from '../changeBuilders';
import {
  defineEffect,
  type EffectContext,
  type QueueEffect,
} from './defineEffect';

/** Without unitCost, the quantity moves at the item's average cost. */
function addStock(
  context: EffectContext,
  itemId: string,
  qty: Big,
  unitCost?: string | null,
): void {
  const item = context.getRow('items', itemId);
  if (item) {
    context.putRow('items', {
      id: itemId,
      on_hand: qty.plus(item.on_hand).toFixed(),
      unit_cost: unitCost
        ? calculateAverageCost(item, qty, unitCost)
        : item.unit_cost,
    });
  }
}

function applyProjectChange(
  context: EffectContext,
  key: Pick<ProjectMaterial, 'project_id' | 'item_id'>,
  predictChange: (material: ProjectMaterial | undefined) => StockChange,
): void {
  const id = buildNaturalId(key.project_id, key.item_id);
  const { onHandDelta, material } = predictChange(
    context.getRow('project_materials', id),
  );
  context.putRow('project_materials', { id, ...key, ...material });
  addStock(context, key.item_id, onHandDelta);
}

function getOrder(
  context: EffectContext,
  { purchase_order_id }: StockMovement,
): PurchaseOrder | undefined {
  return purchase_order_id
    ? context.getRow('purchase_orders', purchase_order_id)
    : undefined;
}

function addToOrder(
  context: EffectContext,
  receipt: StockMovement,
  qtyDelta: Big,
): void {
  const order = getOrder(context, receipt);
  if (order) {
    context.putRow(
      'purchase_orders',
      addReceivedQuantity(order, receipt.item_id, qtyDelta),
    );
  }
}

function estimateUnitCost(
  context: EffectContext,
  movement: StockMovement,
): string {
  const line = getOrder(context, movement)?.lines.find(
    ({ item_id }) => item_id === movement.item_id,
  );
  return (
    movement.unit_cost ??
    line?.unit_cost ??
    context.getRow('items', movement.item_id)?.unit_cost ??
    '0'
  );
}

function estimatePostingDate(
  context: EffectContext,
  movement: StockMovement,
): LocalDate {
  const company = context.getRow('companies', context.account.companyId);
  const date = getLocalDate(movement.at, company?.time_zone ?? 'UTC');
  const lockDate = company?.books_locked_through;
  return lockDate && date <= lockDate ? addDays(lockDate, 1) : date;
}

const movementEffect = defineEffect({
  table: 'stock_movements',
  requiredTables: [
    'companies',
    'items',
    'project_materials',
    'purchase_orders',
  ],
  apply(context, _, insertedRow) {
    if (!insertedRow) {
      return;
    }
    const movement = {
      ...insertedRow,
      at: insertedRow.at ?? context.change.queued_at,
    };
    const { project_id, item_id } = movement;
    const signedQty = getSignedQuantity(movement);
    const unitCost = estimateUnitCost(context, movement);
    context.putRow('stock_movements', {
      ...movement,
      unit_cost: unitCost,
      value_delta: roundMoney(signedQty.times(unitCost)),
      posted_on: estimatePostingDate(context, movement),
    });
    if (project_id) {
      applyProjectChange(context, { project_id, item_id }, material =>
        predictMovement(movement, material),
      );
    } else {
      addStock(
        context,
        item_id,
        signedQty,
        movement.type === 'receive' ? unitCost : null,
      );
      addToOrder(context, movement, signedQty);
    }
  },
});

const usageEffect = defineEffect({
  table: 'material_usages',
  requiredTables: ['items', 'project_materials'],
  apply(context, previous, current) {
    const usage = current ?? previous;
    const usedDelta = Big(current?.qty ?? 0).minus(previous?.qty ?? 0);
    if (usage) {
      const { project_id, item_id } = usage;
      applyProjectChange(context, { project_id, item_id }, material =>
        predictUsage(usedDelta, material),
      );
    }
  },
});

const orderEffect = defineEffect({
  table: 'purchase_orders',
  requiredTables: ['items'],
  apply(context, previous, order) {
    if (order?.status !== 'received' || (previous && !isOrderOpen(previous))) {
      return;
    }
    for (const line of order.lines) {
      addStock(
        context,
        line.item_id,
        getOutstandingQuantity(line),
        line.unit_cost,
      );
    }
    context.putRow('purchase_orders', {
      id: order.id,
      lines: order.lines.map(line => ({ ...line, received_qty: line.qty })),
    });
  },
});

/** Predicts quantities only. The corrected values need the server's replay of the item's history. */
const correctionEffect = defineEffect({
  table: 'receipt_corrections',
  requiredTables: [
    'items',
    'purchase_orders',
    'receipt_corrections',
    'stock_movements',
  ],
  apply(context, _, correction) {
    const receipt =
      correction &&
      context.getRow('stock_movements', correction.stock_movement_id);
    if (!receipt) {
      return;
    }
    const earlierCorrections = context
      .listRows('receipt_corrections')
      .filter(({ id }) => id !== correction.id);
    const qtyDelta = Big(correction.qty).minus(
      getCorrectedReceipt(receipt, earlierCorrections).qty,
    );
    addStock(context, receipt.item_id, qtyDelta);
    addToOrder(context, receipt, qtyDelta);
  },
});

export const inventoryEffects: QueueEffect[] = [
  movementEffect,
  usageEffect,
  orderEffect,
  correctionEffect,
];
