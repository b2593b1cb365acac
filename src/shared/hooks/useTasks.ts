import { use, useDeferredValue, useMemo } from 'react';
import { compareOldestFirst } from '../../domain/ordering';
import type { RowQuery } from '../../services/sync';
import {
  OPEN_TASK_DATE,
  type TaskScope,
} from '../../services/sync/taskActivity';
import type { LocalDate, Task } from '../../types';
import { useAppSelector, useSyncClient } from './contexts';

/** Suspends until the tasks of scopes are in memory. Unlike useRows, it does not load every task of the company. */
function useScopedTasks(
  scopes: readonly TaskScope[],
  query: RowQuery<'tasks'>,
): readonly Task[] {
  const { replica, reader } = useSyncClient();
  const loads = scopes
    .filter(scope => !replica.hasTasks(scope))
    .map(scope => replica.loadTasks(scope));
  for (const load of loads) {
    use(load);
  }
  return useAppSelector(() => reader.listRows('tasks', query));
}

/** query must be a constant or memoized, and must match only open tasks. */
export function useOpenTasks(query: RowQuery<'tasks'>): readonly Task[] {
  return useScopedTasks([{ activeSince: OPEN_TASK_DATE }], query);
}

/**
 * query must be a constant or memoized, and must match only tasks that are open, or that are due or
 * were completed on date or later. The screen stays visible while another date's tasks load.
 */
export function useTasksSince(
  date: LocalDate,
  query: RowQuery<'tasks'>,
): readonly Task[] {
  return useScopedTasks([{ activeSince: useDeferredValue(date) }], query);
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
  return useScopedTasks(
    projectIds.map(projectId => ({ projectId })),
    query,
  );
}
