import {
  AGE_BUCKETS,
  AGEING_FIELDS,
  AGEING_TABLES,
  calculateReceivablesAgeing,
  type AgeingField,
  type CustomerLine,
} from '../calculations/receivablesAgeing';
import { getBalanceDate } from '../utils/ranges';
import { defineReport, type ReportTable } from '../utils/reportView';

const TABLE_FIELDS: readonly AgeingField[] = ['notDue', 'overdue', 'balance'];
const ACTIVITY_FIELDS = ['invoiced', 'credited', 'collected'] as const;

export const receivablesAgeing = defineReport({
  section: 'money',
  icon: 'hourglass-outline',
  tone: 'warning',
  defaultPreset: 'thisMonth',
  inputTables: AGEING_TABLES,
  buildView(rows, context) {
    const { t, formatter } = context;
    const { lines, total, ...activity } = calculateReceivablesAgeing(
      rows,
      context,
    );
    const amounts = { ...total, ...activity };
    const table: ReportTable<CustomerLine> = {
      lines,
      labelColumn: {
        label: t('fields.customer_id'),
        kind: 'text',
        getValue: line => line.name,
      },
      totalLabel: t('fields.total'),
      columns: AGEING_FIELDS.map(field => ({
        label: t(`reports.receivablesAgeing.${field}`),
        kind: 'amount',
        getValue: line => line[field],
        total: amounts[field],
        isDetail: !TABLE_FIELDS.includes(field),
        isFlagged: line => field === 'overdue' && line.maxDaysOverdue > 0,
      })),
      getSubtitle: ({ maxDaysOverdue: count }) =>
        count > 0 ? t('reports.receivablesAgeing.oldest', { count }) : null,
      listSources: line =>
        line.receivables.map(({ invoice, amount }) => ({
          table: 'invoices',
          id: invoice.id,
          date: invoice.issue_date,
          amount,
        })),
    };
    return {
      headline: {
        label: t('reports.receivablesAgeing.headline'),
        kind: 'amount',
        value: amounts.balance,
        date: getBalanceDate(context),
        badge: amounts.overdue.gt(0)
          ? {
              label: t('reports.receivablesAgeing.overdueBadge', {
                amount: formatter.formatMoney(amounts.overdue),
              }),
              tone: 'danger',
            }
          : null,
      },
      chart: {
        kind: 'amount',
        seriesLabels: [t('reports.receivablesAgeing.balance')],
        points: AGE_BUCKETS.map(bucket => ({
          label: t(`reports.receivablesAgeing.${bucket}`),
          axisLabel: t(`reports.receivablesAgeing.axis.${bucket}`),
          values: [amounts[bucket].toNumber()],
          color: bucket === 'notDue' ? 'primary' : 'accent',
        })),
      },
      figures: [...AGE_BUCKETS, ...ACTIVITY_FIELDS].map(field => ({
        label: t(`reports.receivablesAgeing.${field}`),
        kind: 'amount',
        value: amounts[field],
      })),
      tables: [table],
    };
  },
});
