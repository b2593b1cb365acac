import Big from 'big.js';
import { groupItems } from '../../../domain/collections';
import type { LocalDate } from '../../../types';
import { calculateShare, sumFields } from '../calculations/aggregates';
import {
  calculateProfitAndLoss,
  PROFIT_AND_LOSS_TABLES,
  PROFIT_FIELDS,
  type MonthLine,
  type ProfitField,
} from '../calculations/profitAndLoss';
import { getQuarterNumber } from '../utils/ranges';
import {
  defineReport,
  type ChartData,
  type ReportColumn,
  type ReportContext,
  type ReportTable,
  type SourceRecord,
} from '../utils/reportView';

const TABLE_FIELDS: readonly ProfitField[] = ['revenue', 'costs', 'profit'];

/** A chart of more months has a pair of bars per quarter. */
const MAX_MONTHLY_MONTH_COUNT = 12;
/** A chart of more months has a pair of bars per year. */
const MAX_QUARTERLY_MONTH_COUNT = 48;

function getPeriodLabels(
  month: LocalDate,
  monthCount: number,
  { t, formatter }: ReportContext,
) {
  if (monthCount <= MAX_MONTHLY_MONTH_COUNT) {
    return {
      label: formatter.formatDate(month, 'monthAndYear'),
      axisLabel: formatter.formatDate(month, 'month'),
    };
  }
  const year = month.slice(0, 4);
  const label =
    monthCount <= MAX_QUARTERLY_MONTH_COUNT
      ? t('reports.chart.quarter', { quarter: getQuarterNumber(month), year })
      : year;
  return { label, axisLabel: label };
}

function buildChart(lines: MonthLine[], context: ReportContext): ChartData {
  const getLabels = (line: MonthLine) =>
    getPeriodLabels(line.id, lines.length, context);
  const periods = groupItems(lines, line => getLabels(line).label);
  return {
    kind: 'amount',
    isTimeSeries: true,
    seriesLabels: [
      context.t('reports.profitAndLoss.revenue'),
      context.t('reports.profitAndLoss.costs'),
    ],
    points: [...periods.values()].map(months => {
      const { revenue, costs } = sumFields(months, ['revenue', 'costs']);
      return {
        ...getLabels(months[0]),
        values: [revenue.toNumber(), costs.toNumber()],
      };
    }),
  };
}

/** Each amount is the record's effect on profit. */
function listSources({ postings }: MonthLine): SourceRecord[] {
  return [
    ...postings.invoices.map(({ id, issue_date, subtotal }): SourceRecord => ({
      table: 'invoices',
      id,
      date: issue_date,
      amount: subtotal,
    })),
    ...postings.creditNotes.map(({ id, date, subtotal }): SourceRecord => ({
      table: 'credit_notes',
      id,
      date,
      amount: Big(subtotal).neg(),
    })),
    ...postings.movements.map(
      ({ id, posted_on, value_delta }): SourceRecord => ({
        table: 'stock_movements',
        id,
        date: posted_on,
        amount: value_delta,
      }),
    ),
    ...postings.expenses.map(({ id, date, amount }): SourceRecord => ({
      table: 'expenses',
      id,
      date,
      amount: Big(amount).neg(),
    })),
  ];
}

export const profitAndLoss = defineReport({
  section: 'money',
  icon: 'trending-up-outline',
  tone: 'success',
  defaultPreset: 'sixMonths',
  inputTables: PROFIT_AND_LOSS_TABLES,
  rangeTables: ['stock_movements'],
  buildView(rows, context) {
    const { t, formatter } = context;
    const { lines, total } = calculateProfitAndLoss(rows, context);
    const margin = calculateShare(total.profit, total.revenue);
    const columns = PROFIT_FIELDS.map((field): ReportColumn<MonthLine> => ({
      label: t(`reports.profitAndLoss.${field}`),
      kind: 'amount',
      getValue: line => line[field],
      total: total[field],
      isDetail: !TABLE_FIELDS.includes(field),
    }));
    const table: ReportTable<MonthLine> = {
      lines: [...lines].reverse(),
      labelColumn: {
        label: t('reports.profitAndLoss.month'),
        kind: 'month',
        getValue: line => line.id,
      },
      totalLabel: t('fields.total'),
      columns,
      listSources,
    };
    return {
      headline: {
        label: t('reports.profitAndLoss.profit'),
        kind: 'amount',
        value: total.profit,
        badge: margin && {
          label: t('reports.margin', {
            percent: formatter.formatPercent(margin),
          }),
          tone: margin.lt(0) ? 'danger' : 'success',
        },
      },
      chart: buildChart(lines, context),
      figures: columns
        .filter(column => column.isDetail)
        .map(({ label, kind, total: value }) => ({ label, kind, value })),
      tables: [table],
    };
  },
});
