import type { Permissions } from '../../domain/permissions';
import type { RouteDefinition } from '../../shared/navigation';
import { EmployeeDetailScreen } from './screens/EmployeeDetailScreen';
import { EmployeeFormScreen } from './screens/EmployeeFormScreen';
import { HrScreen } from './screens/HrScreen';
import { LeaveDetailScreen } from './screens/LeaveDetailScreen';
import { LeaveFormScreen } from './screens/LeaveFormScreen';
import { MyLeaveScreen } from './screens/MyLeaveScreen';

const canManageEmployees = (permissions: Permissions) =>
  permissions.canAll('update', 'employees');

export const hrRoutes: RouteDefinition[] = [
  { name: 'Hr', component: HrScreen, isAllowed: canManageEmployees },
  {
    name: 'EmployeeDetail',
    component: EmployeeDetailScreen,
    isAllowed: canManageEmployees,
  },
  {
    name: 'EmployeeForm',
    component: EmployeeFormScreen,
    isAllowed: canManageEmployees,
  },
  { name: 'MyLeave', component: MyLeaveScreen },
  { name: 'LeaveDetail', component: LeaveDetailScreen },
  { name: 'LeaveForm', component: LeaveFormScreen },
];
