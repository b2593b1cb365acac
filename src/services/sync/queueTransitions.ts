import type { ChangeResult } from '../../types';
import {
  listUnsentChanges,
  type PendingUpload,
  type QueuedChange,
  type QueueState,
  type RejectedChange,
} from '../store/queueSlice';
import { createId } from './changeBuilders';
import { removeSupersededEdits, updateLostEdits } from './conflicts';

export type NewChange = Omit<QueuedChange, 'id' | 'sequenceNumber'>;

/** Appends changes under new change IDs. */
export function appendChanges(
  queue: QueueState,
  changes: NewChange[],
): QueueState {
  const lastNumber = Math.max(
    queue.changes.at(-1)?.sequenceNumber ?? 0,
    queue.acceptedSequenceNumber,
  );
  const numberedChanges = changes.map((change, index) => ({
    ...change,
    id: createId(),
    sequenceNumber: lastNumber + index + 1,
  }));
  return {
    ...queue,
    changes: queue.changes.concat(numberedChanges),
    lostEdits: removeSupersededEdits(queue.lostEdits, numberedChanges),
  };
}

/** Records a push's results, which are in the order of sentChanges. */
export function applyPushResults(
  queue: QueueState,
  sentChanges: QueuedChange[],
  results: ChangeResult[],
): QueueState {
  const rejections: RejectedChange[] = [];
  sentChanges.forEach((change, index) => {
    const { status, code = 'internal_error', field } = results[index];
    if (status === 'rejected') {
      rejections.push({ change, code, field });
    }
  });
  const rejectedChanges = new Set(rejections.map(({ change }) => change));
  const next = {
    ...queue,
    acceptedSequenceNumber: sentChanges[sentChanges.length - 1].sequenceNumber,
    lostEdits: updateLostEdits(queue.lostEdits, sentChanges, results),
  };
  // Unchanged lists keep their identity, so that nothing derived from them is computed or stored again.
  return rejections.length === 0
    ? next
    : {
        ...next,
        changes: queue.changes.filter(change => !rejectedChanges.has(change)),
        rejectedChanges: queue.rejectedChanges.concat(rejections),
      };
}

/** Drops the accepted changes, once a pull has brought their rows. */
export function removeAcceptedChanges(queue: QueueState): QueueState {
  return {
    ...queue,
    changes: listUnsentChanges(queue),
    acceptedSequenceNumber: 0,
  };
}

/** Receives rejected changes in order, and returns the changes to queue in their place. */
export type ChangeEditor = (rejectedChanges: QueuedChange[]) => NewChange[];

/** Queues the rejected changes of groupIds again as editChanges returns them, with their uploads. */
export function retryGroups(
  queue: QueueState,
  groupIds: ReadonlySet<string>,
  editChanges: ChangeEditor,
): QueueState {
  const isRetried = ({ change }: RejectedChange) =>
    groupIds.has(change.group.id);
  const rejectedChanges = queue.rejectedChanges
    .filter(isRetried)
    .map(({ change }) => change);
  const changes = editChanges(rejectedChanges);
  const rejectedInserts = indexInserts(rejectedChanges);
  const retriedInserts = indexInserts(changes);
  const uploads = queue.uploads.flatMap((upload): PendingUpload[] => {
    const { photo, fileName, group } = upload;
    if (!rejectedInserts.has(photo.id)) {
      return [groupIds.has(group.id) ? { photo, fileName, group } : upload];
    }
    // editChanges may have left the photo's row out, or moved it to another owner. Its file follows.
    const insert = retriedInserts.get(photo.id);
    return insert
      ? [
          {
            photo: { ...photo, owner_id: insert.row.owner_id as string },
            fileName,
            group: insert.group,
          },
        ]
      : [];
  });
  return appendChanges(
    {
      ...queue,
      uploads,
      rejectedChanges: queue.rejectedChanges.filter(
        rejection => !isRetried(rejection),
      ),
    },
    changes,
  );
}

/** Drops the rejected changes of groupIds, with the uploads that were refused or whose row was. */
export function discardGroups(
  queue: QueueState,
  groupIds: ReadonlySet<string>,
): QueueState {
  const uploads = queue.uploads.filter(
    upload => !(upload.rejectionCode && groupIds.has(upload.group.id)),
  );
  return retryGroups({ ...queue, uploads }, groupIds, () => []);
}

function indexInserts(changes: NewChange[]): Map<string, NewChange> {
  return new Map(
    changes
      .filter(change => change.op === 'insert')
      .map(change => [change.row.id, change]),
  );
}
