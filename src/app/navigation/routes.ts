import { accountingRoutes } from '../../features/accounting';
import { auditRoutes } from '../../features/audit';
import { commissioningRoutes } from '../../features/commissioning';
import { customerRoutes } from '../../features/customers';
import { dashboardRoutes } from '../../features/dashboard';
import { hrRoutes } from '../../features/hr';
import { importRoutes } from '../../features/imports';
import { inventoryRoutes } from '../../features/inventory';
import { notificationRoutes } from '../../features/notifications';
import { photoRoutes } from '../../features/photos';
import { projectRoutes } from '../../features/projects';
import { quoteRoutes } from '../../features/quotes';
import { reportRoutes } from '../../features/reports';
import { scheduleRoutes } from '../../features/schedule';
import { searchRoutes } from '../../features/search';
import { settingsRoutes } from '../../features/settings';
import { syncRoutes } from '../../features/sync';
import { taskRoutes } from '../../features/tasks';
import { templateRoutes } from '../../features/templates';
import { ticketRoutes } from '../../features/tickets';
import { userRoutes } from '../../features/users';

export const routes = [
  ...accountingRoutes,
  ...auditRoutes,
  ...commissioningRoutes,
  ...customerRoutes,
  ...dashboardRoutes,
  ...hrRoutes,
  ...importRoutes,
  ...inventoryRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...projectRoutes,
  ...quoteRoutes,
  ...reportRoutes,
  ...scheduleRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...templateRoutes,
  ...ticketRoutes,
  ...userRoutes,
];
