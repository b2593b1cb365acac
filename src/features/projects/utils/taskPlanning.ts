import { groupItems } from '../../../domain/collections';
import { addDays, countDaysBetween } from '../../../domain/dates';
import { STAGES } from '../../../domain/progress';
import { isOpenTask } from '../../../domain/tasks';
import type { LocalDate, Task } from '../../../types';

/** Returns tasks by stage, then service tasks, with the finished sections last. Each section keeps its order. */
export function sortByStage(tasks: readonly Task[]): Task[] {
  const tasksByStage = groupItems(tasks, task =>
    task.ticket_id ? null : task.stage,
  );
  const sections = [...STAGES, null].map(
    stage => tasksByStage.get(stage) ?? [],
  );
  return [
    ...sections.filter(section => section.some(isOpenTask)),
    ...sections.filter(section => !section.some(isOpenTask)),
  ].flat();
}

export function findEarliestDueDate(tasks: readonly Task[]): LocalDate | null {
  return tasks.flatMap(task => task.due_date ?? []).sort()[0] ?? null;
}

/** Returns the new due date of each task. With keepsGaps, the earliest moves to date and the others by as many days. */
export function calculateDueDates(
  tasks: readonly Task[],
  date: LocalDate,
  keepsGaps: boolean,
): LocalDate[] {
  const shiftDays = countDaysBetween(findEarliestDueDate(tasks) ?? date, date);
  return tasks.map(task =>
    keepsGaps && task.due_date ? addDays(task.due_date, shiftDays) : date,
  );
}
