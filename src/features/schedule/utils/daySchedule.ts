import { groupItems } from '../../../domain/collections';
import { compareByName } from '../../../domain/ordering';
import { groupByMemberId } from '../../../domain/tasks';
import type {
  CheckIn,
  LeaveRequest,
  LocalDate,
  Task,
  User,
} from '../../../types';

/** One person's day. */
export interface PersonSchedule {
  id: string;
  user: User;
  tasks: Task[];
  latestCheckIn?: CheckIn;
  leave?: LeaveRequest;
}

interface DayRecords {
  users: readonly User[];
  tasks: readonly Task[];
  /** Latest first. */
  checkIns: readonly CheckIn[];
  findLeave(userId: string): LeaveRequest | undefined;
}

/** A task is scheduled on its due date and, while it is in progress, today too. */
export function isScheduledOn(
  task: Task,
  date: LocalDate,
  today: LocalDate,
): boolean {
  return (
    task.status !== 'cancelled' &&
    (task.due_date === date ||
      (date === today && task.status === 'in_progress'))
  );
}

/** Orders people with tasks first, then those who are free, then those on leave. */
function getRank({ tasks, leave }: PersonSchedule): number {
  if (tasks.length > 0) {
    return 0;
  }
  return leave ? 2 : 1;
}

/** Returns the day of every active technician, and of anyone else with a task, a check-in or leave. */
export function buildPersonSchedules({
  users,
  tasks,
  checkIns,
  findLeave,
}: DayRecords): PersonSchedule[] {
  const tasksByUserId = groupByMemberId(tasks);
  const checkInsByUserId = groupItems(checkIns, checkIn => checkIn.user_id);
  return users
    .map(user => ({
      id: user.id,
      user,
      tasks: tasksByUserId.get(user.id) ?? [],
      latestCheckIn: checkInsByUserId.get(user.id)?.[0],
      leave: findLeave(user.id),
    }))
    .filter(isListed)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        compareByName(first.user, second.user),
    );
}

function isListed({
  user,
  tasks,
  latestCheckIn,
  leave,
}: PersonSchedule): boolean {
  const hasWork = tasks.length > 0 || latestCheckIn !== undefined;
  return (
    hasWork ||
    (user.active && (user.role === 'technician' || leave !== undefined))
  );
}
