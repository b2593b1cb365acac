import type { RouteDefinition } from '../../shared/navigation';
import { MoreScreen } from './screens/MoreScreen';

export const settingsRoutes: RouteDefinition[] = [
  { name: 'More', component: MoreScreen },
];
