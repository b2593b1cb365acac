import type { RouteDefinition } from '../../shared/navigation';
import { ImportScreen } from './screens/ImportScreen';

export const importRoutes: RouteDefinition[] = [
  {
    name: 'Import',
    component: ImportScreen,
    isAllowed: permissions =>
      permissions.can('insert', 'customers') ||
      permissions.can('insert', 'items'),
  },
];
