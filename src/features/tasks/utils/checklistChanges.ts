import {
  buildDelete,
  buildInsert,
  buildUpdate,
  type ChangeDraft,
} from '../../../services/sync';
import type {
  ChecklistItem,
  Task,
  TemplateChecklistItem,
} from '../../../types';
import { getTaskReference } from './workChanges';

/** A step in the checklist editor. A step of a saved task carries its row. */
export interface ChecklistStep extends TemplateChecklistItem {
  row?: ChecklistItem;
}

export function convertToStep(row: ChecklistItem): Required<ChecklistStep> {
  const { label, kind, required, unit, min_value, max_value } = row;
  return { label, kind, required, unit, min_value, max_value, row };
}

/** Returns the changes that turn storedItems, the checklist of task, into steps. */
export function buildChecklistChanges(
  task: Pick<Task, 'id' | 'project_id'>,
  storedItems: readonly ChecklistItem[],
  steps: readonly ChecklistStep[],
): ChangeDraft[] {
  const deletes = storedItems
    .filter(item => !steps.some(step => step.row?.id === item.id))
    .map(item => buildDelete('checklist_items', item));
  const writes = steps.map(({ row, ...step }, index) => {
    const values = { ...step, sort_index: index };
    return row
      ? buildUpdate('checklist_items', row, values)
      : buildInsert('checklist_items', {
          ...values,
          ...getTaskReference(task),
        });
  });
  return [...deletes, ...writes];
}
