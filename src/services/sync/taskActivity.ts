import { addDays } from '../../domain/dates';
import { isOpenTask } from '../../domain/tasks';
import type { LocalDate, Task } from '../../types';
import { getIdBucketKey, type Buckets } from '../store/buckets';
import type { RowEdit } from './rowEdits';

/** An open task counts as active until this date. */
export const OPEN_TASK_DATE: LocalDate = '9999-12-31';

/**
 * A part of the tasks table that loads by itself: the tasks of one project, or those of every
 * project with a task that is open, or that is due or was completed on activeSince or later.
 */
export type TaskScope = { projectId: string } | { activeSince: LocalDate };

/** An entry of the index that resolves activeSince to projects. */
export interface ProjectActivity {
  /** The project's ID. */
  id: string;
  /** The latest due_date or completed_at of its tasks, or OPEN_TASK_DATE. */
  lastActiveAt: string;
}

function getLastActiveAt(tasks: Task[]): string {
  const times = tasks.flatMap(task =>
    isOpenTask(task)
      ? OPEN_TASK_DATE
      : [task.due_date ?? '', task.completed_at ?? ''],
  );
  return times.reduce((latest, time) => (time > latest ? time : latest));
}

/** Returns the edits that bring the index up to date with tasksByProjectId. */
export function buildActivityEdits(
  tasksByProjectId: Buckets,
): RowEdit<ProjectActivity>[] {
  return Object.entries(tasksByProjectId).map(([id, bucket]) => {
    const tasks = Array.from(bucket.values()) as Task[];
    return {
      id,
      storageKey: getIdBucketKey(id),
      row:
        tasks.length > 0 ? { id, lastActiveAt: getLastActiveAt(tasks) } : null,
    };
  });
}

export function filterActiveSince(
  activities: ProjectActivity[],
  date: LocalDate,
): ProjectActivity[] {
  // completed_at is in UTC, which can be a day behind the company's time zone.
  const earliestDate = addDays(date, -1);
  return activities.filter(({ lastActiveAt }) => lastActiveAt >= earliestDate);
}
