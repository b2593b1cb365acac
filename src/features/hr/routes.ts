import type { RouteDefinition } from '../../shared/navigation';

export const hrRoutes: RouteDefinition[] = [];
