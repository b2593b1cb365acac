import { isInvoiceUnpaid, isReceivable } from '../../domain/invoices';
import { isOpenTask } from '../../domain/tasks';
import type { Invoice, LocalDate, Row, TableName } from '../../types';
import {
  getBucketKey,
  isSegmented,
  type SegmentedTable,
} from '../store/buckets';

/** A row that is still open counts as active until this date. */
export const OPEN_ROW_DATE: LocalDate = '9999-12-31';

/** The part of a segmented table to load: the rows that are active on activeSince or later, or one project's tasks. */
export type Scope = { activeSince: LocalDate } | { projectId: string };

interface Segmentation<Table extends SegmentedTable> {
  /** It reads only fields that never change, so that a row stays in its segment. */
  getSegmentKey(row: Row<Table>): string;
  /** Returns a date or a timestamp, or '' for a row that no date selects. */
  getLastActiveAt(row: Row<Table>): string;
}

/** The ID's last digit divides a month, which bounds what a pull rewrites and what a removal searches. */
function getMonthSegmentKey({ created_at, id }: Row<SegmentedTable>): string {
  return `${created_at.slice(0, 7)}.${id.slice(-1)}`;
}

function isOpenInvoice(invoice: Invoice): boolean {
  return (
    invoice.status === 'draft' ||
    isInvoiceUnpaid(invoice) ||
    isReceivable(invoice)
  );
}

function getLaterTime(first: string, second: string): string {
  return first > second ? first : second;
}

/** The results of these functions are stored, so changing one takes a new replica format. */
const SEGMENTATIONS: { [Table in SegmentedTable]: Segmentation<Table> } = {
  tasks: {
    getSegmentKey: task => task.project_id,
    getLastActiveAt: task =>
      isOpenTask(task)
        ? OPEN_ROW_DATE
        : getLaterTime(task.due_date ?? '', task.completed_at ?? ''),
  },
  invoices: {
    getSegmentKey: getMonthSegmentKey,
    getLastActiveAt: invoice =>
      isOpenInvoice(invoice) ? OPEN_ROW_DATE : (invoice.issue_date ?? ''),
  },
  stock_movements: {
    getSegmentKey: getMonthSegmentKey,
    getLastActiveAt: movement => movement.posted_on,
  },
  check_ins: {
    getSegmentKey: getMonthSegmentKey,
    getLastActiveAt: checkIn => checkIn.at,
  },
};

function getSegmentation(table: SegmentedTable): Segmentation<SegmentedTable> {
  return SEGMENTATIONS[table];
}

/** Returns the key of the list that stores row. */
export function getStorageKey(table: TableName, row: Row): string {
  return isSegmented(table)
    ? getSegmentation(table).getSegmentKey(row as Row<SegmentedTable>)
    : getBucketKey(table, row);
}

/** Returns the latest time at which one of rows is active, or '' if there is none. */
export function getLastActiveAt(
  table: SegmentedTable,
  rows: Iterable<Row>,
): string {
  const segmentation = getSegmentation(table);
  return Array.from(rows, row =>
    segmentation.getLastActiveAt(row as Row<SegmentedTable>),
  ).reduce(getLaterTime, '');
}
