import Big from 'big.js';
import { addDays } from '../../../domain/dates';
import { compareOldestFirst } from '../../../domain/ordering';
import { STAGES } from '../../../domain/progress';
import {
  buildInsert,
  createId,
  type ChangeDraft,
} from '../../../services/sync';
import type { LocalDate, ProjectTemplate, TemplateTask } from '../../../types';

const MAX_RESIDENTIAL_KWP = 30;
const BUILT_IN_TEMPLATE_COUNT = 2;

export function compareTemplateTasks(
  first: TemplateTask,
  second: TemplateTask,
): number {
  return (
    STAGES.indexOf(first.stage) - STAGES.indexOf(second.stage) ||
    first.due_offset_days - second.due_offset_days
  );
}

/** Returns the days from a project's start to the last due date of template. */
export function countTemplateDays(template: ProjectTemplate): number {
  return Math.max(0, ...template.tasks.map(task => task.due_offset_days));
}

export function getTemplateEndDate(
  template: ProjectTemplate,
  startDate: LocalDate,
): LocalDate {
  return addDays(startDate, countTemplateDays(template));
}

/** Of the company's two oldest templates, returns the shorter for a residential size and the longer otherwise. */
export function suggestTemplate(
  templates: readonly ProjectTemplate[],
  systemKwp: string | null,
): ProjectTemplate | undefined {
  const candidates = [...templates]
    .sort(compareOldestFirst)
    .slice(0, BUILT_IN_TEMPLATE_COUNT)
    .sort(
      (first, second) => countTemplateDays(first) - countTemplateDays(second),
    );
  return candidates.at(Big(systemKwp ?? 0).gt(MAX_RESIDENTIAL_KWP) ? -1 : 0);
}

/** Returns the inserts of the tasks of template and their checklist items, for a project that starts on startDate. */
export function buildTemplateChanges(
  template: ProjectTemplate,
  projectId: string,
  startDate: LocalDate,
): ChangeDraft[] {
  // Lists break ties by ID, so ascending IDs keep the tasks of one day in the template's order.
  const taskIds = template.tasks.map(() => createId()).sort();
  const taskInserts = template.tasks.map((task, index) =>
    buildInsert('tasks', {
      id: taskIds[index],
      project_id: projectId,
      title: task.title,
      stage: task.stage,
      due_date: addDays(startDate, task.due_offset_days),
    }),
  );
  const checklistInserts = template.tasks.flatMap((task, index) =>
    task.checklist.map((item, sortIndex) =>
      buildInsert('checklist_items', {
        ...item,
        task_id: taskIds[index],
        project_id: projectId,
        sort_index: sortIndex,
      }),
    ),
  );
  return [...taskInserts, ...checklistInserts];
}
