import { sumFields } from '../calculations/aggregates';
import {
  calculateTaxSummary,
  TAX_KINDS,
  TAX_TABLES,
  type TaxKind,
  type TaxLine,
} from '../calculations/taxSummary';
import {
  defineReport,
  type ReportTable,
  type SourceRecord,
} from '../utils/reportView';

const ENTRY_TABLES: Record<TaxKind, SourceRecord['table']> = {
  sales: 'invoices',
  credits: 'credit_notes',
  expenses: 'expenses',
  purchases: 'stock_movements',
};

export const taxSummary = defineReport({
  section: 'money',
  icon: 'calculator-outline',
  tone: 'violet',
  defaultPreset: 'thisYear',
  inputTables: TAX_TABLES,
  rangeTables: ['stock_movements'],
  buildView(rows, context) {
    const { t, formatter } = context;
    const { lines, taxDue } = calculateTaxSummary(rows, context);
    const subtotals = TAX_KINDS.map(kind => ({
      label: t(`reports.taxSummary.totals.${kind}`),
      axisLabel: t(`reports.taxSummary.axis.${kind}`),
      ...sumFields(
        lines.filter(line => line.kind === kind),
        ['tax'],
      ),
    }));
    const table: ReportTable<TaxLine> = {
      lines,
      labelColumn: {
        label: t('reports.taxSummary.source'),
        kind: 'text',
        getValue: ({ kind, rate }) =>
          t(`reports.taxSummary.lines.${kind}`, {
            rate: rate && formatter.formatPercent(rate),
          }),
      },
      totalLabel: t('fields.total'),
      columns: [
        {
          label: t('reports.taxSummary.netAmount'),
          kind: 'amount',
          getValue: line => line.netAmount,
        },
        {
          label: t('fields.tax'),
          kind: 'amount',
          getValue: line => line.tax,
          total: taxDue,
        },
      ],
      listSources: ({ kind, entries }) =>
        entries.map(({ id, date, tax }) => ({
          table: ENTRY_TABLES[kind],
          id,
          date,
          amount: tax,
        })),
    };
    return {
      headline: {
        label: t(
          `reports.taxSummary.${taxDue.lt(0) ? 'reclaimable' : 'payable'}`,
        ),
        kind: 'amount',
        value: taxDue.abs(),
      },
      chart: {
        kind: 'amount',
        seriesLabels: [t('fields.tax')],
        points: subtotals.map(({ label, axisLabel, tax }) => ({
          label,
          axisLabel,
          values: [tax.toNumber()],
          color: tax.lt(0) ? 'accent' : 'primary',
        })),
      },
      figures: subtotals.map(({ label, tax }) => ({
        label,
        kind: 'amount',
        value: tax,
      })),
      tables: [table],
    };
  },
});
