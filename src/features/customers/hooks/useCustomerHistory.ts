import { useMemo } from 'react';
import {
  useFormatter,
  useRows,
  useRowsBy,
  useTasksOfProjects,
} from '../../../shared/hooks';
import type { Customer } from '../../../types';
import { buildHistory, type HistoryEntry } from '../utils/history';

/** Returns a query for the rows whose field references one of parents. */
function useChildQuery<Field extends string>(
  field: Field,
  parents: readonly { id: string }[],
) {
  return useMemo(() => {
    const parentIds = new Set<string | null>(parents.map(parent => parent.id));
    return {
      filter: (row: Record<Field, string | null>) => parentIds.has(row[field]),
    };
  }, [field, parents]);
}

export function useCustomerHistory(customer: Customer): HistoryEntry[] {
  const { timeZone } = useFormatter();
  const projects = useRowsBy('projects', 'customer_id', customer.id);
  const tasks = useTasksOfProjects(projects.map(project => project.id));
  const tickets = useRowsBy('tickets', 'customer_id', customer.id);
  const invoices = useRowsBy('invoices', 'customer_id', customer.id);
  const ticketQuery = useChildQuery('ticket_id', tickets);
  const invoiceQuery = useChildQuery('invoice_id', invoices);
  return buildHistory(
    {
      customers: [customer],
      quotes: useRowsBy('quotes', 'customer_id', customer.id),
      projects,
      tickets,
      tasks: tasks.filter(ticketQuery.filter),
      invoices,
      payments: useRows('payments', invoiceQuery),
      credit_notes: useRows('credit_notes', invoiceQuery),
      refunds: useRows('refunds', invoiceQuery),
    },
    timeZone,
  );
}
