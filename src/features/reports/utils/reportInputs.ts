import type { DateRange } from '../../../domain/periods';
import type { Scope } from '../../../services/sync/segments';
import type { TableReader } from '../../../services/sync/TableReader';
import type { Item, TableName } from '../../../types';
import type { TableRows } from './tableRows';

const NO_ITEMS: readonly Item[] = [];

export type ReportRows<Table extends TableName = TableName> =
  TableRows<Table> & {
    /** The items without the queue's effects, if items is an input. */
    readonly confirmedItems: readonly Item[];
  };

export interface ReportInputTables<Table extends TableName = TableName> {
  inputTables: readonly Table[];
  /** The segmented input tables of which the report uses only the rows that are active in its range or later. */
  rangeTables?: readonly Table[];
}

export interface InputPart {
  table: TableName;
  /** Without it, the whole table is needed. */
  scope?: Scope;
}

export function listInputParts(
  { inputTables, rangeTables = [] }: ReportInputTables,
  range: DateRange,
): InputPart[] {
  return inputTables.map(table => ({
    table,
    scope: rangeTables.includes(table)
      ? { activeSince: range.start }
      : undefined,
  }));
}

/** The input parts of tables must be in memory. */
export function readReportRows(
  reader: TableReader,
  tables: readonly TableName[],
): ReportRows {
  const entries = tables.map(table => [table, reader.listRows(table)]);
  return {
    ...Object.fromEntries(entries),
    confirmedItems: tables.includes('items')
      ? reader.listConfirmedRows('items')
      : NO_ITEMS,
  };
}
