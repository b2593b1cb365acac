import { indexById } from '../../domain/collections';
import type { Row, TableName } from '../../types';
import type {
  Lists,
  ListStorage,
  ProgressListener,
} from '../storage/ListStorage';
import {
  ID_BUCKET_KEYS,
  isPartitioned,
  NO_BUCKETS,
  type Buckets,
  type WritableBuckets,
} from '../store/buckets';
import type { Checkpoint } from '../store/replicaSlice';
import { applyRowEdits, listStorageKeys, type RowEdit } from './rowEdits';

/** The layout that this module reads and writes. replicaMigration.ts converts the earlier one. */
export const REPLICA_FORMAT = 2;

const CHECKPOINT_LIST = 'checkpoint';
const ROW_LIST_PREFIX = 'rows/';
const STAGED_LIST_PREFIX = `${ROW_LIST_PREFIX}staged/`;
/** Bounds the memory that merging the staged pages takes. */
const MAX_STAGED_BATCH_SIZE = 50_000;

/** The replica's format on disk: one list per bucket or segment, the checkpoint, and the staged pages of a first pull. */
export class ReplicaStorage {
  /** Set when stored rows could not be read. The next pull starts again. */
  isUnreadable = false;

  constructor(private readonly storage: ListStorage) {}

  /** Without a readable checkpoint the replica counts as empty, and is pulled again. */
  async readCheckpoint(): Promise<Checkpoint | undefined> {
    const [[checkpoint]] = await this.storage
      .readLists<Checkpoint>([CHECKPOINT_LIST])
      .catch((): Checkpoint[][] => [[]]);
    return checkpoint;
  }

  /** Writes lists, and then checkpoint together with queueLists. */
  writeCheckpoint(
    lists: Lists,
    checkpoint: Checkpoint,
    queueLists: Lists = {},
  ): Promise<void> {
    return this.storage.writeLists(lists, {
      ...queueLists,
      [CHECKPOINT_LIST]: [checkpoint],
    });
  }

  async listBucketKeys(table: TableName): Promise<string[]> {
    return isPartitioned(table)
      ? this.storage.listNameSuffixes(getListName(table, ''))
      : ID_BUCKET_KEYS;
  }

  readRows(
    table: TableName,
    keys: string[],
    onProgress?: ProgressListener,
  ): Promise<Row[][]> {
    const names = keys.map(key => getListName(table, key));
    return this.readLists(names, onProgress);
  }

  async readBuckets(
    table: TableName,
    keys: string[],
    onProgress?: ProgressListener,
  ): Promise<WritableBuckets> {
    const lists = await this.readRows(table, keys, onProgress);
    return new Map(keys.map((key, index) => [key, indexById(lists[index])]));
  }

  /**
   * Returns the buckets of table after edits, by storage key, and the lists that store them.
   * The buckets among loadedBuckets are not read again.
   */
  async mergeEdits(
    table: TableName,
    edits: RowEdit[],
    loadedBuckets: Buckets = NO_BUCKETS,
  ): Promise<{ buckets: Buckets; lists: Lists }> {
    const storedBuckets = await this.readBuckets(
      table,
      listStorageKeys(edits).filter(key => !loadedBuckets.has(key)),
    );
    const buckets = applyRowEdits(edits, storedBuckets, loadedBuckets);
    return { buckets, lists: buildLists(table, buckets) };
  }

  /** Stores a page of the first pull apart from the buckets, since nearly every bucket would be rewritten for it. */
  stageEdits(
    editsByTable: Map<TableName, RowEdit[]>,
    checkpoint: Checkpoint,
  ): Promise<void> {
    const lists: Lists = {};
    for (const [table, edits] of editsByTable) {
      const pageNumber = String(checkpoint.storedPageCount).padStart(6, '0');
      lists[`${STAGED_LIST_PREFIX}${table}/${pageNumber}`] = edits;
    }
    return this.writeCheckpoint(lists, checkpoint);
  }

  /** Passes the staged edits to storeBatch, table by table and in the order of their pages. */
  async readStagedEdits(
    storeBatch: (table: TableName, edits: RowEdit[]) => Promise<void>,
  ): Promise<void> {
    const suffixes = await this.storage.listNameSuffixes(STAGED_LIST_PREFIX);
    let batch: RowEdit[] = [];
    for (const [index, suffix] of suffixes.sort().entries()) {
      const table = suffix.split('/')[0] as TableName;
      const [edits] = await this.readLists<RowEdit>([
        STAGED_LIST_PREFIX + suffix,
      ]);
      batch = batch.concat(edits);
      const isLastPage = !suffixes[index + 1]?.startsWith(`${table}/`);
      if (isLastPage || batch.length >= MAX_STAGED_BATCH_SIZE) {
        await storeBatch(table, batch);
        batch = [];
      }
    }
  }

  removeStagedEdits(): Promise<void> {
    return this.storage.removeLists(STAGED_LIST_PREFIX);
  }

  /** Removes the checkpoint first, so that an interrupted erase leaves no cursor over missing rows. */
  async erase(): Promise<void> {
    await this.storage.removeLists(CHECKPOINT_LIST);
    await this.storage.removeLists(ROW_LIST_PREFIX);
    this.isUnreadable = false;
  }

  async readLists<Item>(
    names: string[],
    onProgress?: ProgressListener,
  ): Promise<Item[][]> {
    try {
      return await this.storage.readLists<Item>(names, onProgress);
    } catch (error) {
      this.isUnreadable = true;
      throw error;
    }
  }
}

export function getListName(table: string, storageKey: string): string {
  return `${ROW_LIST_PREFIX}${table}/${storageKey}`;
}

function buildLists(table: TableName, buckets: Buckets): Lists {
  return Object.fromEntries(
    Array.from(buckets, ([key, bucket]) => [
      getListName(table, key),
      Array.from(bucket.values()),
    ]),
  );
}
