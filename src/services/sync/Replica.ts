import type { PullResponse, TableName } from '../../types';
import type {
  Lists,
  ListStorage,
  ProgressListener,
} from '../storage/ListStorage';
import {
  getIdBucketKey,
  isSegmented,
  type Buckets,
  type Tables,
} from '../store/buckets';
import {
  replicaErased,
  replicaUpdated,
  type Checkpoint,
} from '../store/replicaSlice';
import type { AppStore } from '../store/store';
import { ReplicaLoader, type TablePart } from './ReplicaLoader';
import { migrateReplica } from './replicaMigration';
import { REPLICA_FORMAT, ReplicaStorage } from './ReplicaStorage';
import { applyRowEdits, listRowEdits, type RowEdit } from './rowEdits';
import { SegmentStorage } from './SegmentStorage';

/** The confirmed rows: pulls write them to disk, and screens load them into the store. */
export class Replica {
  readonly loader: ReplicaLoader;
  private readonly disk: ReplicaStorage;
  private readonly segments: SegmentStorage;
  private readonly activeLoads = new Map<string, Promise<void>>();

  constructor(
    private readonly storage: ListStorage,
    private readonly store: AppStore,
    private readonly onLoadFailure: () => void,
  ) {
    this.disk = new ReplicaStorage(storage);
    this.segments = new SegmentStorage(this.disk);
    this.loader = new ReplicaLoader(this.disk, this.segments, store);
  }

  get isUnreadable(): boolean {
    return this.disk.isUnreadable;
  }

  /** A replica that cannot be migrated counts as empty until the next start or pull. It must not keep the queue from being sent. */
  async restoreCheckpoint(): Promise<void> {
    const stored = await this.disk.readCheckpoint();
    const checkpoint =
      stored && stored.format !== REPLICA_FORMAT
        ? await migrateReplica(this.storage, stored).catch(() => undefined)
        : stored;
    this.store.dispatch(replicaUpdated({ tables: {}, checkpoint }));
  }

  /** Loads table, or its part. A failed load keeps its rejected promise until clearFailedLoads. */
  load(
    table: TableName,
    part?: TablePart,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const loadKey = JSON.stringify([table, part]);
    let activeLoad = this.activeLoads.get(loadKey);
    if (!activeLoad) {
      activeLoad = this.storage.runExclusive(async () => {
        await this.loader.load(table, part, onProgress);
        this.activeLoads.delete(loadKey);
      });
      activeLoad.catch(this.onLoadFailure);
      this.activeLoads.set(loadKey, activeLoad);
    }
    return activeLoad;
  }

  /** True if table, or its part, is in memory, or the role cannot read it. */
  isAvailable(table: TableName, part?: TablePart): boolean {
    const { checkpoint } = this.store.getState().replica;
    return !checkpoint?.permissions[table] || this.loader.isLoaded(table, part);
  }

  clearFailedLoads(): void {
    this.activeLoads.clear();
  }

  /** Stores a page of the first pull that is not its last. The caller holds the storage's lock. */
  stagePages(pages: PullResponse[], checkpoint: Checkpoint): Promise<void> {
    return this.disk.stageEdits(listRowEdits(pages), checkpoint);
  }

  /** Writes the staged pages to their buckets. It can be repeated. The caller holds the storage's lock. */
  mergeStagedPages(): Promise<void> {
    return this.disk.readStagedEdits(async (table, edits) => {
      const { lists, tables } = await this.mergeEdits(table, edits);
      await this.storage.writeLists(lists);
      this.store.dispatch(replicaUpdated({ tables }));
    });
  }

  /** Call it only after the complete checkpoint is stored: merging a part of the pages again would revert rows. */
  removeStagedPages(): Promise<void> {
    return this.disk.removeStagedEdits();
  }

  /**
   * Stores pages, and then checkpoint together with queueLists. Returns the new versions of the
   * buckets that are in memory. The caller holds the storage's lock.
   */
  async storePages(
    pages: PullResponse[],
    checkpoint: Checkpoint,
    queueLists: Lists,
  ): Promise<Tables> {
    const lists: Lists = {};
    const tables: Tables = {};
    for (const [table, edits] of listRowEdits(pages)) {
      const merged = await this.mergeEdits(table, edits);
      Object.assign(lists, merged.lists);
      Object.assign(tables, merged.tables);
    }
    await this.disk.writeCheckpoint(lists, checkpoint, queueLists);
    return tables;
  }

  erase(): Promise<void> {
    return this.storage.runExclusive(async () => {
      this.loader.reset();
      this.store.dispatch(replicaErased());
      this.clearFailedLoads();
      await this.disk.erase();
    });
  }

  /** Returns the lists that store edits, and the new versions of the buckets that are in memory. */
  private async mergeEdits(
    table: TableName,
    edits: RowEdit[],
  ): Promise<{ lists: Lists; tables: Tables }> {
    const loadedBuckets = this.store.getState().replica.tables[table];
    if (isSegmented(table)) {
      const lists = await this.segments.mergeEdits(table, edits);
      if (!loadedBuckets) {
        return { lists, tables: {} };
      }
      // Every pulled row enters memory, because it may have moved into a loaded scope.
      const buckets = applyRowEdits(
        edits.map(rekeyById),
        new Map(),
        loadedBuckets,
      );
      return { lists, tables: { [table]: buckets } };
    }
    const { lists, buckets } = await this.disk.mergeEdits(
      table,
      edits,
      loadedBuckets,
    );
    if (!loadedBuckets) {
      return { lists, tables: {} };
    }
    const changedBuckets: Buckets = new Map(
      [...buckets].filter(([key]) => this.loader.isLoaded(table, key)),
    );
    return { lists, tables: { [table]: changedBuckets } };
  }
}

function rekeyById(edit: RowEdit): RowEdit {
  return { ...edit, storageKey: getIdBucketKey(edit.id) };
}
