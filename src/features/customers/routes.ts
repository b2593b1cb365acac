import type { RouteDefinition } from '../../shared/navigation';
import { CustomerFormScreen } from './screens/CustomerFormScreen';
import { CustomerListScreen } from './screens/CustomerListScreen';

export const customerRoutes: RouteDefinition[] = [
  {
    name: 'Customers',
    component: CustomerListScreen,
    isAllowed: permissions => permissions.canAll('read', 'customers'),
  },
  {
    name: 'CustomerForm',
    component: CustomerFormScreen,
    isAllowed: permissions => permissions.can('insert', 'customers'),
  },
];
