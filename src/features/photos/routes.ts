import type { RouteDefinition } from '../../shared/navigation';

export const photoRoutes: RouteDefinition[] = [];
