import { useMemo } from 'react';
import { compareByDueDate, isPastDue } from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import { useFormatter, useOpenRows } from '../../../shared/hooks';
import type { Task } from '../../../types';
import { useStoppedProjectIds } from './useStoppedProjectIds';

/** Returns the overdue tasks that the signed-in user reads, longest overdue first. */
export function useOverdueTasks(): Task[] {
  const { today } = useFormatter();
  const stoppedProjectIds = useStoppedProjectIds();
  const query = useMemo<RowQuery<'tasks'>>(
    () => ({
      filter: task => isPastDue(task, today),
      compare: compareByDueDate,
    }),
    [today],
  );
  const openTasks = useOpenRows('tasks', query);
  return useMemo(
    () => openTasks.filter(task => !stoppedProjectIds.has(task.project_id)),
    [openTasks, stoppedProjectIds],
  );
}
