export { hrRoutes } from './routes';
