import { formatTimestamp } from '../../../domain/dates';
import { isRunningEntry } from '../../../domain/timeEntries';
import {
  buildInsert,
  buildUpdate,
  type ChangeDraft,
} from '../../../services/sync';
import type { Task, TaskStatus, TimeEntry } from '../../../types';

/** A todo task reaches done or paused through in_progress, in two changes. */
export function buildStatusChanges(
  task: Task,
  status: TaskStatus,
): ChangeDraft[] {
  if (task.status === 'todo' && (status === 'done' || status === 'paused')) {
    return [
      buildUpdate('tasks', task, { status: 'in_progress' }),
      buildUpdate('tasks', { ...task, status: 'in_progress' }, { status }),
    ];
  }
  return [buildUpdate('tasks', task, { status })];
}

/** Returns the fields that attach a new row to task. */
export function getTaskReference(task: Pick<Task, 'id' | 'project_id'>) {
  return { task_id: task.id, project_id: task.project_id };
}

export function buildTimerStart(task: Task, now: number): ChangeDraft {
  return buildInsert(
    'time_entries',
    { ...getTaskReference(task), started_at: formatTimestamp(now) },
    { deviceTimeFields: ['started_at'] },
  );
}

export function buildTimerEnds(
  entries: readonly TimeEntry[],
  now: number,
): ChangeDraft[] {
  return entries
    .filter(isRunningEntry)
    .map(entry =>
      buildUpdate(
        'time_entries',
        entry,
        { ended_at: formatTimestamp(now) },
        { deviceTimeFields: ['ended_at'] },
      ),
    );
}
