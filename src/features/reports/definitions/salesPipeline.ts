import { compareByName, compareNewestFirst } from '../../../domain/ordering';
import {
  calculateSalesPipeline,
  PIPELINE_FIELDS,
  PIPELINE_TABLES,
  type PipelineField,
} from '../calculations/salesPipeline';
import type { CellValue } from '../utils/csv';
import {
  defineReport,
  type ReportTable,
  type SourceRecord,
} from '../utils/reportView';

/** The leads, or the quotes of one status. */
interface PipelineLine extends Record<PipelineField, CellValue> {
  id: string;
  label: string;
  count: number;
  listSources(): SourceRecord[];
}

export const salesPipeline = defineReport({
  section: 'operations',
  icon: 'funnel-outline',
  tone: 'violet',
  defaultPreset: 'sixMonths',
  inputTables: PIPELINE_TABLES,
  buildView(rows, context) {
    const { t, formatter } = context;
    const {
      leads,
      lines: statusLines,
      total,
      openValue,
      winRate,
    } = calculateSalesPipeline(rows, context);
    const leadLine: PipelineLine = {
      id: 'leads',
      label: t('reports.salesPipeline.leads'),
      count: leads.length,
      kwp: null,
      value: null,
      listSources: () =>
        [...leads]
          .sort(compareByName)
          .map(({ id }) => ({ table: 'customers', id })),
    };
    const quoteLines = statusLines.map((line): PipelineLine => ({
      ...line,
      label: t(`enums.QuoteStatus.${line.id}`),
      listSources: () =>
        [...line.quotes].sort(compareNewestFirst).map(({ id, subtotal }) => ({
          table: 'quotes',
          id,
          amount: subtotal,
        })),
    }));
    const isEmpty =
      leads.length === 0 && statusLines.every(line => line.quotes.length === 0);
    const table: ReportTable<PipelineLine> = {
      lines: isEmpty ? [] : [leadLine, ...quoteLines],
      labelColumn: {
        label: t('fields.status'),
        kind: 'text',
        getValue: line => line.label,
      },
      totalLabel: t('reports.salesPipeline.allQuotes'),
      columns: PIPELINE_FIELDS.map(field => ({
        label: t(`reports.salesPipeline.${field}`),
        kind: field === 'value' ? 'amount' : 'number',
        getValue: line => line[field],
        total: total[field],
      })),
      listSources: line => line.listSources(),
    };
    return {
      headline: {
        label: t('reports.salesPipeline.headline'),
        kind: 'amount',
        value: openValue,
        badge: winRate && {
          label: t('reports.salesPipeline.winRateBadge', {
            percent: formatter.formatPercent(winRate),
          }),
          tone: 'primary',
        },
      },
      chart: {
        kind: 'number',
        seriesLabels: [t('reports.salesPipeline.count')],
        points: table.lines.map(({ id, label, count }) => ({
          label,
          axisLabel: label,
          values: [count],
          color: id === 'won' ? 'accent' : 'primary',
        })),
      },
      figures: [
        {
          label: t('reports.salesPipeline.winRate'),
          kind: 'percent',
          value: winRate,
        },
      ],
      tables: [table],
    };
  },
});
