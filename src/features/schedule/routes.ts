import type { RouteDefinition } from '../../shared/navigation';

export const scheduleRoutes: RouteDefinition[] = [];
