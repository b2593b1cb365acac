import type { Row } from '../../types';
import type { Bucket, Buckets } from './buckets';

/** An edited row is in both lists, in its two versions. */
export interface RowChanges {
  removedRows: readonly Row[];
  addedRows: readonly Row[];
}

/** Every query of a table asks for the same changes. A key is weak, so that no earlier version is retained. */
const changesByVersion = new WeakMap<Buckets, WeakMap<Buckets, RowChanges>>();

/** Returns the rows that differ between two versions of a table, looking only at the buckets that changed. */
export function listRowChanges(previous: Buckets, next: Buckets): RowChanges {
  const changesByPrevious = changesByVersion.get(next) ?? new WeakMap();
  changesByVersion.set(next, changesByPrevious);
  const changes =
    changesByPrevious.get(previous) ?? compareVersions(previous, next);
  changesByPrevious.set(previous, changes);
  return changes;
}

function compareVersions(previous: Buckets, next: Buckets): RowChanges {
  const removedRows: Row[] = [];
  const addedRows: Row[] = [];
  next.forEach((bucket, key) => {
    const previousBucket = previous.get(key);
    if (previousBucket !== bucket) {
      appendAbsentRows(removedRows, previousBucket, bucket);
      appendAbsentRows(addedRows, bucket, previousBucket);
    }
  });
  previous.forEach((bucket, key) => {
    if (!next.has(key)) {
      appendAbsentRows(removedRows, bucket, undefined);
    }
  });
  return { removedRows, addedRows };
}

/** Appends to rows those of source that other does not hold in the same version. */
function appendAbsentRows(
  rows: Row[],
  source: Bucket | undefined,
  other: Bucket | undefined,
): void {
  source?.forEach((row, id) => {
    if (other?.get(id) !== row) {
      rows.push(row);
    }
  });
}
