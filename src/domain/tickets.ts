import type { Role, Ticket, TicketStatus, User } from '../types';

/** A ticket moves forward one step at a time. Resolved and closed tickets can be reopened. */
const TRANSITIONS: Record<TicketStatus, readonly TicketStatus[]> = {
  open: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['open', 'closed'],
  closed: ['open'],
};

const ASSIGNEE_ROLES: readonly Role[] = ['admin', 'sales', 'project_manager'];

export function listNextTicketStatuses(
  status: TicketStatus,
): readonly TicketStatus[] {
  return TRANSITIONS[status];
}

export function isTicketOpen(ticket: Pick<Ticket, 'status'>): boolean {
  return ticket.status === 'open' || ticket.status === 'in_progress';
}

export function canBeTicketAssignee(user: User): boolean {
  return user.active && ASSIGNEE_ROLES.includes(user.role);
}
