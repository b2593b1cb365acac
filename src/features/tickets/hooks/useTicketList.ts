import { useCallback, useMemo, useState } from 'react';
import {
  compareNewestFirst,
  compareOldestFirst,
} from '../../../domain/ordering';
import { isTicketOpen } from '../../../domain/tickets';
import type { RowQuery } from '../../../services/sync';
import {
  useCurrentUser,
  useParamState,
  useRowLookup,
  useRows,
  useSearchedRows,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import type { Ticket, TicketPriority, TicketStatus } from '../../../types';

const PRIORITY_RANKS: Record<TicketPriority, number> = {
  high: 0,
  normal: 1,
  low: 2,
};

function compareMostUrgentFirst(first: Ticket, second: Ticket): number {
  return (
    PRIORITY_RANKS[first.priority] - PRIORITY_RANKS[second.priority] ||
    compareOldestFirst(first, second)
  );
}

/** open includes tickets in progress, as the dashboard tile does. */
const QUERIES: Record<TicketStatus | 'all', RowQuery<'tickets'>> = {
  open: { filter: isTicketOpen, compare: compareMostUrgentFirst },
  in_progress: {
    filter: ticket => ticket.status === 'in_progress',
    compare: compareMostUrgentFirst,
  },
  resolved: {
    filter: ticket => ticket.status === 'resolved',
    compare: compareNewestFirst,
  },
  closed: {
    filter: ticket => ticket.status === 'closed',
    compare: compareNewestFirst,
  },
  all: { compare: compareNewestFirst },
};

export interface TicketFilters {
  status: TicketStatus | 'all';
  priority: TicketPriority | 'all';
  isMine: boolean;
}

const NO_FILTERS: TicketFilters = {
  status: 'all',
  priority: 'all',
  isMine: false,
};

export function useTicketList(params: StackParams['TicketList']) {
  const userId = useCurrentUser().id;
  const getCustomer = useRowLookup('customers');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useParamState<TicketFilters>(params, {
    ...NO_FILTERS,
    status: 'open',
    isMine: params?.filter === 'mine',
  });
  const { status, priority, isMine } = filters;
  const ticketsWithStatus = useRows('tickets', QUERIES[status]);
  const listTerms = useCallback(
    (ticket: Ticket) => [ticket.subject, getCustomer(ticket.customer_id)?.name],
    [getCustomer],
  );
  const matches = useSearchedRows(ticketsWithStatus, query, listTerms);
  const tickets = useMemo(
    () =>
      matches.filter(
        ticket =>
          (priority === 'all' || ticket.priority === priority) &&
          (!isMine || ticket.assignee_id === userId),
      ),
    [matches, priority, isMine, userId],
  );
  const clearFilters = () => {
    setQuery('');
    setFilters(NO_FILTERS);
  };
  return {
    tickets,
    hasTickets: useRows('tickets').length > 0,
    isDefaultView:
      query === '' && status === 'open' && priority === 'all' && !isMine,
    query,
    setQuery,
    filters,
    setFilters,
    clearFilters,
  };
}
