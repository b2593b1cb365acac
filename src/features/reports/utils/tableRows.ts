import type { Permissions } from '../../../domain/permissions';
import {
  getTableFields,
  type FieldName,
  type Row,
  type TableName,
} from '../../../types';

export type TableRows<Table extends TableName = TableName> = {
  readonly [Name in Table]: readonly Row<Name>[];
};

/** True if the role reads every row and every field of table. */
export function canReadWholeTable(
  permissions: Permissions,
  table: TableName,
): boolean {
  const fields = Object.keys(getTableFields(table)) as FieldName[];
  return (
    permissions.canAll('read', table) &&
    fields.every(field => permissions.canReadField(table, field))
  );
}
