import { useMemo } from 'react';
import { compareText } from '../../../domain/ordering';
import { compareByDueDate } from '../../../domain/tasks';
import { useTasksOfProjects } from '../../../shared/hooks';
import type { Task } from '../../../types';
import { useOwnProjectTasks } from '../../commissioning';

/** Returns the tasks of a project that the user reads, by due date. */
export function useProjectTasks(projectId: string): readonly Task[] {
  const tasks = useTasksOfProjects([projectId]);
  return useMemo(
    () =>
      [...tasks].sort(
        (first, second) =>
          compareByDueDate(first, second) || compareText(first.id, second.id),
      ),
    [tasks],
  );
}

export function useHasOwnTask(projectId: string): boolean {
  return useOwnProjectTasks(projectId).length > 0;
}
