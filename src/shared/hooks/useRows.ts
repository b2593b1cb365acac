import { use, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { cacheByIdentity } from '../../domain/collections';
import {
  getIdBucketKey,
  type Buckets,
  type PartitionedTable,
  type UnpartitionedTable,
} from '../../services/store/buckets';
import type { RowQuery } from '../../services/store/LiveQuery';
import { isLoaded } from '../../services/store/replicaSlice';
import type { TableReader } from '../../services/sync/TableReader';
import type { FieldName, Row, TableName } from '../../types';
import { useAppSelector, useSyncClient } from './contexts';

export type RowLookup<Table extends TableName> = (
  id: string | null | undefined,
) => Row<Table> | undefined;

/** Suspends until table, or its partition, is in memory. The nearest LoadingBoundary shows a skeleton meanwhile. */
function useLoadedReader(table: TableName, partitionId?: string): TableReader {
  const client = useSyncClient();
  const { replica } = client.store.getState();
  const isReadable = replica.checkpoint?.permissions[table] !== undefined;
  if (isReadable && !isLoaded(replica, table, partitionId)) {
    use(client.replica.load(table, partitionId));
  }
  return client.reader;
}

/**
 * Returns the rows of table with queued changes applied; none if the role cannot read it.
 * query must be a constant or memoized, because its result is then maintained incrementally.
 */
export function useRows<Table extends TableName>(
  table: Table,
  query?: RowQuery<Table>,
): readonly Row<Table>[] {
  const reader = useLoadedReader(table);
  return useAppSelector(() => reader.listRows(table, query));
}

export function useRow<Table extends UnpartitionedTable>(
  table: Table,
  id: string | null | undefined,
): Row<Table> | undefined {
  const reader = useLoadedReader(table);
  return useAppSelector(() => (id ? reader.getRow(table, id) : undefined));
}

/** Returns the row as it was when a form opened. Updates built from it hold only what the user changed. */
export function useRowSnapshot<Table extends UnpartitionedTable>(
  table: Table,
  id: string | undefined,
): Row<Table> | undefined {
  const [snapshot] = useState(useRow(table, id));
  return snapshot;
}

/** Returns the rows whose field equals value, oldest first, through an index. */
export function useRowsBy<Table extends UnpartitionedTable>(
  table: Table,
  field: FieldName<Table>,
  value: string | null | undefined,
): readonly Row<Table>[] {
  const reader = useLoadedReader(table);
  const listRows = useMemo(
    () =>
      cacheByIdentity((_: Buckets) =>
        value ? reader.listRowsBy(table, field, value) : [],
      ),
    [reader, table, field, value],
  );
  return useAppSelector(() => listRows(reader.getBuckets(table)), shallowEqual);
}

/** Returns one project's rows of a partitioned table, or one ticket's photos, oldest first. */
export function usePartitionRows<Table extends PartitionedTable>(
  table: Table,
  partitionId: string,
): readonly Row<Table>[] {
  const reader = useLoadedReader(table, partitionId);
  return useAppSelector(() => reader.listPartition(table, partitionId));
}

/** Returns a lookup by ID for joins. Its identity changes with any row of table. */
export function useRowLookup<Table extends UnpartitionedTable>(
  table: Table,
): RowLookup<Table> {
  const reader = useLoadedReader(table);
  const buckets = useAppSelector(() => reader.getBuckets(table));
  return useMemo(
    () => id =>
      id
        ? (buckets[getIdBucketKey(id)]?.[id] as Row<Table> | undefined)
        : undefined,
    [buckets],
  );
}
