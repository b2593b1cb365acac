import type { RouteDefinition } from '../../shared/navigation';

export const auditRoutes: RouteDefinition[] = [];
