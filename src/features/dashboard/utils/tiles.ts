import type { IconName } from '../../../shared/components';
import { useOpenRows, useRowCount } from '../../../shared/hooks';
import type { AppNavigation } from '../../../shared/navigation';
import type { Tone } from '../../../theme';
import type { Role } from '../../../types';
import { useReorderSuggestions } from '../../inventory';
import { useOverdueTasks } from '../../tasks';
import { useOverdueInvoices } from '../hooks/useOverdueInvoices';
import {
  ACTIVE_PROJECTS,
  CURRENT_EMPLOYEES,
  DRAFT_INVOICES,
  EXPECTED_ORDERS,
  LEADS,
  LOW_STOCK_ITEMS,
  OPEN_QUOTES,
  OPEN_TICKETS,
  PENDING_LEAVE,
} from './queries';

interface TileDefinition {
  icon: IconName;
  tone: Tone;
  /** Returns the number of rows in the list that openList shows. */
  useCount(): number;
  openList(navigation: AppNavigation): void;
}

export const TILES = {
  activeProjects: {
    icon: 'sunny-outline',
    tone: 'primary',
    useCount: () => useRowCount('projects', ACTIVE_PROJECTS),
    openList: navigation =>
      navigation.navigate('Tabs', {
        screen: 'Projects',
        params: { status: 'active' },
      }),
  },
  overdueTasks: {
    icon: 'alarm-outline',
    tone: 'danger',
    useCount: () => useOverdueTasks().length,
    openList: navigation =>
      navigation.navigate('TaskList', { filter: 'overdue' }),
  },
  lowStockItems: {
    icon: 'cube-outline',
    tone: 'warning',
    useCount: () => useRowCount('items', LOW_STOCK_ITEMS),
    openList: navigation =>
      navigation.navigate('Tabs', {
        screen: 'Inventory',
        params: { filter: 'low' },
      }),
  },
  openTickets: {
    icon: 'chatbubbles-outline',
    tone: 'violet',
    useCount: () => useRowCount('tickets', OPEN_TICKETS),
    openList: navigation =>
      navigation.navigate('TicketList', { filter: 'open' }),
  },
  leads: {
    icon: 'person-add-outline',
    tone: 'warning',
    useCount: () => useRowCount('customers', LEADS),
    openList: navigation =>
      navigation.navigate('Tabs', {
        screen: 'Customers',
        params: { type: 'lead' },
      }),
  },
  openQuotes: {
    icon: 'document-text-outline',
    tone: 'success',
    useCount: () => useRowCount('quotes', OPEN_QUOTES),
    openList: navigation =>
      navigation.navigate('QuoteList', { filter: 'open' }),
  },
  itemsToReorder: {
    icon: 'cart-outline',
    tone: 'violet',
    useCount: () => useReorderSuggestions().length,
    openList: navigation => navigation.navigate('ReorderList'),
  },
  expectedOrders: {
    icon: 'download-outline',
    tone: 'success',
    useCount: () => useRowCount('purchase_orders', EXPECTED_ORDERS),
    openList: navigation =>
      navigation.navigate('PurchaseOrderList', { filter: 'expected' }),
  },
  overdueInvoices: {
    icon: 'alarm-outline',
    tone: 'danger',
    useCount: () => useOverdueInvoices().length,
    openList: navigation =>
      navigation.navigate('Accounting', { invoiceFilter: 'overdue' }),
  },
  draftInvoices: {
    icon: 'receipt-outline',
    tone: 'primary',
    useCount: () => useOpenRows('invoices', DRAFT_INVOICES).length,
    openList: navigation =>
      navigation.navigate('Accounting', { invoiceFilter: 'draft' }),
  },
  employees: {
    icon: 'id-card-outline',
    tone: 'violet',
    useCount: () => useRowCount('employees', CURRENT_EMPLOYEES),
    openList: navigation => navigation.navigate('Hr', { tab: 'employees' }),
  },
  pendingLeave: {
    icon: 'airplane-outline',
    tone: 'warning',
    useCount: () => useRowCount('leave_requests', PENDING_LEAVE),
    openList: navigation =>
      navigation.navigate('Hr', { tab: 'leave', leaveStatus: 'pending' }),
  },
} satisfies Record<string, TileDefinition>;

export type TileName = keyof typeof TILES;

export const TILE_NAMES_BY_ROLE: Record<Role, TileName[]> = {
  admin: ['activeProjects', 'overdueTasks', 'lowStockItems', 'openTickets'],
  project_manager: [
    'activeProjects',
    'overdueTasks',
    'lowStockItems',
    'openTickets',
  ],
  technician: ['activeProjects', 'overdueTasks'],
  sales: ['leads', 'openQuotes', 'activeProjects', 'openTickets'],
  store: [
    'lowStockItems',
    'itemsToReorder',
    'expectedOrders',
    'activeProjects',
  ],
  accountant: ['overdueInvoices', 'draftInvoices'],
  hr: ['employees', 'pendingLeave'],
};
