import type { PullResponse, Row, TableName } from '../../types';
import type { Lists, ListStorage } from '../storage/ListStorage';
import {
  getBucketKey,
  getIdBucketKey,
  ID_BUCKET_KEYS,
  isPartitioned,
  type Bucket,
  type Tables,
} from '../store/buckets';
import {
  isLoaded,
  replicaErased,
  replicaUpdated,
  type Checkpoint,
} from '../store/replicaSlice';
import type { AppStore } from '../store/store';

const CHECKPOINT_LIST = 'checkpoint';
const ROW_LIST_PREFIX = 'rows/';

/** By bucket key and row ID, the pulled row, or null for a removal. */
type BucketEdits = Map<string, Map<string, Row | null>>;

/** The confirmed rows on disk, and their loading into the store. */
export class Replica {
  /** Set when stored rows could not be read. The next pull starts again. */
  isUnreadable = false;
  private readonly activeLoads = new Map<string, Promise<void>>();

  constructor(
    private readonly storage: ListStorage,
    private readonly store: AppStore,
    private readonly onLoadFailure: () => void,
  ) {}

  async restoreCheckpoint(): Promise<void> {
    // Without a readable checkpoint the replica counts as empty, and is pulled again.
    const [[checkpoint]] = await this.storage
      .readLists<Checkpoint>([CHECKPOINT_LIST])
      .catch((): Checkpoint[][] => [[]]);
    this.store.dispatch(replicaUpdated({ tables: {}, checkpoint }));
  }

  /** Loads table, or its one bucket bucketKey. A failed load keeps its rejected promise until clearFailedLoads. */
  load(table: TableName, bucketKey?: string): Promise<void> {
    const loadKey = `${table}/${bucketKey ?? ''}`;
    let activeLoad = this.activeLoads.get(loadKey);
    if (!activeLoad) {
      activeLoad = this.storage.runExclusive(async () => {
        await this.loadWhileExclusive(
          table,
          bucketKey === undefined ? undefined : [bucketKey],
        );
        this.activeLoads.delete(loadKey);
      });
      activeLoad.catch(this.onLoadFailure);
      this.activeLoads.set(loadKey, activeLoad);
    }
    return activeLoad;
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
    if (isLoaded(replica, table)) {
      return;
    }
    const missingKeys = (
      bucketKeys ?? (await this.listBucketKeys(table))
    ).filter(key => !isLoaded(replica, table, key));
    if (missingKeys.length > 0 || !bucketKeys) {
      const buckets = await this.readBuckets(table, missingKeys);
      this.store.dispatch(
        replicaUpdated({
          tables: { [table]: buckets },
          loadedTable: bucketKeys ? undefined : table,
        }),
      );
    }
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
    const { replica } = this.store.getState();
    const lists: Lists = {};
    const loadedBuckets: Partial<Record<TableName, Record<string, Bucket>>> =
      {};
    for (const [table, edits] of collectEdits(pages)) {
      const unloadedKeys = [...edits.keys()].filter(
        key => !isLoaded(replica, table, key),
      );
      const unloadedBuckets = await this.readBuckets(table, unloadedKeys);
      for (const [key, rowEdits] of edits) {
        const bucket = applyRowEdits(
          unloadedBuckets[key] ?? replica.tables[table]?.[key],
          rowEdits,
        );
        lists[getListName(table, key)] = Object.values(bucket);
        if (isLoaded(replica, table, key)) {
          (loadedBuckets[table] ??= {})[key] = bucket;
        }
      }
    }
    await this.storage.writeLists(lists, {
      ...queueLists,
      [CHECKPOINT_LIST]: [checkpoint],
    });
    return loadedBuckets;
  }

  erase(): Promise<void> {
    return this.storage.runExclusive(async () => {
      this.store.dispatch(replicaErased());
      this.clearFailedLoads();
      await eraseStoredReplica(this.storage);
      this.isUnreadable = false;
    });
  }

  private async listBucketKeys(table: TableName): Promise<string[]> {
    return isPartitioned(table)
      ? this.storage.listNameSuffixes(getListName(table, ''))
      : ID_BUCKET_KEYS;
  }

  private async readBuckets(
    table: TableName,
    keys: string[],
  ): Promise<Record<string, Bucket>> {
    try {
      const lists = await this.storage.readLists<Row>(
        keys.map(key => getListName(table, key)),
      );
      return Object.fromEntries(
        keys.map((key, index) => [key, indexById(lists[index])]),
      );
    } catch (error) {
      this.isUnreadable = true;
      throw error;
    }
  }
}

/** Removes the checkpoint first, so that an interrupted erase leaves no cursor over missing rows. */
export async function eraseStoredReplica(storage: ListStorage): Promise<void> {
  await storage.removeLists(CHECKPOINT_LIST);
  await storage.removeLists(ROW_LIST_PREFIX);
}

function getListName(table: TableName, bucketKey: string): string {
  return `${ROW_LIST_PREFIX}${table}/${bucketKey}`;
}

function indexById(rows: Row[]): Bucket {
  const bucket: Record<string, Row> = {};
  for (const row of rows) {
    bucket[row.id] = row;
  }
  return bucket;
}

function applyRowEdits(
  previous: Bucket | undefined,
  rowEdits: Map<string, Row | null>,
): Bucket {
  const bucket = { ...previous };
  for (const [id, row] of rowEdits) {
    if (row) {
      bucket[id] = row;
    } else {
      delete bucket[id];
    }
  }
  return bucket;
}

/** Merges pages in order, so that a row's latest state wins. */
function collectEdits(pages: PullResponse[]): Map<TableName, BucketEdits> {
  const editsByTable = new Map<TableName, BucketEdits>();
  const addEdit = (
    table: TableName,
    bucketKey: string,
    id: string,
    row: Row | null,
  ) => {
    const edits: BucketEdits = editsByTable.get(table) ?? new Map();
    editsByTable.set(
      table,
      edits.set(bucketKey, (edits.get(bucketKey) ?? new Map()).set(id, row)),
    );
  };
  for (const page of pages) {
    for (const [table, rows] of Object.entries(page.rows) as [
      TableName,
      Row[],
    ][]) {
      rows.forEach(row =>
        addEdit(table, getBucketKey(table, row), row.id, row),
      );
    }
    for (const [table, ids] of Object.entries(page.removed) as [
      TableName,
      string[],
    ][]) {
      ids.forEach(id =>
        addEdit(
          table,
          page.removed_partitions?.[id] ?? getIdBucketKey(id),
          id,
          null,
        ),
      );
    }
  }
  return editsByTable;
}
