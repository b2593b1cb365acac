import type { Permissions } from '../../../domain/permissions';
import type { TableReader } from '../../../services/sync/TableReader';
import {
  getTableFields,
  type FieldName,
  type Row,
  type TableName,
} from '../../../types';

export type TableRows<Table extends TableName = TableName> = {
  readonly [Name in Table]: readonly Row<Name>[];
};

/** tables must be in memory. */
export function readTableRows<Table extends TableName>(
  reader: TableReader,
  tables: readonly Table[],
): TableRows<Table> {
  const entries = tables.map(table => [table, reader.listRows(table)]);
  return Object.fromEntries(entries);
}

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
