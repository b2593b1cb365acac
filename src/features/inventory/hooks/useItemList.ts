import { useMemo } from 'react';
import { compareByName } from '../../../domain/ordering';
import { listReorderSuggestions } from '../../../domain/reorder';
import {
  isLowStock,
  isOverstocked,
  type StockCommitments,
} from '../../../domain/stockLevels';
import type { RowQuery } from '../../../services/sync';
import { useParamState, useRows } from '../../../shared/hooks';
import type { TabParams } from '../../../shared/navigation';
import type { Item, ItemCategory } from '../../../types';
import { useSearchedItems } from './useSearchedItems';
import { useStockCommitments } from './useStockCommitments';

export type StockFilter = 'any' | 'low' | 'overstock' | 'archived';

export const ITEMS_BY_NAME: RowQuery<'items'> = { compare: compareByName };

const STOCK_PREDICATES: Record<
  StockFilter,
  (item: Item, commitments: StockCommitments) => boolean
> = {
  any: item => !item.archived_at,
  low: isLowStock,
  overstock: isOverstocked,
  archived: item => Boolean(item.archived_at),
};

export function useItemList(params: TabParams['Inventory']) {
  const allItems = useRows('items', ITEMS_BY_NAME);
  const { getCommitments, isComplete } = useStockCommitments();
  const [query, setQuery] = useParamState<string>(params, '');
  const [category, setCategory] = useParamState<ItemCategory | 'all'>(
    params,
    'all',
  );
  const [stockFilter, setStockFilter] = useParamState<StockFilter>(
    params,
    params?.filter ?? 'any',
  );
  const filteredItems = useMemo(
    () =>
      allItems.filter(
        item =>
          (category === 'all' || item.category === category) &&
          STOCK_PREDICATES[stockFilter](item, getCommitments(item.id)),
      ),
    [allItems, category, stockFilter, getCommitments],
  );
  const items = useSearchedItems(filteredItems, query);
  const reorderCount = useMemo(
    () =>
      isComplete ? listReorderSuggestions(allItems, getCommitments).length : 0,
    [allItems, getCommitments, isComplete],
  );
  const stockFilters: StockFilter[] = isComplete
    ? ['any', 'low', 'overstock', 'archived']
    : ['any', 'low', 'archived'];
  const clearFilters = () => {
    setQuery('');
    setCategory('all');
    setStockFilter('any');
  };
  return {
    items,
    hasItems: allItems.length > 0,
    reorderCount,
    query,
    setQuery,
    category,
    setCategory,
    stockFilters,
    stockFilter,
    setStockFilter,
    clearFilters,
  };
}
