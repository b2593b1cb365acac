import { useMemo } from 'react';
import { cacheByIdentity } from '../../domain/collections';
import { foldText, searchRows } from '../../domain/search';

/** Returns the rows that match query. listTerms must be memoized, because its results are cached by row. */
export function useSearchedRows<Row extends object>(
  rows: readonly Row[],
  query: string,
  listTerms: (row: Row) => (string | null | undefined)[],
): readonly Row[] {
  const getSearchText = useMemo(
    () => cacheByIdentity((row: Row) => foldText(listTerms(row).join(' '))),
    [listTerms],
  );
  return useMemo(
    () => searchRows(rows, query, getSearchText),
    [rows, query, getSearchText],
  );
}
