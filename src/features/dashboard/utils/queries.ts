import { isInvoiceUnpaid, isReceivable } from '../../../domain/invoices';
import { isLeavePending } from '../../../domain/leave';
import {
  compareNewestFirst,
  compareOldestFirst,
  compareText,
} from '../../../domain/ordering';
import { isActiveProject, isOpenProject } from '../../../domain/projects';
import { isOrderExpected } from '../../../domain/purchaseOrders';
import { isQuoteOpen } from '../../../domain/quotes';
import { isLowStock } from '../../../domain/stockLevels';
import { isTicketOpen } from '../../../domain/tickets';
import type { RowQuery } from '../../../services/sync';

export const ACTIVE_PROJECTS: RowQuery<'projects'> = {
  filter: isActiveProject,
};

export const OPEN_PROJECTS: RowQuery<'projects'> = { filter: isOpenProject };

export const LOW_STOCK_ITEMS: RowQuery<'items'> = { filter: isLowStock };

export const OPEN_TICKETS: RowQuery<'tickets'> = {
  filter: isTicketOpen,
  compare: compareNewestFirst,
};

export const LEADS: RowQuery<'customers'> = {
  filter: customer => customer.type === 'lead' && !customer.archived_at,
  compare: compareNewestFirst,
};

export const OPEN_QUOTES: RowQuery<'quotes'> = {
  filter: isQuoteOpen,
  compare: (first, second) =>
    compareText(first.follow_up_date, second.follow_up_date),
};

export const EXPECTED_ORDERS: RowQuery<'purchase_orders'> = {
  filter: isOrderExpected,
  compare: (first, second) =>
    compareText(first.expected_date, second.expected_date),
};

export const UNPAID_INVOICES: RowQuery<'invoices'> = {
  filter: isInvoiceUnpaid,
  compare: (first, second) => compareText(first.due_date, second.due_date),
};

export const RECEIVABLE_INVOICES: RowQuery<'invoices'> = {
  filter: isReceivable,
};

export const DRAFT_INVOICES: RowQuery<'invoices'> = {
  filter: invoice => invoice.status === 'draft',
  compare: compareOldestFirst,
};

export const CURRENT_EMPLOYEES: RowQuery<'employees'> = {
  filter: employee => !employee.archived_at,
};

export const PENDING_LEAVE: RowQuery<'leave_requests'> = {
  filter: isLeavePending,
  compare: (first, second) => compareText(first.from, second.from),
};
