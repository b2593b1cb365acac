import type { RouteDefinition } from '../../shared/navigation';
import { ScheduleScreen } from './screens/ScheduleScreen';

export const scheduleRoutes: RouteDefinition[] = [
  {
    name: 'Schedule',
    component: ScheduleScreen,
    isAllowed: permissions => permissions.canAll('read', 'tasks'),
  },
];
