import type { TFunction } from 'i18next';
import { joinLabels } from '../../../shared/utils/labels';
import {
  calculateProjectStatus,
  PROJECT_STATUS_TABLES,
  type ProjectGroup,
  type ProjectLine,
  type ProjectMoneyField,
  type ProjectStatusReport,
  type StageLine,
} from '../calculations/projectStatus';
import {
  defineReport,
  type ReportColumn,
  type ReportContext,
  type ReportTable,
} from '../utils/reportView';

function isClosedGroup(group: ProjectGroup) {
  return group === 'completed' || group === 'cancelled';
}

function getGroupLabel(group: ProjectGroup, t: TFunction): string {
  return isClosedGroup(group)
    ? t(`enums.ProjectStatus.${group}`)
    : t(`enums.Stage.${group}`);
}

function buildStageTable(
  { stageLines, projectLines, total }: ProjectStatusReport,
  t: TFunction,
): ReportTable<StageLine> {
  return {
    lines: stageLines,
    labelColumn: {
      label: t('fields.stage'),
      kind: 'text',
      getValue: line => getGroupLabel(line.id, t),
    },
    totalLabel: t('fields.total'),
    columns: [
      {
        label: t('reports.projectStatus.count'),
        kind: 'number',
        getValue: line => line.projectLines.length,
        total: projectLines.length,
      },
      {
        label: t('reports.projectStatus.kwp'),
        kind: 'number',
        getValue: line => line.kwp,
        total: total.kwp,
      },
    ],
    listSources: line =>
      line.projectLines.map(({ id }) => ({ table: 'projects', id })),
  };
}

function buildProjectTable(
  { projectLines, total }: ProjectStatusReport,
  { t, formatter }: ReportContext,
): ReportTable<ProjectLine> {
  const buildMoneyColumn = (
    field: ProjectMoneyField,
  ): ReportColumn<ProjectLine> => ({
    label: t(`reports.projectStatus.${field}`),
    kind: 'amount',
    getValue: line => line[field],
    total: total[field],
  });
  const detailColumns: ReportColumn<ProjectLine>[] = [
    {
      label: t('fields.status'),
      kind: 'text',
      getValue: ({ project }) => t(`enums.ProjectStatus.${project.status}`),
    },
    {
      label: t('fields.stage'),
      kind: 'text',
      getValue: ({ project }) => t(`enums.Stage.${project.stage}`),
    },
    {
      label: t('reports.projectStatus.kwp'),
      kind: 'number',
      getValue: ({ project }) => project.system_kwp,
      total: total.kwp,
    },
    {
      label: t('fields.progress_pct'),
      kind: 'percent',
      getValue: ({ project }) => project.progress_pct,
    },
    {
      label: t('reports.projectStatus.daysLate'),
      kind: 'number',
      getValue: line => line.daysLate,
    },
  ];
  return {
    lines: projectLines,
    labelColumn: {
      label: t('fields.project_id'),
      kind: 'text',
      getValue: ({ project }) => project.name,
    },
    totalLabel: t('fields.total'),
    columns: [
      ...detailColumns.map(column => ({ ...column, isDetail: true })),
      buildMoneyColumn('budget'),
      { ...buildMoneyColumn('cost'), isFlagged: line => line.isOverBudget },
      { ...buildMoneyColumn('expectedRevenue'), isDetail: true },
      buildMoneyColumn('margin'),
    ],
    getSubtitle: ({ project, group, daysLate, isOverBudget }) =>
      joinLabels(
        getGroupLabel(group, t),
        formatter.formatPercent(project.progress_pct),
        daysLate > 0 && t('reports.projectStatus.lateBy', { count: daysLate }),
        isOverBudget && t('reports.projectStatus.overBudget'),
      ),
    recordTable: 'projects',
  };
}

export const projectStatus = defineReport({
  section: 'operations',
  icon: 'sunny-outline',
  tone: 'primary',
  defaultPreset: 'thisMonth',
  inputTables: PROJECT_STATUS_TABLES,
  // A project manager reads only the expenses that have a project.
  partialTables: ['expenses'],
  buildView(rows, context) {
    const { t } = context;
    const report = calculateProjectStatus(rows, context);
    const lateCount = report.projectLines.filter(
      line => line.daysLate > 0,
    ).length;
    return {
      headline: {
        label: t('reports.projectStatus.count'),
        kind: 'number',
        value: report.projectLines.length,
        badge:
          lateCount > 0
            ? {
                label: t('reports.projectStatus.lateBadge', {
                  count: lateCount,
                }),
                tone: 'danger',
              }
            : null,
      },
      chart: {
        kind: 'number',
        seriesLabels: [t('reports.projectStatus.count')],
        points: report.stageLines.map(({ id, projectLines }) => ({
          label: getGroupLabel(id, t),
          axisLabel: t(`reports.projectStatus.axis.${id}`),
          values: [projectLines.length],
          color: isClosedGroup(id) ? 'inputOutline' : 'primary',
        })),
      },
      figures: (['expectedRevenue', 'cost', 'margin'] as const).map(field => ({
        label: t(`reports.projectStatus.${field}`),
        kind: 'amount',
        value: report.total[field],
      })),
      tables: [buildStageTable(report, t), buildProjectTable(report, context)],
    };
  },
});
