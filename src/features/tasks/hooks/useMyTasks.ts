import { useMemo } from 'react';
import { addDays } from '../../../domain/dates';
import { compareByDueDate, isTaskMember } from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import {
  useCurrentUser,
  useFormatter,
  useLookupOfIds,
  useRowsSince,
} from '../../../shared/hooks';
import {
  RECENT_DAY_COUNT,
  sectionTasks,
  type SectionedTask,
} from '../utils/taskSections';

/** Returns the signed-in user's open and recently done tasks, in the order of My Tasks. */
export function useMyTasks(): SectionedTask[] {
  const userId = useCurrentUser().id;
  const formatter = useFormatter();
  const query = useMemo<RowQuery<'tasks'>>(
    () => ({
      filter: task => isTaskMember(task, userId),
      compare: compareByDueDate,
    }),
    [userId],
  );
  const tasks = useRowsSince(
    'tasks',
    addDays(formatter.today, -RECENT_DAY_COUNT),
    query,
  );
  const projectIds = useMemo(
    () => [...new Set(tasks.map(task => task.project_id))],
    [tasks],
  );
  const getProject = useLookupOfIds('projects', projectIds);
  return useMemo(
    () => sectionTasks(tasks, getProject, formatter),
    [tasks, getProject, formatter],
  );
}
