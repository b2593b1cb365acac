import { useDeferredValue, useMemo } from 'react';
import { compareOldestFirst } from '../../domain/ordering';
import type { SegmentedTable } from '../../services/store/buckets';
import type { RowQuery } from '../../services/sync';
import { OPEN_ROW_DATE, type Scope } from '../../services/sync/segments';
import type { LocalDate, Row, Task } from '../../types';
import { useAppSelector, useSyncClient } from './contexts';
import { suspendUntilLoaded } from './suspendUntilLoaded';

/** Suspends until the rows of scopes are in memory. Unlike useRows, it does not load the table's history. */
function useScopedRows<Table extends SegmentedTable>(
  table: Table,
  scopes: readonly Scope[],
  query: RowQuery<Table>,
): readonly Row<Table>[] {
  const { replica, reader } = useSyncClient();
  const loads = scopes
    .filter(scope => !replica.isAvailable(table, scope))
    .map(scope => replica.load(table, scope));
  if (loads.length > 0) {
    suspendUntilLoaded(loads[0]);
  }
  return useAppSelector(() => reader.listRows(table, query));
}

/** query must be a constant or memoized, and must match only open tasks, or invoices that are drafts or have a balance. */
export function useOpenRows<Table extends 'tasks' | 'invoices'>(
  table: Table,
  query: RowQuery<Table>,
): readonly Row<Table>[] {
  return useScopedRows(table, [{ activeSince: OPEN_ROW_DATE }], query);
}

/**
 * query must be a constant or memoized, and must match only rows that are active on date or later, as segments.ts
 * defines it. The screen stays visible while another date's rows load.
 */
export function useRowsSince<Table extends SegmentedTable>(
  table: Table,
  date: LocalDate,
  query: RowQuery<Table>,
): readonly Row<Table>[] {
  return useScopedRows(table, [{ activeSince: useDeferredValue(date) }], query);
}

/** Returns the tasks of the projects with projectIds, oldest first. */
export function useTasksOfProjects(
  projectIds: readonly string[],
): readonly Task[] {
  const joinedIds = projectIds.join();
  const query = useMemo((): RowQuery<'tasks'> => {
    const ids = new Set(joinedIds.split(','));
    return {
      filter: task => ids.has(task.project_id),
      compare: compareOldestFirst,
    };
  }, [joinedIds]);
  return useScopedRows(
    'tasks',
    projectIds.map(projectId => ({ projectId })),
    query,
  );
}
