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

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): ReadonlyMap<string | null, Item> {
  return new Map(items.map(item => [item.id, item]));
}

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
