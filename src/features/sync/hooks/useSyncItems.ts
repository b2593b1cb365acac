import { useMemo } from 'react';
import {
  selectLostEdits,
  selectPendingGroups,
  selectSyncErrors,
  type PendingGroup,
  type SyncError,
} from '../../../services/store/queueSelectors';
import type { LostEdit } from '../../../services/store/queueSlice';
import { useAppSelector } from '../../../shared/hooks';

export type SyncItem = { id: string } & (
  | { kind: 'error'; error: SyncError }
  | { kind: 'lostEdit'; edit: LostEdit }
  | { kind: 'pending'; group: PendingGroup }
);

/** Returns the Sync screen's list: errors, lost edits, and then pending groups in the order of the queue. */
export function useSyncItems() {
  const errors = useAppSelector(selectSyncErrors);
  const lostEdits = useAppSelector(selectLostEdits);
  const pendingGroups = useAppSelector(selectPendingGroups);
  const items = useMemo(
    () => [
      ...errors.map((error): SyncItem => ({
        id: `error/${error.group.id}`,
        kind: 'error',
        error,
      })),
      ...lostEdits.map((edit): SyncItem => ({
        id: edit.id,
        kind: 'lostEdit',
        edit,
      })),
      ...pendingGroups.map((group): SyncItem => ({
        id: group.id,
        kind: 'pending',
        group,
      })),
    ],
    [errors, lostEdits, pendingGroups],
  );
  return { items, errors, pendingCount: pendingGroups.length };
}
