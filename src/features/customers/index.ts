export { CustomerRow } from './components/CustomerRow';
export { customerRoutes } from './routes';
export { useSearchedCustomers } from './hooks/useSearchedCustomers';
