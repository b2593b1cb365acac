import { groupItems } from '../../domain/collections';
import { addDays } from '../../domain/dates';
import type { LocalDate } from '../../types';
import type { Lists } from '../storage/ListStorage';
import { ID_DIGITS, type SegmentedTable } from '../store/buckets';
import { getListName, type ReplicaStorage } from './ReplicaStorage';
import type { RowEdit } from './rowEdits';
import { getLastActiveAt } from './segments';

/** An entry of a table's segment index, which has one list for each last digit of segmentKey. */
type IndexEntry = [segmentKey: string, lastActiveAt: string];
/** Without lastActiveAt, it removes the entry. */
type IndexEdit = [segmentKey: string, lastActiveAt: string | undefined];

/** Keeps each segmented table's index, which lists its segments with the time of their last activity. */
export class SegmentStorage {
  constructor(private readonly disk: ReplicaStorage) {}

  /** Returns the segments with a row that is active on activeSince or later, or all of them. */
  async listSegmentKeys(
    table: SegmentedTable,
    activeSince?: LocalDate,
  ): Promise<string[]> {
    // A timestamp is in UTC, which can be a day behind the company's time zone.
    const earliestDate = activeSince ? addDays(activeSince, -1) : '';
    return (await this.readIndex(table, ID_DIGITS)).flatMap(entries =>
      entries.filter(entry => entry[1] >= earliestDate).map(entry => entry[0]),
    );
  }

  /** Returns the lists that store edits. The index precedes the segments, so that an interrupted write leaves none unlisted. */
  async mergeEdits(table: SegmentedTable, edits: RowEdit[]): Promise<Lists> {
    const { buckets, lists } = await this.disk.mergeEdits(
      table,
      await this.locateRemovals(table, edits),
    );
    const times = Array.from(buckets, ([key, bucket]): IndexEdit => [
      key,
      // An emptied month stays listed, so that an interrupted removal is located again.
      table === 'tasks' && bucket.size === 0
        ? undefined
        : getLastActiveAt(table, bucket.values()),
    ]);
    return { ...(await this.buildIndexLists(table, times)), ...lists };
  }

  /** Returns the lists of table's index that edits change. */
  async buildIndexLists(
    table: SegmentedTable,
    edits: IndexEdit[],
  ): Promise<Lists> {
    const lists: Lists = {};
    for (const [digit, digitEdits] of groupItems(edits, ([key]) =>
      key.slice(-1),
    )) {
      const [entries] = await this.readIndex(table, [digit]);
      const times = new Map<string, string | undefined>(entries);
      if (digitEdits.some(([key, time]) => times.get(key) !== time)) {
        digitEdits.forEach(([key, time]) =>
          time === undefined ? times.delete(key) : times.set(key, time),
        );
        lists[getIndexName(table, digit)] = Array.from(times);
      }
    }
    return lists;
  }

  /** A removal names a task's project, but not another row's month. Those are looked up in the segments of their ID's digit. */
  private async locateRemovals(
    table: SegmentedTable,
    edits: RowEdit[],
  ): Promise<RowEdit[]> {
    const removals = edits.filter(edit => !edit.row);
    if (table === 'tasks' || removals.length === 0) {
      return edits;
    }
    const digits = [...new Set(removals.map(({ id }) => id.slice(-1)))];
    const keys = (await this.readIndex(table, digits))
      .flat()
      .map(([key]) => key);
    const keysByRowId = new Map<string, string>();
    (await this.disk.readRows(table, keys)).forEach((rows, index) =>
      rows.forEach(row => keysByRowId.set(row.id, keys[index])),
    );
    return edits.flatMap(edit => {
      if (edit.row) {
        keysByRowId.set(edit.id, edit.storageKey);
      }
      const storageKey = keysByRowId.get(edit.id);
      return storageKey ? { ...edit, storageKey } : [];
    });
  }

  private readIndex(
    table: SegmentedTable,
    digits: string[],
  ): Promise<IndexEntry[][]> {
    return this.disk.readLists(digits.map(digit => getIndexName(table, digit)));
  }
}

function getIndexName(table: SegmentedTable, digit: string): string {
  return getListName(`${table}_index`, digit);
}
