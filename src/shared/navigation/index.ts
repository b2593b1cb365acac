export type * from './routeTypes';
export * from './useAppNavigation';
