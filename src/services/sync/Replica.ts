import type { PullResponse, Row, TableName } from '../../types';
import type { Lists, ListStorage } from '../storage/ListStorage';
import { getIdBucketKey, type Buckets, type Tables } from '../store/buckets';
import {
  isLoaded,
  replicaErased,
  replicaUpdated,
  type Checkpoint,
} from '../store/replicaSlice';
import type { AppStore } from '../store/store';
import { ReplicaStorage } from './ReplicaStorage';
import { applyRowEdits, listRowEdits, type RowEdit } from './rowEdits';
import { filterActiveSince, type TaskScope } from './taskActivity';

/**
 * The confirmed rows on disk, and their loading into the store.
 * Tasks are stored by project, so that start-up need not read them all, and held in memory by ID.
 */
export class Replica {
  private readonly disk: ReplicaStorage;
  private readonly activeLoads = new Map<string, Promise<void>>();
  private readonly loadedTaskScopeKeys = new Set<string>();

  constructor(
    private readonly storage: ListStorage,
    private readonly store: AppStore,
    private readonly onLoadFailure: () => void,
  ) {
    this.disk = new ReplicaStorage(storage);
  }

  get isUnreadable(): boolean {
    return this.disk.isUnreadable;
  }

  async restoreCheckpoint(): Promise<void> {
    const checkpoint = await this.disk.readCheckpoint();
    this.store.dispatch(replicaUpdated({ tables: {}, checkpoint }));
  }

  /** Loads table, or its one bucket bucketKey. A failed load keeps its rejected promise until clearFailedLoads. */
  load(table: TableName, bucketKey?: string): Promise<void> {
    return this.startLoad(`${table}/${bucketKey ?? ''}`, () =>
      this.loadWhileExclusive(
        table,
        bucketKey === undefined ? undefined : [bucketKey],
      ),
    );
  }

  loadTasks(scope: TaskScope): Promise<void> {
    return this.startLoad(`tasks/${getScopeKey(scope)}`, () =>
      this.loadTasksWhileExclusive(scope),
    );
  }

  /** True if the tasks of scope, or all tasks, are in memory. */
  hasTasks(scope?: TaskScope): boolean {
    return (
      isLoaded(this.store.getState().replica, 'tasks') ||
      (scope !== undefined && this.loadedTaskScopeKeys.has(getScopeKey(scope)))
    );
  }

  clearFailedLoads(): void {
    this.activeLoads.clear();
  }

  /** Loads table, or only bucketKeys. The caller holds the storage's lock. */
  async loadWhileExclusive(
    table: TableName,
    bucketKeys?: string[],
  ): Promise<void> {
    const { replica } = this.store.getState();
    if (table === 'tasks') {
      return this.loadTasksWhileExclusive();
    }
    if (isLoaded(replica, table)) {
      return;
    }
    const missingKeys = (
      bucketKeys ?? (await this.disk.listBucketKeys(table))
    ).filter(key => !isLoaded(replica, table, key));
    if (missingKeys.length > 0 || !bucketKeys) {
      const buckets = await this.disk.readBuckets(table, missingKeys);
      this.store.dispatch(
        replicaUpdated({
          tables: { [table]: buckets },
          loadedTable: bucketKeys ? undefined : table,
        }),
      );
    }
  }

  /** Loads the tasks of scope, or all tasks. The caller holds the storage's lock. */
  async loadTasksWhileExclusive(scope?: TaskScope): Promise<void> {
    if (this.hasTasks(scope)) {
      return;
    }
    const projectIds = (await this.listProjectIds(scope)).filter(
      id => !this.loadedTaskScopeKeys.has(id),
    );
    const loadedBuckets = this.store.getState().replica.tables.tasks;
    const buckets: Record<string, Map<string, Row>> = {};
    for (const tasks of await this.disk.readRows('tasks', projectIds)) {
      for (const task of tasks) {
        const key = getIdBucketKey(task.id);
        (buckets[key] ??= new Map(loadedBuckets?.[key])).set(task.id, task);
      }
    }
    [...projectIds, ...(scope ? [getScopeKey(scope)] : [])].forEach(key =>
      this.loadedTaskScopeKeys.add(key),
    );
    this.store.dispatch(
      replicaUpdated({
        tables: { tasks: buckets },
        loadedTable: scope ? undefined : 'tasks',
      }),
    );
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
      this.loadedTaskScopeKeys.clear();
      this.store.dispatch(replicaErased());
      this.clearFailedLoads();
      await this.disk.erase();
    });
  }

  private startLoad(loadKey: string, read: () => Promise<void>): Promise<void> {
    let activeLoad = this.activeLoads.get(loadKey);
    if (!activeLoad) {
      activeLoad = this.storage.runExclusive(async () => {
        await read();
        this.activeLoads.delete(loadKey);
      });
      activeLoad.catch(this.onLoadFailure);
      this.activeLoads.set(loadKey, activeLoad);
    }
    return activeLoad;
  }

  private async listProjectIds(scope?: TaskScope): Promise<string[]> {
    if (scope && 'projectId' in scope) {
      return [scope.projectId];
    }
    const activities = await this.disk.readProjectActivities();
    return (
      scope ? filterActiveSince(activities, scope.activeSince) : activities
    ).map(activity => activity.id);
  }

  /** Returns the lists that store edits, and the new versions of the buckets that are in memory. */
  private async mergeEdits(
    table: TableName,
    edits: RowEdit[],
  ): Promise<{ lists: Lists; tables: Tables }> {
    const { replica } = this.store.getState();
    const loadedBuckets = replica.tables[table];
    const { lists, buckets } = await this.disk.mergeEdits(
      table,
      edits,
      table === 'tasks' ? undefined : loadedBuckets,
    );
    if (!loadedBuckets) {
      return { lists, tables: {} };
    }
    // Every pulled task enters memory, because it may have moved into a loaded scope.
    const changedBuckets: Buckets =
      table === 'tasks'
        ? applyRowEdits(edits.map(rekeyById), {}, loadedBuckets)
        : Object.fromEntries(
            Object.entries(buckets).filter(([key]) =>
              isLoaded(replica, table, key),
            ),
          );
    return { lists, tables: { [table]: changedBuckets } };
  }
}

function rekeyById(edit: RowEdit): RowEdit {
  return { ...edit, storageKey: getIdBucketKey(edit.id) };
}

function getScopeKey(scope: TaskScope): string {
  return 'projectId' in scope ? scope.projectId : scope.activeSince;
}
