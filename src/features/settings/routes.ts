import type { RouteDefinition } from '../../shared/navigation';

export const settingsRoutes: RouteDefinition[] = [];
