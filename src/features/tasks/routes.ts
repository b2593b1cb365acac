import type { RouteDefinition } from '../../shared/navigation';
import { MyTasksScreen } from './screens/MyTasksScreen';
import { TaskDetailScreen } from './screens/TaskDetailScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TaskListScreen } from './screens/TaskListScreen';

export const taskRoutes: RouteDefinition[] = [
  {
    name: 'MyTasks',
    component: MyTasksScreen,
    isAllowed: permissions => permissions.role === 'technician',
  },
  {
    name: 'TaskList',
    component: TaskListScreen,
    isAllowed: permissions => permissions.can('read', 'tasks'),
  },
  {
    name: 'TaskDetail',
    component: TaskDetailScreen,
    isAllowed: permissions => permissions.can('read', 'tasks'),
  },
  {
    name: 'TaskForm',
    component: TaskFormScreen,
    isAllowed: permissions => permissions.can('insert', 'tasks'),
  },
];
