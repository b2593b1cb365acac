import type { Permissions } from '../../../domain/permissions';
import type { StackParams } from '../../../shared/navigation';
import type { Project, TableName } from '../../../types';

export type ProjectTab = NonNullable<StackParams['ProjectDetail']['tab']>;

export interface ProjectTabProps {
  project: Project;
}

/** Returns the tabs whose data the user reads, by their role or through a task of their own in the project. */
export function listProjectTabs(
  permissions: Permissions,
  hasOwnTask: boolean,
): ProjectTab[] {
  const canRead = (table: TableName) =>
    hasOwnTask || permissions.canAll('read', table);
  const tabs: (ProjectTab | false)[] = [
    'overview',
    canRead('tasks') && 'tasks',
    canRead('project_materials') && 'materials',
    permissions.canReadField('projects', 'contract_value') && 'costs',
    canRead('photos') && 'photos',
  ];
  return tabs.filter(tab => tab !== false);
}
