import { getRecordName } from '../../domain/recordNames';
import type { RecordKey } from '../../types';
import type {
  ChangeDraft,
  PendingUpload,
  QueueState,
} from '../store/queueSlice';
import { isEmptyUpdate } from './changeBuilders';
import { appendChanges, type NewChange } from './queueTransitions';
import type { TableReader } from './TableReader';

/** One user action. */
export interface Edit {
  changes: ChangeDraft[];
  /** The record that the user acted on. Defaults to the row of the first change. */
  group?: RecordKey;
  /** Files to upload for the photo rows among changes. */
  uploads?: Omit<PendingUpload, 'group'>[];
}

type EditTime = Pick<NewChange, 'queued_at' | 'base_cursor'>;

/** Appends the changes and uploads of edits. Deleting a photo drops its upload. */
export function appendEdits(
  queue: QueueState,
  edits: Edit[],
  editTime: EditTime,
  reader: TableReader,
): QueueState {
  const getRowName = ({ table, row, bucketKey }: ChangeDraft) =>
    getRecordName(row) ??
    getRecordName(reader.getRow(table, row.id, bucketKey));
  const changes: NewChange[] = [];
  const uploads: PendingUpload[] = [];
  for (const edit of edits.filter(({ changes: drafts }) => drafts.length > 0)) {
    const group = edit.group ?? {
      table: edit.changes[0].table,
      id: edit.changes[0].row.id,
    };
    const groupDraft = edit.changes.find(draft => draft.row.id === group.id);
    const groupName = groupDraft
      ? getRowName(groupDraft)
      : getRecordName(reader.getRow(group.table, group.id));
    for (const draft of edit.changes.filter(change => !isEmptyUpdate(change))) {
      changes.push({
        ...draft,
        ...editTime,
        group,
        groupName,
        rowName: getRowName(draft),
      });
    }
    edit.uploads?.forEach(upload => uploads.push({ ...upload, group }));
  }
  const deletedIds = new Set(
    changes
      .filter(change => change.op === 'delete')
      .map(change => change.row.id),
  );
  return {
    ...appendChanges(queue, changes),
    uploads: queue.uploads
      .filter(upload => !deletedIds.has(upload.photo.id))
      .concat(uploads),
  };
}
