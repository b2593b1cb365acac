import { cacheByIdentity, groupItems } from '../../domain/collections';
import { compareOldestFirst } from '../../domain/ordering';
import type { FieldName, Row, TableName } from '../../types';
import {
  getIdBucketKey,
  listBucketRows,
  NO_BUCKETS,
  type Bucket,
  type Buckets,
  type PartitionedTable,
  type Tables,
} from '../store/buckets';
import { LiveQuery, type RowQuery } from '../store/LiveQuery';
import { LiveValueSet } from '../store/LiveValueSet';
import type { QueuedChange } from '../store/queueSlice';
import type { AppStore } from '../store/store';
import type { Account } from './account';
import { applyQueuedChanges } from './overlay';

const EMPTY_BUCKET: Bucket = new Map();
const ALL_ROWS: RowQuery = {};

const listOldestFirst = cacheByIdentity((bucket: Bucket) =>
  Array.from(bucket.values()).sort(compareOldestFirst),
);
const listAllRows = cacheByIdentity((buckets: Buckets) =>
  listBucketRows(buckets),
);
const getBucketIndexes = cacheByIdentity(
  (_: Bucket) => new Map<string, Map<unknown, Row[]>>(),
);

/**
 * Reads what screens show: the confirmed rows in memory, with the queue applied on top.
 * A result keeps its identity until its rows change.
 */
export class TableReader {
  private confirmedTables: Tables = {};
  private appliedChanges: readonly QueuedChange[] = [];
  private tables: Tables = {};
  private readonly liveQueries: Partial<
    Record<TableName, WeakMap<object, LiveQuery>>
  > = {};
  private readonly liveValueSets: Record<string, LiveValueSet> = {};

  constructor(
    private readonly store: AppStore,
    private readonly account: Account,
  ) {}

  /** A row of a partitioned table needs its partition's ID as bucketKey. */
  getRow<Table extends TableName>(
    table: Table,
    id: string,
    bucketKey = getIdBucketKey(id),
  ): Row<Table> | undefined {
    return this.getBuckets(table).get(bucketKey)?.get(id) as
      Row<Table> | undefined;
  }

  listRows<Table extends TableName>(
    table: Table,
    query?: RowQuery<Table>,
  ): readonly Row<Table>[] {
    const untypedQuery = (query ?? ALL_ROWS) as RowQuery;
    const tableQueries = (this.liveQueries[table] ??= new WeakMap());
    const liveQuery =
      tableQueries.get(untypedQuery) ?? new LiveQuery(untypedQuery);
    tableQueries.set(untypedQuery, liveQuery);
    return liveQuery.getRows(this.getBuckets(table)) as Row<Table>[];
  }

  /** Returns the rows that the server has confirmed, without the queue. */
  listConfirmedRows<Table extends TableName>(
    table: Table,
  ): readonly Row<Table>[] {
    const { tables } = this.store.getState().replica;
    return listAllRows(tables[table] ?? NO_BUCKETS) as Row<Table>[];
  }

  /** Returns the distinct values of field. */
  getValueSet<Table extends TableName>(
    table: Table,
    field: FieldName<Table>,
  ): ReadonlySet<unknown> {
    const liveSet = (this.liveValueSets[`${table}.${field}`] ??=
      new LiveValueSet(field));
    return liveSet.getValues(this.getBuckets(table));
  }

  /** Returns a new array of the rows whose field equals value, oldest first. */
  listRowsBy<Table extends TableName>(
    table: Table,
    field: FieldName<Table>,
    value: string,
  ): Row<Table>[] {
    const rows = [...this.getBuckets(table).values()].flatMap(bucket => {
      const indexes = getBucketIndexes(bucket);
      if (!indexes.has(field)) {
        indexes.set(
          field,
          groupItems(bucket.values(), row => row[field as keyof Row]),
        );
      }
      return indexes.get(field)?.get(value) ?? [];
    });
    return rows.sort(compareOldestFirst) as Row<Table>[];
  }

  /** Returns one project's rows, or one ticket's photos, oldest first. */
  listPartition<Table extends PartitionedTable>(
    table: Table,
    partitionId: string,
  ): readonly Row<Table>[] {
    return listOldestFirst(
      this.getBuckets(table).get(partitionId) ?? EMPTY_BUCKET,
    ) as Row<Table>[];
  }

  getBuckets(table: TableName): Buckets {
    const { replica, queue } = this.store.getState();
    if (
      replica.tables !== this.confirmedTables ||
      queue.changes !== this.appliedChanges
    ) {
      this.applyQueue(replica.tables, queue.changes);
    }
    return this.tables[table] ?? NO_BUCKETS;
  }

  private applyQueue(
    confirmedTables: Tables,
    changes: readonly QueuedChange[],
  ): void {
    const appliedCount = this.appliedChanges.length;
    const isAppendOnly =
      confirmedTables === this.confirmedTables &&
      changes[appliedCount - 1] === this.appliedChanges[appliedCount - 1];
    this.tables = isAppendOnly
      ? applyQueuedChanges(
          this.tables,
          changes.slice(appliedCount),
          this.account,
        )
      : applyQueuedChanges(confirmedTables, changes, this.account);
    this.confirmedTables = confirmedTables;
    this.appliedChanges = changes;
  }
}
