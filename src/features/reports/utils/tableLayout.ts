import type { Formatter } from '../../../shared/utils';
import { formatCell } from './cellFormats';
import type { ReportColumn, ReportLine, ReportTable } from './reportView';
import { estimateMaxWidth } from './textWidths';

const CELL_GAP = 8;
/** Widths are estimated from the totals and this many lines. */
const SAMPLE_LINE_COUNT = 24;
/** A label that needs more wraps onto a second line. */
const MAX_INLINE_LABEL_EMS = 9;

export interface TableLayout {
  columns: ReportColumn[];
  /** One per column. */
  cellWidths: number[];
  /** inline has the cells beside the label, stacked on one line below it, and wrapped on several. */
  arrangement: 'inline' | 'stacked' | 'wrapped';
}

/** One row of a report's list. */
export type TableItem = {
  id: string;
  table: ReportTable;
  layout: TableLayout;
} & ({ type: 'header' | 'total' } | { type: 'line'; line: ReportLine });

interface LayoutContext {
  width: number;
  fontSize: number;
  formatter: Formatter;
}

/** Puts the label beside the cells if they fit in width. Otherwise the cells go below it, on as many lines as they need. */
export function calculateTableLayout(
  table: ReportTable,
  { width, fontSize, formatter }: LayoutContext,
): TableLayout {
  const sampleLines = table.lines.slice(0, SAMPLE_LINE_COUNT);
  const estimateWidth = (column: ReportColumn) => {
    const values = [column.total, ...sampleLines.map(column.getValue)];
    const texts = values.map(value =>
      formatCell(column.kind, value, formatter),
    );
    return estimateMaxWidth([column.label, ...texts], fontSize);
  };
  const columns = table.columns.filter(column => !column.isDetail);
  const minWidths = columns.map(column => estimateWidth(column) + CELL_GAP);
  const spareWidth = minWidths.reduce(
    (rest, cellWidth) => rest - cellWidth,
    width,
  );
  const labelWidth = Math.min(
    estimateWidth(table.labelColumn),
    MAX_INLINE_LABEL_EMS * fontSize,
  );
  const widenCells = (extraWidth: number) =>
    minWidths.map(minWidth => Math.floor(minWidth + extraWidth));

  if (spareWidth >= labelWidth) {
    const cellWidths = widenCells(
      (spareWidth - labelWidth) / (columns.length + 1),
    );
    return { columns, cellWidths, arrangement: 'inline' };
  }
  if (spareWidth >= 0) {
    return {
      columns,
      cellWidths: widenCells(spareWidth / columns.length),
      arrangement: 'stacked',
    };
  }
  const cellCountPerLine = Math.max(...minWidths) * 2 <= width ? 2 : 1;
  return {
    columns,
    cellWidths: columns.map(() => Math.floor(width / cellCountPerLine)),
    arrangement: 'wrapped',
  };
}

/** Returns the header, the lines and the totals of each table that has lines. */
export function listTableItems(
  tables: readonly ReportTable[],
  context: LayoutContext,
): TableItem[] {
  return tables
    .filter(table => table.lines.length > 0)
    .flatMap((table, tableIndex): TableItem[] => {
      const layout = calculateTableLayout(table, context);
      return [
        { id: `header/${tableIndex}`, type: 'header', table, layout },
        ...table.lines.map((line): TableItem => ({
          id: line.id,
          type: 'line',
          table,
          layout,
          line,
        })),
        { id: `total/${tableIndex}`, type: 'total', table, layout },
      ];
    });
}
