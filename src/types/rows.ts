import type { SyncedRows, TableName } from './generated/types.gen';

export type Row<Table extends TableName = TableName> = SyncedRows[Table];

export type FieldName<Table extends TableName = TableName> =
  Table extends TableName ? keyof Row<Table> & string : never;

/** Identifies one row of any table. */
export interface RecordKey {
  table: TableName;
  id: string;
}
