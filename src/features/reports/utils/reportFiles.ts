import { encodeCell, encodeCsv, encodeLabel, encodeTable } from './csv';
import type { ReportTable, ReportView } from './reportView';

function encodeReportTable(table: ReportTable): string[][] {
  const columns = [table.labelColumn, ...table.columns];
  const totals = table.columns.map(column =>
    encodeCell(column.kind, column.total),
  );
  return encodeTable(columns, table.lines).concat([
    [encodeCell('text', table.totalLabel), ...totals],
  ]);
}

/** Returns view as a CSV file: its tables, the most detailed first, then its figures. A blank row follows each table. */
export function buildReportFile(view: ReportView): Uint8Array {
  const tableRows = [...view.tables]
    .reverse()
    .flatMap(table => encodeReportTable(table).concat([[]]));
  const figureRows = [view.headline, ...view.figures].map(figure => [
    encodeLabel(figure),
    encodeCell(figure.kind, figure.value),
  ]);
  return encodeCsv(tableRows.concat(figureRows));
}
