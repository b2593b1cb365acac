import type { RouteDefinition } from '../../shared/navigation';

export const templateRoutes: RouteDefinition[] = [];
