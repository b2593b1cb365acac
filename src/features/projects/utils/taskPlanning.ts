import { addDays, countDaysBetween } from '../../../domain/dates';
import { STAGES } from '../../../domain/progress';
import type { LocalDate, Task } from '../../../types';

/** Returns tasks by stage with service tasks last, keeping their order within each. */
export function sortByStage(tasks: readonly Task[]): Task[] {
  const getIndex = (task: Task) =>
    task.ticket_id ? STAGES.length : STAGES.indexOf(task.stage);
  return [...tasks].sort((first, second) => getIndex(first) - getIndex(second));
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
