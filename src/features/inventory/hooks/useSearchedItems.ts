import { useSearchedRows } from '../../../shared/hooks';
import type { Item } from '../../../types';

const listItemTerms = (item: Item) => [item.name, item.sku];

/** Returns the items whose name or SKU matches query. */
export function useSearchedItems(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  return useSearchedRows(items, query, listItemTerms);
}
