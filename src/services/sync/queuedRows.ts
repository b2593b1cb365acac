import { groupItems } from '../../domain/collections';
import type { ChangeDraft } from '../store/queueSlice';
import { getEffects } from './effects';
import type { SyncContext } from './SyncContext';
import { OPEN_TASK_DATE } from './taskActivity';

/** Loads the rows that the effects of changes depend on. The caller holds the storage's lock. */
export async function loadQueuedRows(
  context: SyncContext,
  changes: readonly ChangeDraft[],
): Promise<void> {
  const { replica } = context;
  try {
    for (const [table, tableChanges] of groupItems(
      changes,
      change => change.table,
    )) {
      const requiredTables = getEffects(table).flatMap(
        effect => effect.requiredTables,
      );
      if (table !== 'tasks') {
        await replica.loadWhileExclusive(table, [
          ...new Set(tableChanges.map(change => change.bucketKey)),
        ]);
      }
      for (const name of requiredTables.filter(other => other !== 'tasks')) {
        await replica.loadWhileExclusive(name);
      }
      if (table === 'tasks' || requiredTables.includes('tasks')) {
        for (const change of tableChanges) {
          await loadRelatedTasks(context, change);
        }
      }
    }
  } catch {
    // An unreadable replica is pulled again. It must not keep the queue from being stored or sent.
  }
}

/** Loads the tasks of change's project. For a task whose project is unknown, it tries the open tasks before all of them. */
async function loadRelatedTasks(
  { replica, store }: SyncContext,
  { table, row, bucketKey }: ChangeDraft,
): Promise<void> {
  const projectId = table === 'projects' ? row.id : row.project_id;
  if (typeof projectId === 'string') {
    return replica.loadTasksWhileExclusive({ projectId });
  }
  for (const scope of [{ activeSince: OPEN_TASK_DATE }, undefined]) {
    if (!store.getState().replica.tables.tasks?.[bucketKey]?.has(row.id)) {
      await replica.loadTasksWhileExclusive(scope);
    }
  }
}
