export { useSchedule } from './hooks/useSchedule';
export { scheduleRoutes } from './routes';
