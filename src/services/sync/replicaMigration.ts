import type { Row } from '../../types';
import type { Lists, ListStorage } from '../storage/ListStorage';
import {
  ID_BUCKET_KEYS,
  ID_DIGITS,
  type SegmentedTable,
} from '../store/buckets';
import type { Checkpoint } from '../store/replicaSlice';
import { getListName, REPLICA_FORMAT, ReplicaStorage } from './ReplicaStorage';
import { buildRowEdit } from './rowEdits';
import { SegmentStorage } from './SegmentStorage';

/** Format 1 stores these tables in ID buckets. */
const MOVED_TABLES: SegmentedTable[] = [
  'invoices',
  'stock_movements',
  'check_ins',
];
/** Format 1's index of the tasks table, in ID buckets. */
const TASK_ACTIVITY_INDEX = 'task_activity';

interface ProjectActivity {
  id: string;
  lastActiveAt: string;
}

/**
 * Converts a replica of format 1, without the network, and returns its new checkpoint. It can be repeated after an
 * interruption. An unfinished first pull has no checkpoint afterwards, and starts again. The caller holds the storage's lock.
 */
export async function migrateReplica(
  storage: ListStorage,
  checkpoint: Checkpoint,
): Promise<Checkpoint | undefined> {
  if (!checkpoint.isComplete) {
    return undefined;
  }
  const disk = new ReplicaStorage(storage);
  const segments = new SegmentStorage(disk);
  // One digit at a time bounds the memory, and writes each segment once.
  for (const digit of ID_DIGITS) {
    const keys = ID_BUCKET_KEYS.filter(key => key.endsWith(digit));
    for (const table of MOVED_TABLES) {
      await moveLists<Row>(storage, table, keys, rows =>
        segments.mergeEdits(
          table,
          rows.map(row => buildRowEdit(table, row)),
        ),
      );
    }
    await moveLists<ProjectActivity>(
      storage,
      TASK_ACTIVITY_INDEX,
      keys,
      activities =>
        segments.buildIndexLists(
          'tasks',
          activities.map(({ id, lastActiveAt }) => [id, lastActiveAt]),
        ),
    );
  }
  const migratedCheckpoint = { ...checkpoint, format: REPLICA_FORMAT };
  await disk.writeCheckpoint({}, migratedCheckpoint);
  return migratedCheckpoint;
}

/** Writes the lists that convert returns for the items of table's keys, and then empties the lists of keys. */
async function moveLists<Item>(
  storage: ListStorage,
  table: string,
  keys: string[],
  convert: (items: Item[]) => Promise<Lists>,
): Promise<void> {
  const names = keys.map(key => getListName(table, key));
  const items = (await storage.readLists<Item>(names)).flat();
  if (items.length > 0) {
    await storage.writeLists(
      await convert(items),
      Object.fromEntries(names.map(name => [name, []])),
    );
  }
}
