import type { LocalDate, TableName } from '../../types';
import type { ProgressListener } from '../storage/ListStorage';
import {
  getIdBucketKey,
  getWritableBucket,
  isSegmented,
  type SegmentedTable,
  type WritableBuckets,
} from '../store/buckets';
import { isLoaded, rowsLoaded } from '../store/replicaSlice';
import type { AppStore } from '../store/store';
import type { ReplicaStorage } from './ReplicaStorage';
import type { Scope } from './segments';
import type { SegmentStorage } from './SegmentStorage';

/** A part of a table: a bucket's key, or a scope. A table that does not divide that way loads whole. */
export type TablePart = string | Scope;

interface LoadedSegments {
  keys: Set<string>;
  /** The earliest activeSince that was loaded. */
  activeSince?: LocalDate;
}

/** Reads stored rows into the store, each once. The caller of a load holds the storage's lock. */
export class ReplicaLoader {
  private loadedSegments: Partial<Record<TableName, LoadedSegments>> = {};

  constructor(
    private readonly disk: ReplicaStorage,
    private readonly segments: SegmentStorage,
    private readonly store: AppStore,
  ) {}

  /** True if table, or its part, is in memory. */
  isLoaded(table: TableName, part?: TablePart): boolean {
    const { replica } = this.store.getState();
    if (typeof part !== 'object') {
      return isLoaded(replica, table, part);
    }
    if (isLoaded(replica, table)) {
      return true;
    }
    const loaded = this.loadedSegments[table];
    if (!loaded) {
      return false;
    }
    return 'projectId' in part
      ? loaded.keys.has(part.projectId)
      : loaded.activeSince !== undefined &&
          loaded.activeSince <= part.activeSince;
  }

  async load(
    table: TableName,
    part?: TablePart,
    onProgress?: ProgressListener,
  ): Promise<void> {
    if (this.isLoaded(table, part)) {
      return;
    }
    if (isSegmented(table)) {
      const scope = typeof part === 'object' ? part : undefined;
      await this.loadSegments(table, scope, onProgress);
    } else {
      const keys = typeof part === 'string' ? [part] : undefined;
      await this.loadBuckets(table, keys, onProgress);
    }
  }

  /** Loads bucketKeys of a table that is not segmented, or all its buckets. */
  async loadBuckets(
    table: TableName,
    bucketKeys?: string[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    const { replica } = this.store.getState();
    const missingKeys = (
      bucketKeys ?? (await this.disk.listBucketKeys(table))
    ).filter(key => !isLoaded(replica, table, key));
    if (missingKeys.length > 0 || !bucketKeys) {
      const buckets = await this.disk.readBuckets(
        table,
        missingKeys,
        onProgress,
      );
      this.store.dispatch(
        rowsLoaded({ table, buckets, isComplete: !bucketKeys }),
      );
    }
  }

  reset(): void {
    this.loadedSegments = {};
  }

  private async loadSegments(
    table: SegmentedTable,
    scope?: Scope,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const loaded = (this.loadedSegments[table] ??= { keys: new Set() });
    const keys =
      scope && 'projectId' in scope
        ? [scope.projectId]
        : await this.segments.listSegmentKeys(table, scope?.activeSince);
    const missingKeys = keys.filter(key => !loaded.keys.has(key));
    const segments = await this.disk.readRows(table, missingKeys, onProgress);
    const loadedBuckets = this.store.getState().replica.tables[table];
    const buckets: WritableBuckets = new Map();
    for (const rows of segments) {
      rows.forEach(row => {
        const key = getIdBucketKey(row.id);
        getWritableBucket(buckets, key, loadedBuckets).set(row.id, row);
      });
    }
    missingKeys.forEach(key => loaded.keys.add(key));
    if (scope && 'activeSince' in scope) {
      loaded.activeSince = scope.activeSince;
    }
    this.store.dispatch(rowsLoaded({ table, buckets, isComplete: !scope }));
  }
}
