import { isOpenTask } from '../../../domain/tasks';
import { useFormatter } from '../../../shared/hooks';
import type { CheckIn, Task, User } from '../../../types';
import { useSchedule } from '../../schedule';

export interface FieldAssignment {
  id: string;
  task: Task;
  /** Undefined if nobody is assigned to task. */
  user?: User;
  /** The latest of today. */
  checkIn?: CheckIn;
}

function selectCurrentTask(tasks: Task[]): Task {
  return (
    tasks.find(task => task.status === 'in_progress') ??
    tasks.find(isOpenTask) ??
    tasks[tasks.length - 1]
  );
}

/** Returns today's current task of each technician and of anyone who checked in, then the unassigned tasks. */
export function useFieldWork(): FieldAssignment[] {
  const { people, unassignedTasks } = useSchedule(useFormatter().today);
  const assignments = people
    .filter(
      ({ user, tasks, latestCheckIn }) =>
        tasks.length > 0 && (user.role === 'technician' || latestCheckIn),
    )
    .map(({ id, user, tasks, latestCheckIn }) => ({
      id,
      user,
      task: selectCurrentTask(tasks),
      checkIn: latestCheckIn,
    }));
  return [
    ...assignments,
    ...unassignedTasks.map(task => ({ id: task.id, task })),
  ];
}
