import type { RouteDefinition } from '../../shared/navigation';
import { RetryScreen } from './screens/RetryScreen';
import { SyncScreen } from './screens/SyncScreen';

export const syncRoutes: RouteDefinition[] = [
  { name: 'Sync', component: SyncScreen },
  { name: 'SyncRetry', component: RetryScreen },
];
