import type { PullResponse, Row, TableName } from '../../types';
import {
  getIdBucketKey,
  getWritableBucket,
  type Buckets,
  type WritableBuckets,
} from '../store/buckets';
import { getStorageKey } from './segments';

/** A pulled row, or its removal if row is null. */
export interface RowEdit {
  id: string;
  storageKey: string;
  row: Row | null;
}

export function buildRowEdit(table: TableName, row: Row): RowEdit {
  return { id: row.id, storageKey: getStorageKey(table, row), row };
}

/** Returns each table's edits in the order of pages, so that a row's latest state comes last. */
export function listRowEdits(pages: PullResponse[]): Map<TableName, RowEdit[]> {
  const editsByTable = new Map<TableName, RowEdit[]>();
  const addEdits = (table: TableName, edits: RowEdit[]) =>
    editsByTable.set(table, editsByTable.get(table)?.concat(edits) ?? edits);
  for (const { rows, removed, removed_partitions: partitionIds } of pages) {
    for (const table of Object.keys(rows) as TableName[]) {
      const edits = (rows[table] as Row[]).map(row => buildRowEdit(table, row));
      addEdits(table, edits);
    }
    for (const table of Object.keys(removed) as TableName[]) {
      const edits = (removed[table] as string[]).map(id => ({
        id,
        storageKey: partitionIds?.[id] ?? getIdBucketKey(id),
        row: null,
      }));
      addEdits(table, edits);
    }
  }
  return editsByTable;
}

/** Applies edits to buckets in place, and returns them. A missing bucket starts as a copy from baseBuckets. */
export function applyRowEdits(
  edits: readonly RowEdit[],
  buckets: WritableBuckets,
  baseBuckets?: Buckets,
): WritableBuckets {
  for (const { id, storageKey, row } of edits) {
    const bucket = getWritableBucket(buckets, storageKey, baseBuckets);
    if (row) {
      bucket.set(id, row);
    } else {
      bucket.delete(id);
    }
  }
  return buckets;
}

export function listStorageKeys(edits: readonly RowEdit[]): string[] {
  return [...new Set(edits.map(edit => edit.storageKey))];
}
