import { compareOldestFirst, compareText } from '../../../domain/ordering';
import { isInRange, type DateRange } from '../../../domain/periods';
import type { Permissions } from '../../../domain/permissions';
import type { ExportTable } from '../../../shared/navigation/params/reports';
import type { Row } from '../../../types';
import { encodeCsv } from './csv';
import type { ExportContext } from './exportColumns';
import { EXPORT_DEFINITIONS } from './exportDefinitions';
import { getInstantRange, isInInstantRange } from './ranges';
import { canReadWholeTable } from './tableRows';

export function listAllowedExports(permissions: Permissions): ExportTable[] {
  const tables = Object.keys(EXPORT_DEFINITIONS) as ExportTable[];
  return tables.filter(table => canReadWholeTable(permissions, table));
}

function getRowDate<Table extends ExportTable>(
  table: Table,
  row: Row<Table>,
): string | null {
  return row[EXPORT_DEFINITIONS[table].dateField] as string | null;
}

export function filterExportRows<Table extends ExportTable>(
  table: Table,
  rows: readonly Row<Table>[],
  range: DateRange,
  timeZone: string,
): Row<Table>[] {
  const { dateField, includesRow } = EXPORT_DEFINITIONS[table];
  const instants = getInstantRange(range, timeZone);
  const candidates = includesRow ? rows.filter(includesRow) : rows;
  return candidates.filter(row =>
    dateField === 'created_at'
      ? isInInstantRange(row.created_at, instants)
      : isInRange(getRowDate(table, row), range),
  );
}

/** Returns rows as a CSV file, oldest first. */
export function buildExportFile<Table extends ExportTable>(
  table: Table,
  rows: readonly Row<Table>[],
  context: ExportContext,
): Uint8Array {
  const sortedRows = [...rows].sort(
    (first, second) =>
      compareText(getRowDate(table, first), getRowDate(table, second)) ||
      compareOldestFirst(first, second),
  );
  return encodeCsv(EXPORT_DEFINITIONS[table].encodeRows(sortedRows, context));
}
