import type { RouteDefinition } from '../../shared/navigation';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationRoutes: RouteDefinition[] = [
  { name: 'Notifications', component: NotificationsScreen },
];
