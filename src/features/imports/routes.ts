import type { RouteDefinition } from '../../shared/navigation';

export const importRoutes: RouteDefinition[] = [];
