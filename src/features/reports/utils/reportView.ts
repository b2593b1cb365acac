import type { BigSource } from 'big.js';
import type { TFunction } from 'i18next';
import type { IconName } from '../../../shared/components';
import type { Formatter } from '../../../shared/utils';
import type { ColorName, Tone } from '../../../theme';
import type { LocalDate, RecordKey, TableName } from '../../../types';
import type { CellKind, CellValue, Column } from './csv';
import type { RangePreset, ReportPeriod } from './ranges';
import type { ReportInputTables, ReportRows } from './reportInputs';

export const SOURCE_TABLES = [
  'invoices',
  'credit_notes',
  'stock_movements',
  'expenses',
  'projects',
  'items',
  'customers',
  'quotes',
  'tasks',
] as const;

/** A record behind a line of a report. */
export interface SourceRecord extends RecordKey {
  table: (typeof SOURCE_TABLES)[number];
  date?: LocalDate | null;
  /** The record's contribution to the line. */
  amount?: BigSource;
}

export interface Figure {
  label: string;
  kind: CellKind;
  value: CellValue;
}

interface Headline extends Figure {
  /** The day of a balance. Without it, the figure covers the range. */
  date?: LocalDate;
  badge?: { label: string; tone: Tone } | null;
}

interface ChartPoint {
  label: string;
  axisLabel: string;
  /** One per series. */
  values: number[];
  /** Replaces the colour of a chart's only series. */
  color?: ColorName;
}

export interface ChartData {
  kind: 'amount' | 'number';
  seriesLabels: string[];
  points: ChartPoint[];
  /** A time axis omits the labels that do not fit. Other axes stagger them. */
  isTimeSeries?: boolean;
}

export interface ReportLine {
  /** Unique in the report. */
  id: string;
}

export interface ReportColumn<Line = ReportLine> extends Column<Line> {
  total?: CellValue;
  /** Left out of the table on screen, and kept in the file and in a line's details. */
  isDetail?: boolean;
  /** Returns a second line of text for the cell. */
  getCaption?(line: Line): string | null;
  /** True if the cell needs attention. Negative amounts always do. */
  isFlagged?(line: Line): boolean;
}

export interface ReportTable<Line extends ReportLine = ReportLine> {
  lines: readonly Line[];
  labelColumn: Column<Line>;
  totalLabel: string;
  columns: readonly ReportColumn<Line>[];
  getSubtitle?(line: Line): string | null;
  /** A line opens the row of recordTable that has its ID, or else the list of its sources. */
  recordTable?: TableName;
  listSources?(line: Line): SourceRecord[];
}

/** What the report screen shows and its file holds. */
export interface ReportView {
  headline: Headline;
  chart: ChartData;
  figures: Figure[];
  tables: ReportTable[];
}

export interface ReportContext extends ReportPeriod {
  t: TFunction;
  formatter: Formatter;
}

export interface ReportDefinition<
  Table extends TableName = TableName,
> extends ReportInputTables<Table> {
  section: 'money' | 'operations';
  icon: IconName;
  tone: Tone;
  defaultPreset: RangePreset;
  /** The input tables of which every reader holds all the rows that the report uses. */
  partialTables?: readonly Table[];
  buildView(rows: ReportRows<Table>, context: ReportContext): ReportView;
}

/** Checks that buildView reads only inputTables. */
export function defineReport<Table extends TableName>(
  definition: ReportDefinition<Table>,
): ReportDefinition<Table> {
  return definition;
}
