import { createSelector } from '@reduxjs/toolkit';
import type { ErrorCode, RecordKey } from '../../types';
import {
  listUnsentChanges,
  type PendingUpload,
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

const selectQueue = (state: AppState) => state.queue;

/** The unsent changes and the uploads that are not held back by a refusal. */
const selectPendingWork = createSelector([selectQueue], queue => {
  const rejectedRowIds = new Set(
    queue.rejectedChanges.map(({ change }) => change.row.id),
  );
  return [
    ...listUnsentChanges(queue).map(({ group, row }) => ({
      group,
      rowId: row.id,
    })),
    ...queue.uploads
      .filter(
        upload => !upload.rejectionCode && !rejectedRowIds.has(upload.photo.id),
      )
      .map(({ group, photo }) => ({ group, rowId: photo.id })),
  ];
});

/** The records with work that the server has not yet received. The banner counts them. */
export const selectPendingGroups = createSelector([selectPendingWork], work => [
  ...new Map(work.map(({ group }) => [group.id, group])).values(),
]);

/** The IDs of the pending rows and of their groups. */
export const selectPendingIds = createSelector(
  [selectPendingWork],
  work => new Set(work.flatMap(({ group, rowId }) => [group.id, rowId])),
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
