import { addBusinessDays } from 'date-fns/addBusinessDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { groupItems, splitIntoChunks } from '../../src/domain/collections';
import {
  formatTimestamp,
  getInstant,
  getLocalDate,
} from '../../src/domain/dates';
import { compareText } from '../../src/domain/ordering';
import { buildNaturalId } from '../../src/services/sync/changeBuilders';
import type {
  LocalDate,
  Operation,
  PendingChange,
  Row,
  TableName,
  Timestamp,
} from '../../src/types';
import type { ApiUser } from './ApiUser';
import type { StaffKey } from './staff';

const MAX_PUSH_SIZE = 500;
/** The time of day 0 that stands for the moment of seeding. */
const SEED_TIME = '09:41';

/** Queues changes as one user at one moment. */
export interface Editor {
  author: StaffKey;
  at: Timestamp;
  /** Returns the new row's ID. */
  insertRow<Table extends TableName>(
    table: Table,
    values: Partial<Row<Table>>,
    deviceTimeFields?: string[],
  ): string;
  updateRow<Table extends TableName>(
    table: Table,
    id: string,
    values: Partial<Row<Table>>,
    deviceTimeFields?: string[],
  ): void;
}

/**
 * Collects backdated changes and pushes them in batches. A day is an offset in working days from the day
 * on which the company was set up. IDs and times derive from the company, so a second run repeats the
 * same changes, and the server skips those that it has applied.
 */
export class Timeline {
  private readonly seededAt: Timestamp;
  private readonly queue: { author: StaffKey; change: PendingChange }[] = [];
  private idCount = 0;

  constructor(
    readonly companyId: string,
    readonly users: Record<StaffKey, ApiUser>,
    private readonly timeZone: string,
  ) {
    this.seededAt = users.maya.row.created_at;
  }

  getDate(day: number): LocalDate {
    const today = parseISO(getLocalDate(this.seededAt, this.timeZone));
    return lightFormat(addBusinessDays(today, day), 'yyyy-MM-dd');
  }

  createId(): string {
    return buildNaturalId(this.companyId, String(this.idCount++));
  }

  /** time is HH:mm, and on day 0 not later than SEED_TIME. */
  editAs(author: StaffKey, day: number, time = '09:00'): Editor {
    const at = this.getTimestamp(day, time);
    const enqueue = (
      table: TableName,
      op: Operation,
      row: PendingChange['row'],
      deviceTimeFields?: string[],
    ) => {
      const id = buildNaturalId(op, at, JSON.stringify(row));
      this.queue.push({
        author,
        change: {
          id,
          table,
          op,
          row,
          queued_at: at,
          device_time_fields: deviceTimeFields,
        },
      });
    };
    return {
      author,
      at,
      insertRow: (table, values, deviceTimeFields) => {
        const id = values.id ?? this.createId();
        enqueue(table, 'insert', { ...values, id }, deviceTimeFields);
        return id;
      },
      updateRow: (table, id, values, deviceTimeFields) =>
        enqueue(table, 'update', { ...values, id }, deviceTimeFields),
    };
  }

  /** Pushes each author's changes in time order. Authors go in the order of their first queued change. */
  async flush(): Promise<void> {
    for (const [author, entries] of groupItems(
      this.queue.splice(0),
      entry => entry.author,
    )) {
      const changes = entries
        .map(entry => entry.change)
        .sort((first, second) =>
          compareText(first.queued_at, second.queued_at),
        );
      for (const batch of splitIntoChunks(changes, MAX_PUSH_SIZE)) {
        await this.users[author].pushChanges(batch);
      }
    }
  }

  /** Times of day 0 are shifted, so that the day's work is recent at whatever hour the demo is seeded. */
  private getTimestamp(day: number, time: string): Timestamp {
    const getTime = (wallClock: string) =>
      Date.parse(getInstant(this.getDate(day), wallClock, this.timeZone));
    const shiftMs =
      day === 0 ? Date.parse(this.seededAt) - getTime(SEED_TIME) : 0;
    return formatTimestamp(Math.max(getTime(time) + shiftMs, getTime('00:00')));
  }
}

/** The day on which the demo's history starts. */
export const FIRST_DAY = -175;

/** Returns the days from firstDay to lastDay, both included. */
export function listDays(firstDay: number, lastDay: number): number[] {
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  );
}
