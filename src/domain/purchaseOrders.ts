import Big, { type BigSource } from 'big.js';
import type {
  LocalDate,
  OrderLine,
  PurchaseOrder,
  PurchaseOrderStatus,
  StockMovement,
} from '../types';
import { clampToZero, sumDecimals } from './decimals';
import { calculatePercentOf, calculateTotals, type Totals } from './totals';

/** True if the order was sent and has not fully arrived. */
export function isOrderExpected(order: PurchaseOrder): boolean {
  return order.status === 'sent' || order.status === 'part_received';
}

export function isOrderOpen(order: PurchaseOrder): boolean {
  return order.status === 'draft' || isOrderExpected(order);
}

export function isOrderLate(order: PurchaseOrder, today: LocalDate): boolean {
  return isOrderExpected(order) && (order.expected_date ?? today) < today;
}

export function getOutstandingQuantity(line: OrderLine): Big {
  return Big(line.qty).minus(line.received_qty);
}

export function sumOutstandingQuantity(
  order: PurchaseOrder,
  itemId: string,
): Big {
  return sumDecimals(
    order.lines.filter(line => line.item_id === itemId),
    getOutstandingQuantity,
  );
}

export function calculateOrderTotals(order: {
  lines: readonly Pick<OrderLine, 'qty' | 'unit_cost'>[];
  tax_rate: string | null;
}): Totals {
  return calculateTotals(
    order.lines.map(line => ({ qty: line.qty, price: line.unit_cost })),
    order.tax_rate ?? '0',
  );
}

/** Returns the tax on a receipt or correction against order. It counts on the movement's posted_on. */
export function calculateReceiptTax(
  movement: StockMovement,
  order: PurchaseOrder,
): string {
  return calculatePercentOf(movement.value_delta ?? '0', order.tax_rate ?? '0');
}

function deriveStatus(lines: readonly OrderLine[]): PurchaseOrderStatus {
  if (lines.every(line => getOutstandingQuantity(line).eq(0))) {
    return 'received';
  }
  return lines.some(line => Big(line.received_qty).gt(0))
    ? 'part_received'
    : 'sent';
}

/** Distributes qtyDelta, which a correction can make negative, over the item's lines in order. */
export function addReceivedQuantity(
  order: PurchaseOrder,
  itemId: string,
  qtyDelta: BigSource,
): PurchaseOrder {
  let remainder = Big(qtyDelta);
  const lines = order.lines.map(line => {
    if (line.item_id !== itemId) {
      return line;
    }
    const targetQty = remainder.plus(line.received_qty);
    const receivedQty = targetQty.gt(line.qty)
      ? Big(line.qty)
      : clampToZero(targetQty);
    remainder = targetQty.minus(receivedQty);
    return { ...line, received_qty: receivedQty.toFixed() };
  });
  return {
    ...order,
    lines,
    status: order.status === 'cancelled' ? order.status : deriveStatus(lines),
  };
}
