import { useMemo } from 'react';
import {
  compareByDueDate,
  isOverdueTask,
  isPastDue,
} from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import {
  useFormatter,
  useOpenTasks,
  useRowLookup,
} from '../../../shared/hooks';
import type { Task } from '../../../types';

/** Returns the overdue tasks that the signed-in user reads, longest overdue first. */
export function useOverdueTasks(): Task[] {
  const { today } = useFormatter();
  const getProject = useRowLookup('projects');
  const query = useMemo<RowQuery<'tasks'>>(
    () => ({
      filter: task => isPastDue(task, today),
      compare: compareByDueDate,
    }),
    [today],
  );
  const openTasks = useOpenTasks(query);
  return useMemo(
    () =>
      openTasks.filter(task =>
        isOverdueTask(task, getProject(task.project_id), today),
      ),
    [openTasks, getProject, today],
  );
}
