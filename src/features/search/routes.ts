import type { RouteDefinition } from '../../shared/navigation';

export const searchRoutes: RouteDefinition[] = [];
