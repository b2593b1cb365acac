import { useMemo } from 'react';
import {
  compareByDueDate,
  isOpenTask,
  isOverdueTask,
} from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import { useFormatter, useRowLookup, useRows } from '../../../shared/hooks';
import type { Task } from '../../../types';

const OPEN_TASKS: RowQuery<'tasks'> = {
  filter: isOpenTask,
  compare: compareByDueDate,
};

/** Returns the overdue tasks that the signed-in user reads, longest overdue first. */
export function useOverdueTasks(): Task[] {
  const { today } = useFormatter();
  const getProject = useRowLookup('projects');
  const openTasks = useRows('tasks', OPEN_TASKS);
  return useMemo(
    () =>
      openTasks.filter(task =>
        isOverdueTask(task, getProject(task.project_id), today),
      ),
    [openTasks, getProject, today],
  );
}
