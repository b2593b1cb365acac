import type { RouteDefinition } from '../../shared/navigation';

export const userRoutes: RouteDefinition[] = [];
