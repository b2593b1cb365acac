import type { TFunction } from 'i18next';
import { isPartitioned } from '../../../services/store/buckets';
import type { SyncError } from '../../../services/store/queueSelectors';
import type { QueuedChange } from '../../../services/store/queueSlice';
import {
  buildInsert,
  buildUpdate,
  type ChangeDraft,
} from '../../../services/sync';
import type { NewChange } from '../../../services/sync/queueTransitions';
import { describeAnswer } from '../../../shared/utils';
import type { ChecklistItem, Task } from '../../../types';

type AnswerValues = Partial<Pick<ChecklistItem, 'answer' | 'skip_reason'>>;

function isAnswer({ table, op, row }: QueuedChange): boolean {
  return (
    table === 'checklist_items' &&
    op === 'update' &&
    ('answer' in row || 'skip_reason' in row)
  );
}

/** True if error holds work on a task that the server had, and could not find. */
export function hasMovableWork({ group, rejectedChanges }: SyncError): boolean {
  return (
    group.table === 'tasks' &&
    !rejectedChanges.some(
      ({ change }) => change.table === 'tasks' && change.op === 'insert',
    ) &&
    rejectedChanges.some(
      ({ change, code }) =>
        code === 'not_found' && (change.op === 'insert' || isAnswer(change)),
    )
  );
}

/**
 * Moves a deleted task's changes to task. An answer goes to the unanswered item of checklist that has
 * the same label, and otherwise becomes a note. The changes of the deleted task's own row are dropped.
 */
export function moveWorkToTask(
  changes: QueuedChange[],
  task: Task,
  checklist: readonly ChecklistItem[],
  t: TFunction,
): NewChange[] {
  const latestAnswers = new Map(
    changes.filter(isAnswer).map(change => [change.row.id, change]),
  );
  const findItem = (deletedItemId: unknown) => {
    const label = latestAnswers.get(String(deletedItemId))?.rowName;
    return checklist.find(item => item.label === label && item.answer === null);
  };
  const moveChange = (change: QueuedChange): ChangeDraft[] => {
    if (isAnswer(change)) {
      return latestAnswers.get(change.row.id) === change
        ? moveAnswer(change, task, findItem(change.row.id), t)
        : [];
    }
    return change.table === 'tasks'
      ? []
      : [moveRow(change, task, findItem(change.row.checklist_item_id))];
  };
  return changes.flatMap(change =>
    moveChange(change).map(draft => ({
      ...draft,
      group: { table: 'tasks' as const, id: task.id },
      groupName: task.title,
      queued_at: change.queued_at,
      base_cursor: change.base_cursor,
    })),
  );
}

function moveAnswer(
  { row, rowName }: QueuedChange,
  task: Task,
  item: ChecklistItem | undefined,
  t: TFunction,
): ChangeDraft[] {
  const { answer = null, skip_reason = null } = row as AnswerValues;
  const text = answer ? describeAnswer(answer, t) : skip_reason;
  if (!text) {
    return [];
  }
  return [
    item
      ? buildUpdate('checklist_items', item, { answer, skip_reason })
      : buildInsert('task_notes', {
          task_id: task.id,
          project_id: task.project_id,
          body: `${rowName ?? t('fields.answer')}: ${text}`,
        }),
  ];
}

function moveRow(
  change: QueuedChange,
  task: Task,
  item: ChecklistItem | undefined,
): ChangeDraft {
  const references = {
    task_id: task.id,
    owner_id: task.id,
    project_id: task.project_id,
    checklist_item_id: item?.id ?? null,
  };
  const sentReferences = Object.entries(references).filter(
    ([field]) => field in change.row,
  );
  return {
    ...change,
    row: { ...change.row, ...Object.fromEntries(sentReferences) },
    localValues: { ...change.localValues, project_id: task.project_id },
    bucketKey: isPartitioned(change.table) ? task.project_id : change.bucketKey,
  };
}
