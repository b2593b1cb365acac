export { CustomerRow } from './components/CustomerRow';
export { customerRoutes } from './routes';
