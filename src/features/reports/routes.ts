import type { Permissions } from '../../domain/permissions';
import type { RouteDefinition } from '../../shared/navigation';
import { listAllowedReports } from './definitions';
import { ExportScreen } from './screens/ExportScreen';
import { ReportLineScreen } from './screens/ReportLineScreen';
import { ReportListScreen } from './screens/ReportListScreen';
import { ReportScreen } from './screens/ReportScreen';
import { listAllowedExports } from './utils/exportFiles';

const hasReports = (permissions: Permissions) =>
  listAllowedReports(permissions).length > 0;
const hasExports = (permissions: Permissions) =>
  listAllowedExports(permissions).length > 0;

export const reportRoutes: RouteDefinition[] = [
  {
    name: 'Reports',
    component: ReportListScreen,
    isAllowed: permissions =>
      hasReports(permissions) || hasExports(permissions),
  },
  { name: 'Report', component: ReportScreen, isAllowed: hasReports },
  { name: 'ReportLine', component: ReportLineScreen, isAllowed: hasReports },
  { name: 'Export', component: ExportScreen, isAllowed: hasExports },
];
