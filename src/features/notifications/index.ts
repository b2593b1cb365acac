export { NotificationBell } from './components/NotificationBell';
export { NotificationToasts } from './components/NotificationToasts';
export { notificationRoutes } from './routes';
