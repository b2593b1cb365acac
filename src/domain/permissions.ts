import type {
  Access,
  FieldName,
  Operation,
  Role,
  TableName,
  TablePermission,
} from '../types';

export type PermissionTable = Partial<Record<TableName, TablePermission>>;

type Action = Operation | 'read';

/** Answers what the signed-in role may do, from the policy that the server sent. */
export class Permissions {
  constructor(
    readonly role: Role,
    private readonly tables: PermissionTable,
  ) {}

  /** True if action is allowed on at least some rows of table. */
  can(action: Action, table: TableName): boolean {
    return (this.tables[table]?.[action] ?? 'none') !== 'none';
  }

  /** True if action is allowed on every row of table. */
  canAll(action: Action, table: TableName): boolean {
    return this.tables[table]?.[action] === 'all';
  }

  canReadField<Table extends TableName>(
    table: Table,
    field: FieldName<Table>,
  ): boolean {
    return this.tables[table]?.hidden_fields.includes(field) === false;
  }

  /** Returns the rows in which field may be updated. */
  getFieldAccess<Table extends TableName>(
    table: Table,
    field: FieldName<Table>,
  ): Access {
    const permission = this.tables[table];
    if (!permission || !this.canReadField(table, field)) {
      return 'none';
    }
    return permission.update === 'all'
      ? 'all'
      : (permission.field_updates[field] ?? permission.update);
  }
}
