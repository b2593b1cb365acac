import { getLocalDate } from '../../../domain/dates';
import { compareText } from '../../../domain/ordering';
import type { LocalDate, Row, Timestamp } from '../../../types';

type HistoryTable =
  | 'customers'
  | 'quotes'
  | 'projects'
  | 'tickets'
  | 'tasks'
  | 'invoices'
  | 'payments'
  | 'credit_notes'
  | 'refunds';

/** One customer's rows. tasks holds the site visits of their tickets. */
export type CustomerRows = { [Table in HistoryTable]: readonly Row<Table>[] };

interface TableEntry<Table extends HistoryTable> {
  id: string;
  table: Table;
  row: Row<Table>;
  /** A project has an entry for its creation and another for its completion. */
  isCompletion: boolean;
  date: LocalDate;
  /** Orders the entries of one date. */
  instant: Timestamp;
}

export type HistoryEntry = {
  [Table in HistoryTable]: TableEntry<Table>;
}[HistoryTable];

/** Returns the timeline of rows, newest first. A row's own date takes precedence over the day it was entered. */
export function buildHistory(
  rows: CustomerRows,
  timeZone: string,
): HistoryEntry[] {
  const buildEntry = <Table extends HistoryTable>(
    table: Table,
    row: Row<Table>,
    time: { date?: LocalDate | null; instant?: Timestamp | null } = {},
  ): TableEntry<Table> => {
    const instant = time.instant ?? row.created_at;
    const date = time.date ?? getLocalDate(instant, timeZone);
    return { id: row.id, table, row, isCompletion: false, date, instant };
  };
  const entries: HistoryEntry[] = [
    ...rows.customers.map(row => buildEntry('customers', row)),
    ...rows.quotes.map(row =>
      buildEntry('quotes', row, { instant: row.decided_at }),
    ),
    ...rows.projects.map(row => buildEntry('projects', row)),
    ...rows.projects
      .filter(row => row.completed_at)
      .map(row => ({
        ...buildEntry('projects', row, { instant: row.completed_at }),
        id: `${row.id}/completion`,
        isCompletion: true,
      })),
    ...rows.tickets.map(row => buildEntry('tickets', row)),
    ...rows.tasks.map(row =>
      buildEntry(
        'tasks',
        row,
        row.completed_at
          ? { instant: row.completed_at }
          : { date: row.due_date },
      ),
    ),
    ...rows.invoices.map(row =>
      buildEntry('invoices', row, { date: row.issue_date }),
    ),
    ...rows.payments.map(row =>
      buildEntry('payments', row, { date: row.date }),
    ),
    ...rows.credit_notes.map(row =>
      buildEntry('credit_notes', row, { date: row.date }),
    ),
    ...rows.refunds.map(row => buildEntry('refunds', row, { date: row.date })),
  ];
  // Entries of one instant keep the order above, which is the order in which they happen.
  return entries
    .sort(
      (first, second) =>
        compareText(first.date, second.date) ||
        compareText(first.instant, second.instant),
    )
    .reverse();
}
