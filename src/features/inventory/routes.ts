import type { RouteDefinition } from '../../shared/navigation';

export const inventoryRoutes: RouteDefinition[] = [];
