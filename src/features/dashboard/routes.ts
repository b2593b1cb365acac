import type { RouteDefinition } from '../../shared/navigation';
import { DashboardScreen } from './screens/DashboardScreen';

export const dashboardRoutes: RouteDefinition[] = [
  { name: 'Dashboard', component: DashboardScreen },
];
