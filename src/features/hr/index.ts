export { usePendingLeaveCount } from './hooks/usePendingLeaveCount';
export { hrRoutes } from './routes';
