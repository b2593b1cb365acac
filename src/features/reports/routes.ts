import type { RouteDefinition } from '../../shared/navigation';

export const reportRoutes: RouteDefinition[] = [];
