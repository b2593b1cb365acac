import { indexById } from '../../domain/collections';
import type { ChangeResult } from '../../types';
import type { LostEdit, QueuedChange } from '../store/queueSlice';

/** In rising order of importance. After statusLost there is no value to offer again; after lost there is. */
const OUTCOMES = ['merged', 'won', 'statusLost', 'lost'] as const;

/** How an accepted change met someone else's edit of the same record. */
export interface ConflictNotice {
  outcome: (typeof OUTCOMES)[number];
  change: QueuedChange;
}

/** Reading one notification on two phones is no conflict to its user. */
function isReported(change: QueuedChange): boolean {
  return change.table !== 'notifications';
}

function listLostFields(
  change: QueuedChange,
  { conflict }: ChangeResult,
): string[] {
  return conflict?.winner === 'server' && isReported(change)
    ? conflict.fields.filter(
        field => !(change.table === 'tasks' && field === 'status'),
      )
    : [];
}

function getOutcome(
  change: QueuedChange,
  result: ChangeResult,
): ConflictNotice['outcome'] | undefined {
  switch (result.conflict?.winner) {
    case 'server':
      return listLostFields(change, result).length > 0 ? 'lost' : 'statusLost';
    case 'client':
      return 'won';
    default:
      return result.merged ? 'merged' : undefined;
  }
}

/** Keeps in noticesByGroupId the most important notice of change's group. */
export function addConflictNotice(
  noticesByGroupId: Map<string, ConflictNotice>,
  change: QueuedChange,
  result: ChangeResult,
): void {
  const outcome = isReported(change) && getOutcome(change, result);
  const previous = noticesByGroupId.get(change.group.id);
  if (
    outcome &&
    (!previous ||
      OUTCOMES.indexOf(outcome) > OUTCOMES.indexOf(previous.outcome))
  ) {
    noticesByGroupId.set(change.group.id, { outcome, change });
  }
}

function getEditId(change: QueuedChange, field: string): string {
  return `${change.row.id}/${field}`;
}

function listEditIds(change: QueuedChange): string[] {
  return Object.keys(change.row).map(field => getEditId(change, field));
}

/** Drops the lost edits of the fields that the user sets again in changes. */
export function removeSupersededEdits(
  lostEdits: LostEdit[],
  changes: QueuedChange[],
): LostEdit[] {
  if (lostEdits.length === 0) {
    return lostEdits;
  }
  const editIds = new Set(changes.flatMap(listEditIds));
  return lostEdits.filter(edit => !editIds.has(edit.id));
}

/** Keeps one lost edit per field: that of its latest accepted change, if that change lost. */
export function updateLostEdits(
  lostEdits: LostEdit[],
  sentChanges: QueuedChange[],
  results: ChangeResult[],
): LostEdit[] {
  const editsById = indexById(lostEdits);
  sentChanges.forEach((change, index) => {
    if (results[index].status === 'accepted') {
      listEditIds(change).forEach(id => editsById.delete(id));
    }
    for (const field of listLostFields(change, results[index])) {
      const id = getEditId(change, field);
      editsById.set(id, { id, change, field });
    }
  });
  return [...editsById.values()];
}
