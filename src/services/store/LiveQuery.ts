import type { Row, TableName } from '../../types';
import { compareText } from '../../domain/ordering';
import { listRowChanges } from './bucketChanges';
import { NO_BUCKETS, type Buckets } from './buckets';

/** A filter and an order. Each must depend on its rows alone, and the object must keep its identity. */
export interface RowQuery<Table extends TableName = TableName> {
  filter?(row: Row<Table>): boolean;
  compare?(first: Row<Table>, second: Row<Table>): number;
}

/** Beyond this many changed rows, merging is faster than splicing. */
const MAX_SPLICED_ROW_COUNT = 200;

/** Keeps a query's result current by looking only at the buckets that changed. */
export class LiveQuery {
  private buckets = NO_BUCKETS;
  private rows: readonly Row[] = [];

  constructor(private readonly query: RowQuery) {}

  getRows(buckets: Buckets): readonly Row[] {
    if (buckets !== this.buckets) {
      const changes = listRowChanges(this.buckets, buckets);
      const removedRows = this.filterRows(changes.removedRows);
      const addedRows = this.filterRows(changes.addedRows);
      this.buckets = buckets;
      if (removedRows.length + addedRows.length > 0) {
        this.rows = this.mergeRows(removedRows, addedRows);
      }
    }
    return this.rows;
  }

  private filterRows(rows: readonly Row[]): Row[] {
    return this.query.filter ? rows.filter(this.query.filter) : rows.slice();
  }

  private mergeRows(removedRows: Row[], addedRows: Row[]): Row[] {
    if (removedRows.length + addedRows.length > MAX_SPLICED_ROW_COUNT) {
      const removed = new Set(removedRows);
      const keptRows =
        removed.size > 0
          ? this.rows.filter(row => !removed.has(row))
          : this.rows;
      return this.query.compare
        ? this.mergeSortedRows(keptRows, addedRows.sort(this.compareRows))
        : keptRows.concat(addedRows);
    }
    const rows = this.rows.slice();
    removedRows.forEach(row => rows.splice(rows.indexOf(row), 1));
    addedRows.forEach(row =>
      rows.splice(this.findInsertionIndex(rows, row), 0, row),
    );
    return rows;
  }

  /** Compares only addedRows, by binary search, so that a bulk insert does not sort the whole table again. */
  private mergeSortedRows(keptRows: readonly Row[], addedRows: Row[]): Row[] {
    const rows: Row[] = [];
    let keptIndex = 0;
    for (const row of addedRows) {
      const insertionIndex = this.findInsertionIndex(keptRows, row);
      while (keptIndex < insertionIndex) {
        rows.push(keptRows[keptIndex++]);
      }
      rows.push(row);
    }
    return rows.concat(keptRows.slice(keptIndex));
  }

  private findInsertionIndex(rows: readonly Row[], row: Row): number {
    let low = this.query.compare ? 0 : rows.length;
    let high = rows.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.compareRows(rows[middle], row) < 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  private readonly compareRows = (first: Row, second: Row): number =>
    this.query.compare?.(first, second) || compareText(first.id, second.id);
}
