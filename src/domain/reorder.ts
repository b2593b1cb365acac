import Big from 'big.js';
import type { Item, PurchaseOrder } from '../types';
import { groupItems } from './collections';
import { foldText } from './search';
import {
  calculateProjectedStock,
  isLowStock,
  isStockTracked,
  type CommitmentLookup,
  type StockCommitments,
} from './stockLevels';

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
  const suggestions = items.filter(isStockTracked).map(item => {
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

/** Returns one order per supplier. Supplier names are compared ignoring case and accents. */
export function groupIntoOrders(
  requests: readonly ReorderRequest[],
): Pick<PurchaseOrder, 'supplier' | 'lines'>[] {
  const groups = groupItems(requests, request => foldText(request.supplier));
  return Array.from(groups.values(), group => ({
    supplier: group[0].supplier,
    lines: group.map(({ item, qty }) => ({
      item_id: item.id,
      qty,
      unit_cost: item.unit_cost ?? '0',
      received_qty: '0',
    })),
  }));
}
