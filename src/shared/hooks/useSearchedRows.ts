import { useEffect, useMemo } from 'react';
import { cacheByIdentity } from '../../domain/collections';
import { foldText, getSearchIndex, searchRows } from '../../domain/search';

// React Native provides these globals, but its types omit them.
declare function requestIdleCallback(
  callback: (deadline: { timeRemaining(): number }) => void,
): number;
declare function cancelIdleCallback(handle: number): void;

/** A step takes a few milliseconds on a phone, so a touch never waits long for one. */
const ROWS_PER_STEP = 200;

/** Builds the search index of rows while the app is idle, so that the first keystroke need not. */
export function useIdleIndexing<Row>(
  rows: readonly Row[],
  getFoldedText: (row: Row) => string,
): void {
  useEffect(() => {
    // The first search indexes a short list by itself.
    if (rows.length <= ROWS_PER_STEP) {
      return;
    }
    const index = getSearchIndex(rows, getFoldedText);
    let handle = requestIdleCallback(function runSteps(deadline) {
      do {
        index.addRows(ROWS_PER_STEP);
      } while (!index.isComplete && deadline.timeRemaining() > 0);
      if (!index.isComplete) {
        handle = requestIdleCallback(runSteps);
      }
    });
    return () => cancelIdleCallback(handle);
  }, [rows, getFoldedText]);
}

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
  useIdleIndexing(rows, getSearchText);
  return useMemo(
    () => searchRows(rows, query, getSearchText),
    [rows, query, getSearchText],
  );
}
