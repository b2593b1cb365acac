import { addDays, getLocalDate } from '../../../src/domain/dates';
import { compareOldestFirst } from '../../../src/domain/ordering';
import type { PartitionedTable } from '../../../src/services/store/buckets';
import type { SyncClient } from '../../../src/services/sync/SyncClient';
import type { LocalDate, Row, TableName } from '../../../src/types';
import type { Random } from '../Random';

/** Users pick among the newest rows, so that their edits collide. */
const CANDIDATE_COUNT = 15;
const UNIQUE_TEXT_PREFIX = 'Unique text ';

let uniqueTextCount = 0;

export type RowPredicate<Table extends TableName> = (
  row: Row<Table>,
) => boolean;

/** The device shows no row that the operation applies to. */
export class NoCandidateError extends Error {}

/** An accepted change that sets a unique text always alters its row, so its effect can be traced. */
export function createUniqueText(): string {
  uniqueTextCount += 1;
  return UNIQUE_TEXT_PREFIX + uniqueTextCount;
}

export function isUniqueText(value: unknown): boolean {
  return typeof value === 'string' && value.startsWith(UNIQUE_TEXT_PREFIX);
}

/** Reads rows as a screen does: loaded on demand, with the queue applied. */
export class EditContext {
  readonly userId: string;

  constructor(
    readonly client: SyncClient,
    readonly random: Random,
  ) {
    this.userId = client.account.userId;
  }

  async listRows<Table extends TableName>(
    table: Table,
  ): Promise<readonly Row<Table>[]> {
    await this.client.replica.load(table);
    return this.client.reader.listRows(table);
  }

  async listPartition<Table extends PartitionedTable>(
    table: Table,
    partitionId: string,
  ): Promise<readonly Row<Table>[]> {
    await this.client.replica.load(table, partitionId);
    return this.client.reader.listPartition(table, partitionId);
  }

  async pickRow<Table extends TableName>(
    table: Table,
    predicate: RowPredicate<Table> = () => true,
  ): Promise<Row<Table>> {
    const rows = (await this.listRows(table)).filter(predicate);
    return this.pickCandidate(rows.sort(compareOldestFirst));
  }

  async pickPartitionRow<Table extends PartitionedTable>(
    table: Table,
    partitionId: string,
    predicate: RowPredicate<Table> = () => true,
  ): Promise<Row<Table>> {
    const rows = await this.listPartition(table, partitionId);
    return this.pickCandidate(rows.filter(predicate));
  }

  /** candidates are ordered oldest first. */
  pickCandidate<Item>(candidates: readonly Item[]): Item {
    if (candidates.length === 0) {
      throw new NoCandidateError();
    }
    return this.random.pickItem(candidates.slice(-CANDIDATE_COUNT));
  }

  getDeviceTime(): number {
    return this.client.services.getTime();
  }

  /** Returns a typed date, which does not depend on the device's clock. */
  drawDate(minDayOffset: number, maxDayOffset: number): LocalDate {
    return addDays(
      getLocalDate(Date.now(), 'UTC'),
      this.random.drawInteger(minDayOffset, maxDayOffset),
    );
  }
}
