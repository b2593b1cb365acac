import type { ChangeResult } from '../../types';
import {
  listUnsentChanges,
  type LostEdit,
  type PendingUpload,
  type QueuedChange,
  type QueueState,
  type RejectedChange,
} from '../store/queueSlice';
import { createId } from './changeBuilders';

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
  return { ...queue, changes: queue.changes.concat(numberedChanges) };
}

/** Records a push's results, which are in the order of sentChanges. */
export function applyPushResults(
  queue: QueueState,
  sentChanges: QueuedChange[],
  results: ChangeResult[],
): QueueState {
  const rejections: RejectedChange[] = [];
  const lostEdits = new Map(queue.lostEdits.map(edit => [edit.id, edit]));
  sentChanges.forEach((change, index) => {
    const { status, code = 'internal_error', field, conflict } = results[index];
    if (status === 'rejected') {
      rejections.push({ change, code, field });
    } else if (conflict?.winner === 'server') {
      buildLostEdits(change, conflict.fields).forEach(edit =>
        lostEdits.set(edit.id, edit),
      );
    }
  });
  const rejectedChanges = new Set(rejections.map(({ change }) => change));
  const next = {
    ...queue,
    acceptedSequenceNumber: sentChanges[sentChanges.length - 1].sequenceNumber,
    lostEdits: [...lostEdits.values()],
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

function buildLostEdits(
  { table, row, bucketKey, group }: QueuedChange,
  fields: string[],
): LostEdit[] {
  return fields
    .filter(field => !(table === 'tasks' && field === 'status'))
    .map(field => ({
      id: `${row.id}/${field}`,
      table,
      rowId: row.id,
      bucketKey,
      group,
      field,
      value: row[field],
    }));
}

/** Drops the accepted changes, once a pull has brought their rows. */
export function removeAcceptedChanges(queue: QueueState): QueueState {
  return {
    ...queue,
    changes: listUnsentChanges(queue),
    acceptedSequenceNumber: 0,
  };
}

function removeRejectedChanges(queue: QueueState, groupId: string): QueueState {
  return {
    ...queue,
    rejectedChanges: queue.rejectedChanges.filter(
      ({ change }) => change.group.id !== groupId,
    ),
  };
}

function listRejectedChanges(
  queue: QueueState,
  groupId: string,
): QueuedChange[] {
  return queue.rejectedChanges
    .map(({ change }) => change)
    .filter(change => change.group.id === groupId);
}

/** Queues a group's rejected changes and refused uploads again, each change as editChange returns it. */
export function retryGroup(
  queue: QueueState,
  groupId: string,
  editChange: (change: QueuedChange) => NewChange,
): QueueState {
  const changes = listRejectedChanges(queue, groupId).map(editChange);
  const uploads = queue.uploads.map(upload =>
    upload.group.id === groupId ? buildRetriedUpload(upload, changes) : upload,
  );
  return appendChanges(
    { ...removeRejectedChanges(queue, groupId), uploads },
    changes,
  );
}

/** An edit may have moved the photo's row to another owner; its file follows. */
function buildRetriedUpload(
  { photo, fileName, group }: PendingUpload,
  changes: NewChange[],
): PendingUpload {
  const insert = changes.find(
    change => change.op === 'insert' && change.row.id === photo.id,
  );
  return insert
    ? {
        photo: { ...photo, owner_id: insert.row.owner_id as string },
        fileName,
        group: insert.group,
      }
    : { photo, fileName, group };
}

/** Drops a group's rejected changes, with the uploads that were refused or whose row was. */
export function discardGroup(queue: QueueState, groupId: string): QueueState {
  const rowIds = new Set(
    listRejectedChanges(queue, groupId).map(change => change.row.id),
  );
  const isDiscarded = (upload: PendingUpload) =>
    upload.group.id === groupId &&
    (upload.rejectionCode !== undefined || rowIds.has(upload.photo.id));
  return {
    ...removeRejectedChanges(queue, groupId),
    uploads: queue.uploads.filter(upload => !isDiscarded(upload)),
  };
}
