import { isOpenTask, isTaskMember } from '../../../domain/tasks';
import {
  useCurrentUser,
  usePermissions,
  useTasksOfProjects,
} from '../../../shared/hooks';
import type { Operation, Task } from '../../../types';

export function useOwnProjectTasks(projectId: string): Task[] {
  const user = useCurrentUser();
  return useTasksOfProjects([projectId]).filter(task =>
    isTaskMember(task, user.id),
  );
}

/** True if the user may apply operation to a project's rows of table. A field user needs an open task there. */
export function useCanWrite(
  operation: Operation,
  table: 'equipment' | 'string_tests',
  projectId: string,
): boolean {
  const permissions = usePermissions();
  const hasOpenTask = useOwnProjectTasks(projectId).some(isOpenTask);
  return (
    permissions.canAll(operation, table) ||
    (permissions.can(operation, table) && hasOpenTask)
  );
}
