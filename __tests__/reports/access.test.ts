import {
  Permissions,
  type PermissionTable,
} from '../../src/domain/permissions';
import { listAllowedReports } from '../../src/features/reports/definitions';
import { listAllowedExports } from '../../src/features/reports/utils/exportFiles';
import { zRole } from '../../src/types';
import rolePermissions from '../../testdata/vectors/role_permissions.json';

function listRolesWith(
  name: string,
  listAllowed: (permissions: Permissions) => string[],
) {
  return zRole.options.filter(role =>
    listAllowed(
      new Permissions(role, rolePermissions[role] as PermissionTable),
    ).includes(name),
  );
}

const SALES_READERS = ['admin', 'project_manager', 'sales', 'accountant'];
const STOCK_COST_READERS = ['admin', 'project_manager', 'store', 'accountant'];

test.each([
  ['profitAndLoss', ['admin', 'accountant']],
  ['taxSummary', ['admin', 'accountant']],
  ['receivablesAgeing', SALES_READERS],
  ['salesPipeline', SALES_READERS],
  ['projectStatus', ['admin', 'project_manager', 'accountant']],
  ['technicianProductivity', ['admin', 'project_manager']],
  ['inventoryValuation', STOCK_COST_READERS],
])('the report %s is offered to %j', (reportId, expected) => {
  expect(listRolesWith(reportId, listAllowedReports)).toEqual(expected);
});

test.each([
  ['customers', SALES_READERS],
  ['invoices', SALES_READERS],
  ['credit_notes', SALES_READERS],
  ['payments', SALES_READERS],
  ['refunds', SALES_READERS],
  ['items', STOCK_COST_READERS],
  ['stock_movements', STOCK_COST_READERS],
  ['purchase_orders', STOCK_COST_READERS],
  ['expenses', ['admin', 'accountant']],
  ['attendance', ['admin', 'accountant', 'hr']],
])('the export of %s is offered to %j', (table, expected) => {
  expect(listRolesWith(table, listAllowedExports)).toEqual(expected);
});
