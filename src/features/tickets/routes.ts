import type { RouteDefinition } from '../../shared/navigation';
import { ExistingSystemFormScreen } from './screens/ExistingSystemFormScreen';
import { TicketDetailScreen } from './screens/TicketDetailScreen';
import { TicketFormScreen } from './screens/TicketFormScreen';
import { TicketListScreen } from './screens/TicketListScreen';

export const ticketRoutes: RouteDefinition[] = [
  {
    name: 'TicketList',
    component: TicketListScreen,
    isAllowed: permissions => permissions.can('read', 'tickets'),
  },
  {
    name: 'TicketDetail',
    component: TicketDetailScreen,
    isAllowed: permissions => permissions.can('read', 'tickets'),
  },
  {
    name: 'TicketForm',
    component: TicketFormScreen,
    isAllowed: permissions => permissions.can('insert', 'tickets'),
  },
  {
    name: 'ExistingSystemForm',
    component: ExistingSystemFormScreen,
    isAllowed: permissions => permissions.can('insert', 'projects'),
  },
];
