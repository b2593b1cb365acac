import type { Row } from '../../types';
import { listRowChanges } from './bucketChanges';
import { NO_BUCKETS, type Buckets } from './buckets';

/** Keeps the distinct values of a field current. The set keeps its identity until a value appears or disappears. */
export class LiveValueSet {
  private buckets = NO_BUCKETS;
  private readonly rowCounts = new Map<unknown, number>();
  private values: ReadonlySet<unknown> = new Set();

  constructor(private readonly field: string) {}

  getValues(buckets: Buckets): ReadonlySet<unknown> {
    if (buckets !== this.buckets) {
      const { removedRows, addedRows } = listRowChanges(this.buckets, buckets);
      this.buckets = buckets;
      // Additions come first, so that an edited row's value never reaches a count of zero.
      const hasNewValue = this.countRows(addedRows, 1);
      const hasLostValue = this.countRows(removedRows, -1);
      if (hasNewValue || hasLostValue) {
        this.values = new Set(this.rowCounts.keys());
      }
    }
    return this.values;
  }

  /** Returns true if the number of distinct values changed. */
  private countRows(rows: readonly Row[], step: number): boolean {
    const previousSize = this.rowCounts.size;
    for (const row of rows) {
      const value = row[this.field as keyof Row];
      const rowCount = (this.rowCounts.get(value) ?? 0) + step;
      if (rowCount === 0) {
        this.rowCounts.delete(value);
      } else {
        this.rowCounts.set(value, rowCount);
      }
    }
    return this.rowCounts.size !== previousSize;
  }
}
