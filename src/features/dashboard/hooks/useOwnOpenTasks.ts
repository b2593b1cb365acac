import type { Task } from '../../../types';
import { useMyTasks } from '../../tasks';

/** Returns the tasks that the signed-in user can work on: those in progress, then the rest in the order of My Tasks. */
export function useOwnOpenTasks(): Task[] {
  const tasks = useMyTasks()
    .filter(({ section }) => section !== 'recentlyDone' && section !== 'onHold')
    .map(({ task }) => task);
  return [
    ...tasks.filter(task => task.status === 'in_progress'),
    ...tasks.filter(task => task.status !== 'in_progress'),
  ];
}
