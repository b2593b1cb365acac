import Big from 'big.js';
import type { Item, OrderLine, PurchaseOrder } from '../types';
import { PurchaseOrderSchema } from '../types/generated/schemas.gen';
import { groupItems, splitIntoChunks } from './collections';
import { foldText } from './search';
import {
  calculateProjectedStock,
  isLowStock,
  isStockTracked,
  NO_COMMITMENTS,
  type CommitmentLookup,
  type StockCommitments,
} from './stockLevels';
import { roundUnitCost } from './stockMovements';

export interface ReorderSuggestion extends StockCommitments {
  item: Item;
  /** False if only the projected stock is at or below the reorder level. */
  isLow: boolean;
  projectedQty: Big;
  suggestedQty: string;
}

export interface ReorderRequest {
  item: Item;
  supplier: string;
  qty: string;
}

function calculateSuggestedQuantity(item: Item, projectedQty: Big): string {
  const deficit = Big(item.reorder_level).minus(projectedQty);
  if (deficit.lt(0)) {
    return '0';
  }
  return deficit.gt(item.reorder_qty) ? deficit.toFixed() : item.reorder_qty;
}

/** Returns the low items, followed by those whose projected stock is at or below their reorder level. */
export function listReorderSuggestions(
  items: readonly Item[],
  getCommitments: CommitmentLookup,
): ReorderSuggestion[] {
  const candidates = items.filter(
    item => isLowStock(item) || getCommitments(item.id) !== NO_COMMITMENTS,
  );
  const suggestions = candidates.filter(isStockTracked).map(item => {
    const commitments = getCommitments(item.id);
    const projectedQty = calculateProjectedStock(item, commitments);
    return {
      ...commitments,
      item,
      isLow: isLowStock(item),
      projectedQty,
      suggestedQty: calculateSuggestedQuantity(item, projectedQty),
    };
  });
  return [
    ...suggestions.filter(({ isLow }) => isLow),
    ...suggestions.filter(
      ({ isLow, item, projectedQty }) =>
        !isLow && projectedQty.lte(item.reorder_level),
    ),
  ];
}

export function buildOrderLine(item: Item, qty: string): OrderLine {
  return {
    item_id: item.id,
    qty,
    unit_cost: roundUnitCost(item.unit_cost ?? '0'),
    received_qty: '0',
  };
}

/** Returns one order per supplier, ignoring case and accents, or more where one cannot hold all the lines. */
export function groupIntoOrders(
  requests: readonly ReorderRequest[],
): Pick<PurchaseOrder, 'supplier' | 'lines'>[] {
  return [
    ...groupItems(requests, request => foldText(request.supplier)).values(),
  ]
    .flatMap(group =>
      splitIntoChunks(group, PurchaseOrderSchema.properties.lines.maxItems),
    )
    .map(group => ({
      supplier: group[0].supplier,
      lines: group.map(({ item, qty }) => buildOrderLine(item, qty)),
    }));
}
