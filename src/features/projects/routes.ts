import type { RouteDefinition } from '../../shared/navigation';

export const projectRoutes: RouteDefinition[] = [];
