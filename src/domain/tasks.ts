import type { LocalDate, Project, Task, TaskStatus, User } from '../types';
import { compareOldestFirst, compareText } from './ordering';
import { STAGES } from './progress';
import { isStoppedProject } from './projects';

export type TransitionKind = 'work' | 'cancel' | 'reopen' | 'invalid';

type TaskMembers = Pick<Task, 'assignee_id' | 'crew_ids'>;

/** The statuses that Start, Pause and Complete reach from each status. */
const WORK_TRANSITIONS: Record<TaskStatus, readonly TaskStatus[]> = {
  todo: ['in_progress'],
  in_progress: ['paused', 'done'],
  paused: ['in_progress', 'done'],
  done: [],
  cancelled: [],
};

/** Decides between concurrent transitions: the higher value wins. */
const STATUS_PRECEDENCE: Record<TaskStatus, number> = {
  todo: 0,
  in_progress: 1,
  paused: 1,
  cancelled: 2,
  done: 3,
};

export function isOpenTask({ status }: Pick<Task, 'status'>): boolean {
  return status !== 'done' && status !== 'cancelled';
}

export function isPastDue(
  task: Pick<Task, 'status' | 'due_date'>,
  today: LocalDate,
): boolean {
  return isOpenTask(task) && task.due_date !== null && task.due_date < today;
}

/** True if task is open and past its due date, in a project that is not on hold, cancelled or deleted. */
export function isOverdueTask(
  task: Pick<Task, 'status' | 'due_date'>,
  project: Pick<Project, 'status'> | undefined,
  today: LocalDate,
): boolean {
  return (
    isPastDue(task, today) &&
    project !== undefined &&
    !isStoppedProject(project)
  );
}

export function isTaskMember(task: TaskMembers, userId: string): boolean {
  return task.assignee_id === userId || task.crew_ids.includes(userId);
}

/** Returns the assignee, then the crew, without repeats. */
export function listMemberIds(task: TaskMembers): string[] {
  const { assignee_id: assigneeId, crew_ids: crewIds } = task;
  if (crewIds.length === 0) {
    return assigneeId ? [assigneeId] : [];
  }
  return [...new Set(assigneeId ? [assigneeId, ...crewIds] : crewIds)];
}

/** A task with several members is listed under each of them. */
export function groupByMemberId<Item extends TaskMembers>(
  tasks: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const task of tasks) {
    for (const userId of listMemberIds(task)) {
      const group = groups.get(userId) ?? [];
      group.push(task);
      groups.set(userId, group);
    }
  }
  return groups;
}

export function isAssignableUser(user: Pick<User, 'active' | 'role'>): boolean {
  return user.active && user.role !== 'hr';
}

/** Orders tasks by due date with undated ones last, then by stage and age. */
export function compareByDueDate(first: Task, second: Task): number {
  return (
    compareText(first.due_date, second.due_date) ||
    STAGES.indexOf(first.stage) - STAGES.indexOf(second.stage) ||
    compareOldestFirst(first, second)
  );
}

export function getReopenedStatus(task: Pick<Task, 'started_at'>): TaskStatus {
  return task.started_at ? 'paused' : 'todo';
}

export function classifyTransition(
  base: TaskStatus,
  proposed: TaskStatus,
): TransitionKind {
  if (WORK_TRANSITIONS[base].includes(proposed)) {
    return 'work';
  }
  if (isOpenTask({ status: base })) {
    return proposed === 'cancelled' ? 'cancel' : 'invalid';
  }
  return isOpenTask({ status: proposed }) ? 'reopen' : 'invalid';
}

/**
 * Returns a task's status after the transition from base to proposed, provided that the
 * transition is valid and later than the change that set stored.
 */
export function mergeStatus(
  base: TaskStatus,
  stored: TaskStatus,
  proposed: TaskStatus,
): TaskStatus {
  const wins =
    classifyTransition(base, proposed) === 'reopen'
      ? !isOpenTask({ status: stored })
      : STATUS_PRECEDENCE[proposed] >= STATUS_PRECEDENCE[stored];
  return wins ? proposed : stored;
}
