import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { cacheByIdentity, indexById } from '../../domain/collections';
import {
  getIdBucketKey,
  isSegmented,
  type Buckets,
  type PartitionedTable,
  type UnpartitionedTable,
} from '../../services/store/buckets';
import type { RowQuery } from '../../services/store/LiveQuery';
import type { TablePart } from '../../services/sync/ReplicaLoader';
import type { TableReader } from '../../services/sync/TableReader';
import type { FieldName, Row, TableName } from '../../types';
import { useAppSelector, useSyncClient } from './contexts';
import { suspendUntilLoaded } from './suspendUntilLoaded';

export type RowLookup<Table extends TableName> = (
  id: string | null | undefined,
) => Row<Table> | undefined;

/** Suspends until tables, or their part, are in memory. The nearest LoadingBoundary shows a skeleton meanwhile. */
export function useLoadedTables(
  tables: readonly TableName[],
  part?: TablePart,
): TableReader {
  const { replica, reader } = useSyncClient();
  for (const table of tables) {
    if (!replica.isAvailable(table, part)) {
      suspendUntilLoaded(replica.load(table, part));
    }
  }
  return reader;
}

function useLoadedReader(table: TableName, part?: TablePart): TableReader {
  return useLoadedTables([table], part);
}

/** Loads nothing for a segmented table's row that is in memory, because its ID does not tell which segment to load. */
function useLoadedRowReader(
  table: TableName,
  id: string | null | undefined,
  bucketKey?: string,
): TableReader {
  const { reader, store } = useSyncClient();
  const confirmedBuckets = store.getState().replica.tables[table];
  const needsNoLoad =
    isSegmented(table) &&
    (!id ||
      reader.getRow(table, id) ||
      confirmedBuckets?.get(getIdBucketKey(id))?.has(id));
  return useLoadedTables(needsNoLoad ? [] : [table], bucketKey);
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

/** Unlike useRows, it renders again only when the number of rows changes. */
export function useRowCount<Table extends TableName>(
  table: Table,
  query?: RowQuery<Table>,
): number {
  const reader = useLoadedReader(table);
  return useAppSelector(() => reader.listRows(table, query).length);
}

/** Returns the distinct values of field. It renders again only when one appears or disappears. */
export function useValueSet<Table extends UnpartitionedTable>(
  table: Table,
  field: FieldName<Table>,
): ReadonlySet<unknown> {
  const reader = useLoadedReader(table);
  return useAppSelector(() => reader.getValueSet(table, field));
}

export function useRow<Table extends UnpartitionedTable>(
  table: Table,
  id: string | null | undefined,
): Row<Table> | undefined {
  const reader = useLoadedRowReader(table, id);
  return useAppSelector(() => (id ? reader.getRow(table, id) : undefined));
}

/** Returns a row of any table, and loads only its bucket. */
export function useBucketRow<Table extends TableName>(
  table: Table,
  id: string,
  bucketKey: string,
): Row<Table> | undefined {
  const reader = useLoadedRowReader(table, id, bucketKey);
  return useAppSelector(() => reader.getRow(table, id, bucketKey));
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
        ? (buckets.get(getIdBucketKey(id))?.get(id) as Row<Table> | undefined)
        : undefined,
    [buckets],
  );
}

/** Returns a lookup of the rows with ids. Unlike useRowLookup's, its identity changes only with those rows. */
export function useLookupOfIds<Table extends UnpartitionedTable>(
  table: Table,
  ids: readonly string[],
): RowLookup<Table> {
  const reader = useLoadedReader(table);
  const rows = useAppSelector(
    () => ids.flatMap(id => reader.getRow(table, id) ?? []),
    shallowEqual,
  );
  return useMemo(() => {
    const rowsById = indexById(rows);
    return id => (id ? rowsById.get(id) : undefined);
  }, [rows]);
}
