import { isTaskMember } from '../../../src/domain/tasks';
import { getTableFields, type Row, type TableName } from '../../../src/types';
import { getRolePermissions } from '../../fakes/FakeDatabase';
import type { SimulatedDevice } from '../SimulatedDevice';
import { TABLE_NAMES, type Snapshot } from './Snapshot';
import type { Violation } from './violations';

const MONEY_TYPE_PATTERN = /(Amount|UnitCost|UnitPrice)$/;
const ROW_ID_PATTERN = /"id":"([0-9a-f-]{36})"/g;

type ScopeRules = { [Table in TableName]?: (row: Row<Table>) => boolean };

/** For each table that some role reads in part, returns which rows userId may read. It shares no code with the server. */
function buildScopeRules(replica: Snapshot, userId: string): ScopeRules {
  const role = replica.getRow('users', userId)?.role;
  const tasks = replica
    .listRows('tasks')
    .filter(task => isTaskMember(task, userId));
  const taskIds = new Set(tasks.map(task => task.id));
  const projectIds = new Set<string | null>(tasks.map(task => task.project_id));
  const customerIds = new Set(
    tasks.map(task => replica.getRow('projects', task.project_id)?.customer_id),
  );
  const isOwnRow = (row: { user_id: string | null }) => row.user_id === userId;
  const isOnOwnTask = (row: { task_id: string }) => taskIds.has(row.task_id);
  const isInOwnProject = (row: { project_id: string | null }) =>
    projectIds.has(row.project_id);
  const isOfOwnEmployee = (row: { employee_id: string }) =>
    replica.getRow('employees', row.employee_id)?.user_id === userId;
  return {
    customers: row => customerIds.has(row.id),
    projects: row => projectIds.has(row.id),
    tasks: row => taskIds.has(row.id),
    checklist_items: isOnOwnTask,
    check_ins: isOnOwnTask,
    task_notes: isOnOwnTask,
    material_usages: isOnOwnTask,
    time_entries: row => isOwnRow(row) && isOnOwnTask(row),
    project_materials: isInOwnProject,
    equipment: isInOwnProject,
    string_tests: isInOwnProject,
    stock_movements: isInOwnProject,
    photos: row =>
      isInOwnProject(row) ||
      replica.getRow(`${row.owner_type}s`, row.owner_id) !== undefined,
    expenses: row => row.project_id !== null,
    employees: isOwnRow,
    attendance: isOfOwnEmployee,
    leave_requests: row =>
      isOfOwnEmployee(row) ||
      (role === 'project_manager' &&
        row.status === 'approved' &&
        row.reason === null),
    notifications: isOwnRow,
  };
}

/** Finds the rows and fields in replica that the role of userId may not read. */
export function* checkConfidentiality(
  replica: Snapshot,
  userId: string,
): Generator<Violation> {
  const role = replica.getRow('users', userId)?.role;
  const permissions = role ? getRolePermissions(role) : {};
  const scopeRules = buildScopeRules(replica, userId);
  for (const table of TABLE_NAMES) {
    const { read = 'none', hidden_fields = [] } = permissions[table] ?? {};
    const hiddenFields =
      role === 'technician'
        ? [...hidden_fields, ...listMoneyFields(table)]
        : hidden_fields;
    const isInScope = scopeRules[table] as ((row: Row) => boolean) | undefined;
    for (const row of replica.listRows(table)) {
      const isReadable =
        read === 'all' || (read === 'some' && isInScope?.(row));
      if (!isReadable || hiddenFields.some(field => field in row)) {
        yield {
          invariant: 'confidentiality',
          message: `Role ${role} holds a row or field of ${table} that it may not read`,
          details: row,
        };
      }
    }
  }
}

/** Finds rows that are still on device's disk although no screen loads them. The queue holds the user's own input. */
export function* checkStoredIds(
  device: SimulatedDevice,
  readable: Snapshot,
): Generator<Violation> {
  const readableIds = new Set(
    TABLE_NAMES.flatMap(table => readable.listRows(table).map(row => row.id)),
  );
  for (const [key, value] of device.storage.values) {
    const matches = key.includes('/queue/')
      ? []
      : value.matchAll(ROW_ID_PATTERN);
    for (const [, id] of matches) {
      if (!readableIds.has(id)) {
        yield {
          invariant: 'confidentiality',
          message: `${device.user.email} stores a row that a fresh pull omits`,
          details: { key, id },
        };
      }
    }
  }
}

function listMoneyFields(table: TableName): string[] {
  return Object.entries(getTableFields(table))
    .filter(([, schema]) => MONEY_TYPE_PATTERN.test(schema.typeName))
    .map(([field]) => field);
}
