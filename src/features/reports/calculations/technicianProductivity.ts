import Big from 'big.js';
import { groupItems, indexById } from '../../../domain/collections';
import { MILLISECONDS_PER_HOUR } from '../../../domain/dates';
import { compareByName } from '../../../domain/ordering';
import { groupByMemberId } from '../../../domain/tasks';
import { calculateDuration } from '../../../domain/timeEntries';
import type {
  LocalDate,
  Task,
  TimeEntry,
  Timestamp,
  User,
} from '../../../types';
import {
  getDayEnd,
  getInstantRange,
  isInInstantRange,
  type ReportPeriod,
} from '../utils/ranges';
import type { TableRows } from '../utils/tableRows';
import { calculateShare, sumFields } from './aggregates';

export const PRODUCTIVITY_TABLES = [
  'users',
  'tasks',
  'time_entries',
  'check_ins',
] as const;

export const PRODUCTIVITY_FIELDS = [
  'taskCount',
  'hours',
  'onTimePercent',
  'checkInCount',
] as const;

type CompletedTask = Task & { completed_at: Timestamp };

interface Productivity {
  taskCount: number;
  hours: Big;
  /** The share of the tasks with a due date. Null if there are none. */
  onTimePercent: Big | null;
  checkInCount: number;
}

export interface TechnicianLine extends Productivity {
  id: string;
  user: User;
  tasks: CompletedTask[];
}

/** Returns a function that measures the share of tasks completed by the end of their due date in timeZone. */
function buildOnTimeCalculator(
  timeZone: string,
): (tasks: readonly CompletedTask[]) => Big | null {
  const deadlines = new Map<LocalDate, Timestamp>();
  const getDeadline = (dueDate: LocalDate) => {
    const deadline = deadlines.get(dueDate) ?? getDayEnd(dueDate, timeZone);
    deadlines.set(dueDate, deadline);
    return deadline;
  };
  return tasks =>
    calculateShare(
      tasks.filter(
        task => task.due_date && task.completed_at < getDeadline(task.due_date),
      ).length,
      tasks.filter(task => task.due_date).length,
    );
}

/** A timer that still runs counts up to the completion of its task, where the server will end it. */
function sumHours(
  entries: readonly TimeEntry[],
  tasksById: ReadonlyMap<string, CompletedTask>,
): Big {
  const duration = entries.reduce((sum, entry) => {
    const endedAt =
      entry.ended_at ??
      tasksById.get(entry.task_id)?.completed_at ??
      entry.started_at;
    return sum + calculateDuration(entry, Date.parse(endedAt));
  }, 0);
  return Big(duration).div(MILLISECONDS_PER_HOUR).round(2);
}

/** lines has the technician with the most tasks first. A task with several technicians counts once in total. */
export function calculateTechnicianProductivity(
  rows: TableRows<(typeof PRODUCTIVITY_TABLES)[number]>,
  { range, timeZone }: ReportPeriod,
): { lines: TechnicianLine[]; total: Productivity } {
  const instants = getInstantRange(range, timeZone);
  const completedTasks = rows.tasks.filter(
    (task): task is CompletedTask =>
      task.status === 'done' && isInInstantRange(task.completed_at, instants),
  );
  const tasksById = indexById(completedTasks);
  const groupByUserId = <Work extends { task_id: string; user_id: string }>(
    work: readonly Work[],
  ) =>
    groupItems(
      work.filter(row => tasksById.has(row.task_id)),
      row => row.user_id,
    );
  const timeEntries = groupByUserId(rows.time_entries);
  const checkIns = groupByUserId(rows.check_ins);
  const assignments = groupByMemberId(completedTasks);
  const calculateOnTimePercent = buildOnTimeCalculator(timeZone);

  const lines = rows.users
    .filter(user => user.role === 'technician')
    .filter(
      user => (user.active && !user.invite_pending) || assignments.has(user.id),
    )
    .map(user => {
      const tasks = assignments.get(user.id) ?? [];
      return {
        id: user.id,
        user,
        tasks,
        taskCount: tasks.length,
        hours: sumHours(timeEntries.get(user.id) ?? [], tasksById),
        onTimePercent: calculateOnTimePercent(tasks),
        checkInCount: checkIns.get(user.id)?.length ?? 0,
      };
    })
    .sort(
      (first, second) =>
        second.taskCount - first.taskCount ||
        compareByName(first.user, second.user),
    );

  const distinctTasks = [...new Set(lines.flatMap(line => line.tasks))];
  const sums = sumFields(lines, ['hours', 'checkInCount']);
  return {
    lines,
    total: {
      taskCount: distinctTasks.length,
      hours: sums.hours,
      onTimePercent: calculateOnTimePercent(distinctTasks),
      checkInCount: sums.checkInCount.toNumber(),
    },
  };
}
