import { isAdmin } from '../../domain/users';
import type { RouteDefinition } from '../../shared/navigation';
import { AuditLogScreen } from './screens/AuditLogScreen';

export const auditRoutes: RouteDefinition[] = [
  { name: 'AuditLog', component: AuditLogScreen, isAllowed: isAdmin },
];
