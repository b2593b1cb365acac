import type { RouteDefinition } from '../../shared/navigation';

export const taskRoutes: RouteDefinition[] = [];
