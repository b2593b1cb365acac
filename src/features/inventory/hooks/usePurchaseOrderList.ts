import { useMemo, useState } from 'react';
import { cacheByIdentity } from '../../../domain/collections';
import { sumDecimals } from '../../../domain/decimals';
import { compareNewestFirst, compareText } from '../../../domain/ordering';
import {
  calculateOrderTotals,
  isOrderExpected,
} from '../../../domain/purchaseOrders';
import { foldText, searchRows } from '../../../domain/search';
import type { RowQuery } from '../../../services/sync';
import { useRows } from '../../../shared/hooks';
import type { PurchaseOrder } from '../../../types';

export const ORDER_FILTERS = [
  'all',
  'draft',
  'expected',
  'received',
  'cancelled',
] as const;

export type OrderFilter = (typeof ORDER_FILTERS)[number];

const NEWEST_ORDERS: RowQuery<'purchase_orders'> = {
  compare: (first, second) =>
    compareNewestFirst(first, second) ||
    compareText(second.number, first.number),
};

const getSearchText = cacheByIdentity((order: PurchaseOrder) =>
  foldText(`${order.supplier} ${order.number ?? ''}`),
);

const getTotal = cacheByIdentity(
  (order: PurchaseOrder) => calculateOrderTotals(order).total,
);

function matchesFilter(order: PurchaseOrder, filter: OrderFilter): boolean {
  return filter === 'expected'
    ? isOrderExpected(order)
    : filter === 'all' || filter === order.status;
}

export function usePurchaseOrderList(initialFilter: OrderFilter) {
  const allOrders = useRows('purchase_orders', NEWEST_ORDERS);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const orders = useMemo(
    () =>
      searchRows(allOrders, query, getSearchText).filter(order =>
        matchesFilter(order, filter),
      ),
    [allOrders, query, filter],
  );
  const countedOrders = orders.filter(
    order => order.status !== 'cancelled' || filter === 'cancelled',
  );
  const clearFilters = () => {
    setQuery('');
    setFilter('all');
  };
  return {
    orders,
    hasOrders: allOrders.length > 0,
    orderCount: countedOrders.length,
    total: sumDecimals(countedOrders, getTotal),
    query,
    setQuery,
    filter,
    setFilter,
    clearFilters,
  };
}
