export { commissioningRoutes } from './routes';
