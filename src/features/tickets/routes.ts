import type { RouteDefinition } from '../../shared/navigation';

export const ticketRoutes: RouteDefinition[] = [];
