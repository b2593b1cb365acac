import type { Permissions } from '../../../domain/permissions';
import type { ReportId } from '../../../shared/navigation/params/reports';
import type { ReportDefinition } from '../utils/reportView';
import { canReadWholeTable } from '../utils/tableRows';
import { inventoryValuation } from './inventoryValuation';
import { profitAndLoss } from './profitAndLoss';
import { projectStatus } from './projectStatus';
import { receivablesAgeing } from './receivablesAgeing';
import { salesPipeline } from './salesPipeline';
import { taxSummary } from './taxSummary';
import { technicianProductivity } from './technicianProductivity';

/** In the order of the Reports screen. */
export const REPORT_DEFINITIONS: Record<ReportId, ReportDefinition> = {
  profitAndLoss,
  receivablesAgeing,
  taxSummary,
  salesPipeline,
  projectStatus,
  technicianProductivity,
  inventoryValuation,
};

/** A report over part of its inputs would show wrong totals, so the role must read all of them. */
export function isReportAllowed(
  permissions: Permissions,
  reportId: ReportId,
): boolean {
  const { inputTables, partialTables = [] } = REPORT_DEFINITIONS[reportId];
  return inputTables.every(table =>
    partialTables.includes(table)
      ? permissions.can('read', table)
      : canReadWholeTable(permissions, table),
  );
}

export function listAllowedReports(permissions: Permissions): ReportId[] {
  const reportIds = Object.keys(REPORT_DEFINITIONS) as ReportId[];
  return reportIds.filter(reportId => isReportAllowed(permissions, reportId));
}
