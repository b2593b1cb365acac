import { useCurrentUser, useRowsBy } from '../../../shared/hooks';
import type { Task, TimeEntry } from '../../../types';

export function useOwnTimeEntries(task: Task): TimeEntry[] {
  const userId = useCurrentUser().id;
  return useRowsBy('time_entries', 'task_id', task.id).filter(
    entry => entry.user_id === userId,
  );
}
