import type { RouteDefinition } from '../../shared/navigation';

export const syncRoutes: RouteDefinition[] = [];
