import { createSelector } from '@reduxjs/toolkit';
import type { ErrorCode, RecordKey } from '../../types';
import {
  listUnsentChanges,
  type PendingUpload,
  type QueuedChange,
  type RejectedChange,
} from './queueSlice';
import type { AppState } from './store';

/** A group's rejected changes and refused uploads. They are retried or discarded together. */
export interface SyncError {
  group: RecordKey;
  /** The code of the first refusal; the later ones usually follow from it. */
  code: ErrorCode;
  rejectedChanges: RejectedChange[];
  refusedUploads: PendingUpload[];
}

/** A record with work that the server has not yet received. */
export interface PendingGroup extends RecordKey {
  changes: QueuedChange[];
  uploads: PendingUpload[];
}

const selectQueue = (state: AppState) => state.queue;

/** The banner counts them. An upload that a refusal holds back belongs to a sync error instead. */
export const selectPendingGroups = createSelector([selectQueue], queue => {
  const groups = new Map<string, PendingGroup>();
  const getGroup = ({ table, id }: RecordKey) => {
    const group = groups.get(id) ?? { table, id, changes: [], uploads: [] };
    groups.set(id, group);
    return group;
  };
  for (const change of listUnsentChanges(queue)) {
    getGroup(change.group).changes.push(change);
  }
  const rejectedRowIds = new Set(
    queue.rejectedChanges.map(({ change }) => change.row.id),
  );
  for (const upload of queue.uploads) {
    if (!upload.rejectionCode && !rejectedRowIds.has(upload.photo.id)) {
      getGroup(upload.group).uploads.push(upload);
    }
  }
  return [...groups.values()];
});

/** The IDs of the pending rows and of their groups. */
export const selectPendingIds = createSelector(
  [selectPendingGroups],
  groups => {
    const ids = new Set<string>();
    for (const { id, changes, uploads } of groups) {
      ids.add(id);
      changes.forEach(change => ids.add(change.row.id));
      uploads.forEach(upload => ids.add(upload.photo.id));
    }
    return ids;
  },
);

/** The lost edits whose change has left the queue, which means that a pull has brought the winning value. */
export const selectLostEdits = createSelector(
  [
    (state: AppState) => state.queue.lostEdits,
    (state: AppState) => state.queue.changes,
  ],
  (lostEdits, changes) => {
    const queuedIds = new Set(
      lostEdits.length > 0 ? changes.map(change => change.id) : [],
    );
    return lostEdits.filter(edit => !queuedIds.has(edit.change.id));
  },
);

export const selectSyncErrors = createSelector(
  [
    (state: AppState) => state.queue.rejectedChanges,
    (state: AppState) => state.queue.uploads,
  ],
  (rejectedChanges, uploads) => {
    const errors = new Map<string, SyncError>();
    const getError = (group: RecordKey, code: ErrorCode) => {
      const error = errors.get(group.id) ?? {
        group,
        code,
        rejectedChanges: [],
        refusedUploads: [],
      };
      errors.set(group.id, error);
      return error;
    };
    for (const rejection of rejectedChanges) {
      getError(rejection.change.group, rejection.code).rejectedChanges.push(
        rejection,
      );
    }
    for (const upload of uploads) {
      if (upload.rejectionCode) {
        getError(upload.group, upload.rejectionCode).refusedUploads.push(
          upload,
        );
      }
    }
    return [...errors.values()];
  },
);
