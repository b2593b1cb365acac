import { groupItems } from '../../domain/collections';
import { isSegmented } from '../store/buckets';
import type { QueuedChange } from '../store/queueSlice';
import { getEffects } from './effects';
import { OPEN_ROW_DATE } from './segments';
import type { SyncContext } from './SyncContext';

/** Loads the rows that changes edit, and those that their effects depend on. The caller holds the storage's lock. */
export async function loadQueuedRows(
  context: SyncContext,
  changes: readonly QueuedChange[],
): Promise<void> {
  const { loader } = context.replica;
  try {
    for (const [table, tableChanges] of groupItems(
      changes,
      change => change.table,
    )) {
      if (isSegmented(table)) {
        for (const change of tableChanges) {
          await loadSegmentedRow(context, change);
        }
      } else {
        await loader.loadBuckets(table, [
          ...new Set(tableChanges.map(change => change.bucketKey)),
        ]);
      }
      for (const requiredTable of getEffects(table).flatMap(
        effect => effect.requiredTables,
      )) {
        if (requiredTable === 'tasks') {
          for (const change of tableChanges) {
            await loader.load('tasks', { projectId: change.row.id });
          }
        } else {
          await loader.load(requiredTable);
        }
      }
    }
  } catch {
    // An unreadable replica is pulled again. It must not keep the queue from being stored or sent.
  }
}

/** An ID does not tell a row's segment, so this tries the open rows before all of them. */
async function loadSegmentedRow(
  { replica, store }: SyncContext,
  { table, op, row, bucketKey, sequenceNumber }: QueuedChange,
): Promise<void> {
  if (table === 'tasks' && typeof row.project_id === 'string') {
    return replica.loader.load(table, { projectId: row.project_id });
  }
  // A pull can have stored an inserted row only if the server has accepted it.
  const { acceptedSequenceNumber } = store.getState().queue;
  if (op === 'insert' && sequenceNumber > acceptedSequenceNumber) {
    return;
  }
  for (const scope of [{ activeSince: OPEN_ROW_DATE }, undefined]) {
    if (!store.getState().replica.tables[table]?.get(bucketKey)?.has(row.id)) {
      await replica.loader.load(table, scope);
    }
  }
}
