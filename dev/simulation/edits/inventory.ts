import Big from 'big.js';
import { isOrderExpected } from '../../../src/domain/purchaseOrders';
import { getReturnableQuantity } from '../../../src/domain/stockMovements';
import { formatTimestamp } from '../../../src/domain/dates';
import {
  buildInsert,
  buildNaturalId,
  buildUpdate,
} from '../../../src/services/sync';
import type { StockMovement } from '../../../src/types';
import { createUniqueText, type EditContext } from './EditContext';
import {
  createRowDeleter,
  createTextUpdater,
  defineEdit,
  isDraft,
} from './editTypes';

function buildMovement(context: EditContext, values: Partial<StockMovement>) {
  return buildInsert(
    'stock_movements',
    { ...values, at: formatTimestamp(context.getDeviceTime()) },
    { deviceTimeFields: ['at'] },
  );
}

async function drawAvailableStock(context: EditContext) {
  const qty = context.random.drawDecimal(1, 20);
  const item = await context.pickRow('items', row => Big(row.on_hand).gte(qty));
  return { item_id: item.id, qty };
}

async function insertItem({ random }: EditContext) {
  return buildInsert('items', {
    sku: createUniqueText(),
    name: createUniqueText(),
    unit_cost: random.drawDecimal(1, 300),
    sale_price: random.drawDecimal(300, 400),
    reorder_level: '10',
    warranty_months: 120,
  });
}

async function revalueItem(context: EditContext) {
  return buildUpdate('items', await context.pickRow('items'), {
    unit_cost: context.random.drawDecimal(1, 300),
  });
}

async function receiveStock(context: EditContext) {
  const item = await context.pickRow('items');
  return buildMovement(context, {
    type: 'receive',
    item_id: item.id,
    qty: context.random.drawDecimal(10, 80),
    unit_cost: context.random.drawDecimal(1, 300),
  });
}

async function issueStock(context: EditContext) {
  const project = await context.pickRow('projects');
  return buildMovement(context, {
    type: 'issue',
    project_id: project.id,
    ...(await drawAvailableStock(context)),
  });
}

async function returnStock(context: EditContext) {
  const material = await context.pickRow('project_materials', row =>
    getReturnableQuantity(row).gt(0),
  );
  return buildMovement(context, {
    type: 'return',
    project_id: material.project_id,
    item_id: material.item_id,
    qty: getReturnableQuantity(material).toFixed(),
  });
}

async function adjustStock(context: EditContext) {
  return buildMovement(context, {
    type: 'adjust',
    direction: context.random.pickItem(['up', 'down'] as const),
    ...(await drawAvailableStock(context)),
  });
}

async function allocateStock(context: EditContext) {
  const project = await context.pickRow('projects');
  const item = await context.pickRow('items');
  return buildInsert('project_materials', {
    id: buildNaturalId(project.id, item.id),
    project_id: project.id,
    item_id: item.id,
    allocated_qty: context.random.drawDecimal(1, 30),
  });
}

async function insertOrder(context: EditContext) {
  const item = await context.pickRow('items');
  return buildInsert('purchase_orders', {
    supplier: createUniqueText(),
    tax_rate: '8.25',
    lines: [
      {
        item_id: item.id,
        qty: context.random.drawDecimal(20, 60),
        unit_cost: context.random.drawDecimal(1, 300),
        received_qty: '0',
      },
    ],
  });
}

async function sendOrder(context: EditContext) {
  const order = await context.pickRow('purchase_orders', isDraft);
  return buildUpdate('purchase_orders', order, { status: 'sent' });
}

async function receiveOrderPart(context: EditContext) {
  const order = await context.pickRow('purchase_orders', isOrderExpected);
  return buildMovement(context, {
    type: 'receive',
    purchase_order_id: order.id,
    item_id: order.lines[0].item_id,
    qty: context.random.drawDecimal(1, 15),
  });
}

async function closeOrder(context: EditContext) {
  const order = await context.pickRow('purchase_orders', isOrderExpected);
  return buildUpdate('purchase_orders', order, {
    status: context.random.drawBoolean(0.8) ? 'received' : 'cancelled',
  });
}

async function correctReceipt(context: EditContext) {
  const receipt = await context.pickRow(
    'stock_movements',
    movement => movement.type === 'receive',
  );
  return buildInsert('receipt_corrections', {
    stock_movement_id: receipt.id,
    qty: Big(receipt.qty).times('0.9').toFixed(2),
    unit_cost: context.random.drawDecimal(1, 300),
  });
}

export const INVENTORY_EDITS = [
  defineEdit(['store'], 3, insertItem),
  defineEdit(['store'], 3, createTextUpdater('items', ['name', 'supplier'])),
  defineEdit(['store'], 1, revalueItem),
  defineEdit(
    ['store'],
    0.5,
    createRowDeleter('items', item => Big(item.on_hand).eq(0)),
  ),
  defineEdit(['store'], 7, receiveStock),
  defineEdit(['store'], 5, issueStock),
  defineEdit(['store'], 2, returnStock),
  defineEdit(['store'], 2, adjustStock),
  defineEdit(['project_manager'], 2, allocateStock),
  defineEdit(['project_manager'], 1, createRowDeleter('project_materials')),
  defineEdit(['store'], 2, insertOrder),
  defineEdit(['store'], 2, sendOrder),
  defineEdit(['store'], 2, receiveOrderPart),
  defineEdit(['store'], 1, closeOrder),
  defineEdit(['store'], 0.3, createRowDeleter('purchase_orders', isDraft)),
  defineEdit(['store', 'accountant'], 1, correctReceipt),
];
