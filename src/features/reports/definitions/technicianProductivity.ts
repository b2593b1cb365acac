import { compareText } from '../../../domain/ordering';
import {
  calculateTechnicianProductivity,
  PRODUCTIVITY_FIELDS,
  PRODUCTIVITY_TABLES,
  type TechnicianLine,
} from '../calculations/technicianProductivity';
import { defineReport, type ReportTable } from '../utils/reportView';

/** The chart shows the technicians with the most tasks. The table has them all. */
const MAX_BAR_COUNT = 8;

export const technicianProductivity = defineReport({
  section: 'operations',
  icon: 'construct-outline',
  tone: 'success',
  defaultPreset: 'thisMonth',
  inputTables: PRODUCTIVITY_TABLES,
  rangeTables: ['tasks'],
  buildView(rows, context) {
    const { t, formatter } = context;
    const { lines, total } = calculateTechnicianProductivity(rows, context);
    const table: ReportTable<TechnicianLine> = {
      lines,
      labelColumn: {
        label: t('enums.Role.technician'),
        kind: 'text',
        getValue: line => line.user.name,
      },
      totalLabel: t('fields.total'),
      columns: PRODUCTIVITY_FIELDS.map(field => ({
        label: t(`reports.technicianProductivity.${field}`),
        kind: field === 'onTimePercent' ? 'percent' : 'number',
        getValue: line => line[field],
        total: total[field],
      })),
      listSources: line =>
        [...line.tasks]
          .sort((first, second) =>
            compareText(second.completed_at, first.completed_at),
          )
          .map(({ id }) => ({ table: 'tasks', id })),
    };
    return {
      headline: {
        label: t('reports.technicianProductivity.headline'),
        kind: 'number',
        value: total.taskCount,
        badge: total.onTimePercent && {
          label: t('reports.technicianProductivity.onTimeBadge', {
            percent: formatter.formatPercent(total.onTimePercent),
          }),
          tone: 'primary',
        },
      },
      chart: {
        kind: 'number',
        seriesLabels: [t('reports.technicianProductivity.headline')],
        points: lines.slice(0, MAX_BAR_COUNT).map(({ user, taskCount }) => ({
          label: user.name,
          axisLabel: user.name.split(' ')[0],
          values: [taskCount],
        })),
      },
      figures: [],
      tables: [table],
    };
  },
});
