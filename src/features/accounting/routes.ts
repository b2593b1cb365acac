import type { RouteDefinition } from '../../shared/navigation';

export const accountingRoutes: RouteDefinition[] = [];
