import { useMemo } from 'react';
import { compareByDueDate, isTaskMember } from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import {
  useCurrentUser,
  useFormatter,
  useRowLookup,
  useRows,
} from '../../../shared/hooks';
import { sectionTasks, type SectionedTask } from '../utils/taskSections';

/** Returns the signed-in user's open and recently done tasks, in the order of My Tasks. */
export function useMyTasks(): SectionedTask[] {
  const userId = useCurrentUser().id;
  const formatter = useFormatter();
  const getProject = useRowLookup('projects');
  const query = useMemo<RowQuery<'tasks'>>(
    () => ({
      filter: task => isTaskMember(task, userId),
      compare: compareByDueDate,
    }),
    [userId],
  );
  const tasks = useRows('tasks', query);
  return useMemo(
    () => sectionTasks(tasks, getProject, formatter),
    [tasks, getProject, formatter],
  );
}
