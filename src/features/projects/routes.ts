import { isAdmin } from '../../domain/users';
import type { RouteDefinition } from '../../shared/navigation';
import { ProjectDetailScreen } from './screens/ProjectDetailScreen';
import { ProjectFormScreen } from './screens/ProjectFormScreen';
import { ProjectListScreen } from './screens/ProjectListScreen';
import { ProjectOverrideScreen } from './screens/ProjectOverrideScreen';
import { TaskPlanningScreen } from './screens/TaskPlanningScreen';

export const projectRoutes: RouteDefinition[] = [
  {
    name: 'Projects',
    component: ProjectListScreen,
    isAllowed: permissions => permissions.can('read', 'projects'),
  },
  {
    name: 'ProjectDetail',
    component: ProjectDetailScreen,
    isAllowed: permissions => permissions.can('read', 'projects'),
  },
  {
    name: 'ProjectForm',
    component: ProjectFormScreen,
    isAllowed: permissions => permissions.can('insert', 'projects'),
  },
  {
    name: 'ProjectOverride',
    component: ProjectOverrideScreen,
    isAllowed: isAdmin,
  },
  {
    name: 'TaskPlanning',
    component: TaskPlanningScreen,
    isAllowed: permissions => permissions.canAll('update', 'tasks'),
  },
];
