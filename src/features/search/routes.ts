import type { RouteDefinition } from '../../shared/navigation';
import { SearchScreen } from './screens/SearchScreen';

export const searchRoutes: RouteDefinition[] = [
  {
    name: 'Search',
    component: SearchScreen,
    // Every role that reads one of the searched tables reads projects too.
    isAllowed: permissions => permissions.can('read', 'projects'),
  },
];
