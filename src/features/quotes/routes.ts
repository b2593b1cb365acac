import type { RouteDefinition } from '../../shared/navigation';

export const quoteRoutes: RouteDefinition[] = [];
