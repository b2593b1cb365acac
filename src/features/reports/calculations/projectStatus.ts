import type Big from 'big.js';
import { groupItems } from '../../../domain/collections';
import { sumDecimals } from '../../../domain/decimals';
import { compareByName } from '../../../domain/ordering';
import { STAGES } from '../../../domain/progress';
import {
  calculateExpectedRevenue,
  calculateMarginAmount,
  calculateProjectCosts,
} from '../../../domain/projectCosts';
import { countDaysLate, isOpenProject } from '../../../domain/projects';
import type { Project } from '../../../types';
import { getInstantRange, type ReportPeriod } from '../utils/ranges';
import type { TableRows } from '../utils/tableRows';
import { sumFields } from './aggregates';

export const PROJECT_STATUS_TABLES = [
  'projects',
  'invoices',
  'credit_notes',
  'expenses',
] as const;

const PROJECT_GROUPS = [...STAGES, 'completed', 'cancelled'] as const;

const MONEY_FIELDS = ['budget', 'cost', 'expectedRevenue', 'margin'] as const;

export type ProjectMoneyField = (typeof MONEY_FIELDS)[number];

/** The stage of an open project, or the status of a closed one. */
export type ProjectGroup = (typeof PROJECT_GROUPS)[number];

export interface ProjectLine {
  id: string;
  project: Project;
  group: ProjectGroup;
  daysLate: number;
  budget: string | null;
  cost: Big;
  isOverBudget: boolean;
  expectedRevenue: Big;
  margin: Big;
}

export interface StageLine {
  id: ProjectGroup;
  kwp: Big;
  projectLines: ProjectLine[];
}

export interface ProjectStatusReport {
  /** Open projects first, the latest of them at the top. */
  projectLines: ProjectLine[];
  stageLines: StageLine[];
  total: Record<ProjectMoneyField | 'kwp', Big>;
}

function getProjectGroup({ status, stage }: Project): ProjectGroup {
  return status === 'completed' || status === 'cancelled' ? status : stage;
}

/**
 * A project runs from its start date, or its creation, to its completion or else its target date.
 * An open project runs at least until today.
 */
function filterOverlappingProjects(
  projects: readonly Project[],
  { range, today, timeZone }: ReportPeriod,
): Project[] {
  const instants = getInstantRange(range, timeZone);
  const startsByRangeEnd = ({ start_date, created_at }: Project) =>
    start_date ? start_date <= range.end : created_at < instants.end;
  const lastsUntilRangeStart = (project: Project) => {
    if (project.completed_at) {
      return project.completed_at >= instants.start;
    }
    if (isOpenProject(project) && today >= range.start) {
      return true;
    }
    const endDate = project.target_date ?? project.start_date;
    return endDate
      ? endDate >= range.start
      : project.created_at >= instants.start;
  };
  return projects.filter(startsByRangeEnd).filter(lastsUntilRangeStart);
}

function compareByUrgency(first: ProjectLine, second: ProjectLine): number {
  const getRank = (line: ProjectLine) =>
    isOpenProject(line.project) ? line.daysLate : -1;
  return (
    getRank(second) - getRank(first) ||
    compareByName(first.project, second.project)
  );
}

function buildStageLines(lines: readonly ProjectLine[]): StageLine[] {
  const linesByGroup = groupItems(lines, line => line.group);
  return PROJECT_GROUPS.flatMap(id => {
    const projectLines = linesByGroup.get(id);
    return projectLines
      ? {
          id,
          projectLines,
          kwp: sumDecimals(projectLines, line => line.project.system_kwp),
        }
      : [];
  });
}

export function calculateProjectStatus(
  rows: TableRows<(typeof PROJECT_STATUS_TABLES)[number]>,
  period: ReportPeriod,
): ProjectStatusReport {
  const invoicesByProjectId = groupItems(rows.invoices, row => row.project_id);
  const expensesByProjectId = groupItems(rows.expenses, row => row.project_id);
  const notesByInvoiceId = groupItems(rows.credit_notes, row => row.invoice_id);
  const buildLine = (project: Project): ProjectLine => {
    const invoices = invoicesByProjectId.get(project.id) ?? [];
    const creditNotes = invoices.flatMap(
      ({ id }) => notesByInvoiceId.get(id) ?? [],
    );
    const expectedRevenue = calculateExpectedRevenue(project, {
      invoices,
      creditNotes,
    });
    const costs = calculateProjectCosts(
      project,
      expensesByProjectId.get(project.id) ?? [],
    );
    return {
      id: project.id,
      project,
      group: getProjectGroup(project),
      daysLate: countDaysLate(project, period.today, period.timeZone),
      budget: project.budget ?? null,
      cost: costs.total,
      isOverBudget: costs.remainingBudget?.lt(0) ?? false,
      expectedRevenue,
      margin: calculateMarginAmount(expectedRevenue, costs),
    };
  };
  const projectLines = filterOverlappingProjects(rows.projects, period)
    .map(buildLine)
    .sort(compareByUrgency);
  const stageLines = buildStageLines(projectLines);
  return {
    projectLines,
    stageLines,
    total: {
      ...sumFields(projectLines, MONEY_FIELDS),
      ...sumFields(stageLines, ['kwp']),
    },
  };
}
