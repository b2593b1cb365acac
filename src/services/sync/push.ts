import { formatTimestamp } from '../../domain/dates';
import type { ChangeResult, PendingChange } from '../../types';
import { pushChanges } from '../api/endpoints/sync.api';
import { hasErrorCode, RequestError } from '../api/RequestError';
import { listUnsentChanges, type QueuedChange } from '../store/queueSlice';
import { addConflictNotice, type ConflictNotice } from './conflicts';
import { applyPushResults } from './queueTransitions';
import { updateQueue, type SyncContext } from './SyncContext';

const MAX_BATCH_CHANGE_COUNT = 500;
/** At three bytes a character, a batch stays under the server's 4 MB limit. */
const MAX_BATCH_LENGTH = 1_000_000;

/** Pushes until nothing is unsent, and then passes onConflicts one notice per record. */
export async function pushQueue(
  context: SyncContext,
  onConflicts: (notices: ConflictNotice[]) => void,
): Promise<void> {
  const notices = new Map<string, ConflictNotice>();
  try {
    for (
      let batch = takeBatch(context);
      batch.length > 0;
      batch = takeBatch(context)
    ) {
      const sentChanges = batch;
      const results = await sendBatch(context, sentChanges);
      await updateQueue(context, queue =>
        applyPushResults(queue, sentChanges, results),
      );
      sentChanges.forEach((change, index) =>
        addConflictNotice(notices, change, results[index]),
      );
    }
  } finally {
    if (notices.size > 0) {
      onConflicts([...notices.values()]);
    }
  }
}

function takeBatch({ store }: SyncContext): QueuedChange[] {
  const batch: QueuedChange[] = [];
  let batchLength = 0;
  for (const change of listUnsentChanges(store.getState().queue).slice(
    0,
    MAX_BATCH_CHANGE_COUNT,
  )) {
    batchLength += JSON.stringify(change).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.length > 0) {
      break;
    }
    batch.push(change);
  }
  return batch;
}

async function sendBatch(
  { api, services }: SyncContext,
  batch: QueuedChange[],
): Promise<ChangeResult[]> {
  try {
    const { results } = await pushChanges(api, {
      sent_at: formatTimestamp(services.getTime()),
      changes: batch.map(convertToPendingChange),
    });
    if (!batch.every((change, index) => results?.[index]?.id === change.id)) {
      throw new RequestError('unavailable');
    }
    return results;
  } catch (error) {
    // A change that exceeds the limit by itself must not block the changes behind it.
    if (batch.length === 1 && hasErrorCode(error, 'payload_too_large')) {
      return [{ id: batch[0].id, status: 'rejected', code: error.code }];
    }
    throw error;
  }
}

function convertToPendingChange(change: QueuedChange): PendingChange {
  const {
    id,
    table,
    op,
    row,
    queued_at,
    base_values,
    base_cursor,
    device_time_fields,
  } = change;
  return {
    id,
    table,
    op,
    row,
    queued_at,
    base_values,
    base_cursor,
    device_time_fields,
  };
}
