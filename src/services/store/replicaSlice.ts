import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionTable } from '../../domain/permissions';
import type { TableName, Timestamp } from '../../types';
import { isSegmented, type Buckets, type Tables } from './buckets';
import type { QueueState } from './queueSlice';

export interface Checkpoint {
  /** The layout of the stored rows. Format 1 has no such field. */
  format?: number;
  cursor: string;
  scopeKey: string;
  permissions: PermissionTable;
  /** False until a pull from the start has stored its last page. */
  isComplete: boolean;
  /** Staged pages are removed after this checkpoint is stored. In case that was interrupted, the next pull repeats it. */
  followsStagedPages?: boolean;
  /** The pages that the pull from the start was expected to take, for its progress bar. */
  initialPageCount: number;
  storedPageCount: number;
  syncedAt: Timestamp;
}

/** The rows that the server has confirmed. Only a pull writes them. */
export interface ReplicaState {
  checkpoint: Checkpoint | null;
  /** The buckets that are in memory. */
  tables: Tables;
  /** The tables whose every bucket is in memory. */
  loadedTables: Partial<Record<TableName, true>>;
  /** Rises with each load from disk, and not with a pull. */
  loadCount: number;
}

interface ReplicaUpdate {
  tables: Tables;
  checkpoint?: Checkpoint;
  /** The queue without the changes that tables confirm. One action swaps both, so nothing counts twice. */
  queue?: QueueState;
}

interface LoadedRows {
  table: TableName;
  buckets: Buckets;
  /** True if buckets complete the table. */
  isComplete: boolean;
}

const initialState: ReplicaState = {
  checkpoint: null,
  tables: {},
  loadedTables: {},
  loadCount: 0,
};

function mergeTables(tables: Tables, changes: Tables): Tables {
  let merged = tables;
  for (const table of Object.keys(changes) as TableName[]) {
    const buckets = new Map(merged[table]);
    changes[table]?.forEach((bucket, key) => buckets.set(key, bucket));
    merged = { ...merged, [table]: buckets };
  }
  // Immer does not traverse a frozen object, which spares it every row.
  return Object.freeze(merged);
}

export const replicaSlice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    replicaUpdated(
      draft,
      { payload }: PayloadAction<ReplicaUpdate>,
    ): ReplicaState {
      const state = original(draft) as ReplicaState;
      return {
        ...state,
        checkpoint: payload.checkpoint ?? state.checkpoint,
        tables: mergeTables(state.tables, payload.tables),
      };
    },
    rowsLoaded(draft, { payload }: PayloadAction<LoadedRows>): ReplicaState {
      const state = original(draft) as ReplicaState;
      const { table, buckets, isComplete } = payload;
      return {
        ...state,
        tables: mergeTables(state.tables, { [table]: buckets }),
        loadedTables: isComplete
          ? { ...state.loadedTables, [table]: true }
          : state.loadedTables,
        loadCount: state.loadCount + 1,
      };
    },
    replicaErased: () => initialState,
  },
});

export const { replicaUpdated, rowsLoaded, replicaErased } =
  replicaSlice.actions;

/** True if table, or its one bucket bucketKey, is in memory. A bucket of a segmented table is complete only once its table is. */
export function isLoaded(
  replica: ReplicaState,
  table: TableName,
  bucketKey?: string,
): boolean {
  return (
    replica.loadedTables[table] ??
    (bucketKey !== undefined &&
      !isSegmented(table) &&
      replica.tables[table]?.has(bucketKey) === true)
  );
}
