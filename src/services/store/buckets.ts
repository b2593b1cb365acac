import type { Row, TableName } from '../../types';

const PARTITIONED_TABLES = [
  'checklist_items',
  'photos',
  'task_notes',
  'material_usages',
  'equipment',
  'string_tests',
] as const;

/** A table that is stored and loaded by project. A ticket's photos are partitioned by the ticket. */
export type PartitionedTable = (typeof PARTITIONED_TABLES)[number];
export type UnpartitionedTable = Exclude<TableName, PartitionedTable>;

const SEGMENTED_TABLES = [
  'tasks',
  'invoices',
  'stock_movements',
  'check_ins',
] as const;

/** A table that is held in memory by ID and stored in segments, so that its current rows load without its history. */
export type SegmentedTable = (typeof SEGMENTED_TABLES)[number];

/** Rows by ID. An edit copies one bucket, never a whole table. */
export type Bucket = ReadonlyMap<string, Row>;
export type Buckets = ReadonlyMap<string, Bucket>;
export type WritableBuckets = Map<string, Map<string, Row>>;
export type Tables = Readonly<Partial<Record<TableName, Buckets>>>;

export const NO_BUCKETS: Buckets = new Map();

interface KeyFields {
  id: string;
  project_id?: string | null;
  owner_id?: string | null;
}

export const ID_DIGITS = [...'0123456789abcdef'];
export const ID_BUCKET_KEYS = ID_DIGITS.flatMap(first =>
  ID_DIGITS.map(last => first + last),
);

export function isPartitioned(table: TableName): table is PartitionedTable {
  return (PARTITIONED_TABLES as readonly string[]).includes(table);
}

export function isSegmented(table: TableName): table is SegmentedTable {
  return (SEGMENTED_TABLES as readonly string[]).includes(table);
}

export function getIdBucketKey(id: string): string {
  return id.slice(-2);
}

/** Returns the bucket of key in buckets. A missing one is added as a copy from baseBuckets. */
export function getWritableBucket(
  buckets: WritableBuckets,
  key: string,
  baseBuckets: Buckets = NO_BUCKETS,
): Map<string, Row> {
  let bucket = buckets.get(key);
  if (!bucket) {
    bucket = new Map(baseBuckets.get(key));
    buckets.set(key, bucket);
  }
  return bucket;
}

export function listBucketRows(buckets: Buckets = NO_BUCKETS): Row[] {
  return [...buckets.values()].flatMap(bucket => [...bucket.values()]);
}

/** Returns the key of row's bucket in memory. */
export function getBucketKey(table: TableName, row: KeyFields): string {
  return isPartitioned(table)
    ? getPartitionId(table, row)
    : getIdBucketKey(row.id);
}

function getPartitionId(table: TableName, row: KeyFields): string {
  const partitionId = row.project_id ?? row.owner_id;
  if (!partitionId) {
    throw new Error(
      `Row ${row.id} of the partitioned table ${table} has no project_id`,
    );
  }
  return partitionId;
}
