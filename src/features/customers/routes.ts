import type { Permissions } from '../../domain/permissions';
import type { RouteDefinition } from '../../shared/navigation';
import { CustomerDetailScreen } from './screens/CustomerDetailScreen';
import { CustomerFormScreen } from './screens/CustomerFormScreen';
import { CustomerListScreen } from './screens/CustomerListScreen';

const canReadCustomers = (permissions: Permissions) =>
  permissions.canAll('read', 'customers');

export const customerRoutes: RouteDefinition[] = [
  {
    name: 'Customers',
    component: CustomerListScreen,
    isAllowed: canReadCustomers,
  },
  {
    name: 'CustomerDetail',
    component: CustomerDetailScreen,
    isAllowed: canReadCustomers,
  },
  {
    name: 'CustomerForm',
    component: CustomerFormScreen,
    isAllowed: permissions =>
      permissions.getFieldAccess('customers', 'billing_address') === 'all',
  },
];
