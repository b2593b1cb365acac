import type { RouteDefinition } from '../../shared/navigation';

export const notificationRoutes: RouteDefinition[] = [];
