import type { RouteDefinition } from '../../shared/navigation';

export const commissioningRoutes: RouteDefinition[] = [];
