import { groupItems } from '../../domain/collections';
import type { ChangeDraft } from '../store/queueSlice';
import { getEffects } from './effects';
import type { Replica } from './Replica';

/** Loads the rows that the effects of changes depend on. The caller holds the storage's lock. */
export async function loadQueuedRows(
  replica: Replica,
  changes: readonly ChangeDraft[],
): Promise<void> {
  try {
    for (const [table, tableChanges] of groupItems(
      changes,
      change => change.table,
    )) {
      await replica.loadWhileExclusive(table, [
        ...new Set(tableChanges.map(change => change.bucketKey)),
      ]);
      for (const requiredTable of getEffects(table).flatMap(
        effect => effect.requiredTables,
      )) {
        await replica.loadWhileExclusive(requiredTable);
      }
    }
  } catch {
    // An unreadable replica is pulled again. It must not keep the queue from being stored or sent.
  }
}
