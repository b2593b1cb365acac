import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionTable } from '../../domain/permissions';
import type { TableName, Timestamp } from '../../types';
import type { Tables } from './buckets';
import type { QueueState } from './queueSlice';

export interface Checkpoint {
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
}

interface ReplicaUpdate {
  tables: Tables;
  checkpoint?: Checkpoint;
  loadedTable?: TableName;
  /** The queue without the changes that tables confirm. One action swaps both, so nothing counts twice. */
  queue?: QueueState;
}

const initialState: ReplicaState = {
  checkpoint: null,
  tables: {},
  loadedTables: {},
};

export const replicaSlice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    replicaUpdated(
      draft,
      { payload }: PayloadAction<ReplicaUpdate>,
    ): ReplicaState {
      const state = original(draft) as ReplicaState;
      let { tables } = state;
      for (const table of Object.keys(payload.tables) as TableName[]) {
        tables = {
          ...tables,
          [table]: { ...tables[table], ...payload.tables[table] },
        };
      }
      return {
        checkpoint: payload.checkpoint ?? state.checkpoint,
        // Immer does not traverse a frozen object, which spares it every row.
        tables: Object.freeze(tables),
        loadedTables: payload.loadedTable
          ? { ...state.loadedTables, [payload.loadedTable]: true }
          : state.loadedTables,
      };
    },
    replicaErased: () => initialState,
  },
});

export const { replicaUpdated, replicaErased } = replicaSlice.actions;

/** True if table, or its one bucket bucketKey, is in memory. A bucket of tasks is complete only once its table is. */
export function isLoaded(
  replica: ReplicaState,
  table: TableName,
  bucketKey?: string,
): boolean {
  return (
    replica.loadedTables[table] ??
    (bucketKey !== undefined &&
      table !== 'tasks' &&
      replica.tables[table]?.[bucketKey] !== undefined)
  );
}
