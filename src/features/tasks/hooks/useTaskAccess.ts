import { isTaskMember } from '../../../domain/tasks';
import { useCurrentUser, usePermissions } from '../../../shared/hooks';
import type { Task } from '../../../types';

export function useTaskAccess(task: Task) {
  const user = useCurrentUser();
  const permissions = usePermissions();
  const canManage = permissions.canAll('update', 'tasks');
  return { canManage, canWork: canManage || isTaskMember(task, user.id) };
}
