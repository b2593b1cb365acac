import type { RecordKey } from '../../../types';

/** Returns the queue group that makes all the work on one task count as one waiting change. */
export function getTaskGroup(
  taskId: string | undefined,
): RecordKey | undefined {
  return taskId ? { table: 'tasks', id: taskId } : undefined;
}
