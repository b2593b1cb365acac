import type { ApiClient } from '../../../src/services/api/client';
import { pullChanges } from '../../../src/services/api/endpoints/sync.api';
import type { SyncClient } from '../../../src/services/sync/SyncClient';
import { zTableName, type Row, type TableName } from '../../../src/types';

export const TABLE_NAMES = zTableName.options;

/** The rows that one user reads at one cursor. */
export class Snapshot {
  cursor: string | null = null;
  readonly removedIds = new Set<string>();
  private readonly tables = Object.fromEntries(
    TABLE_NAMES.map(table => [table, new Map<string, Row>()]),
  );

  /** Pulls every page after since, without the app's sync code. */
  static async pull(
    api: ApiClient,
    since: string | null = null,
  ): Promise<Snapshot> {
    const snapshot = new Snapshot();
    for (let hasMore = true; hasMore;) {
      const page = await pullChanges(api, snapshot.cursor ?? since);
      for (const table of TABLE_NAMES) {
        snapshot.addRows(table, (page.rows[table] ?? []) as Row[]);
        for (const id of page.removed[table] ?? []) {
          snapshot.tables[table].delete(id);
          snapshot.removedIds.add(id);
        }
      }
      snapshot.cursor = page.cursor;
      hasMore = page.has_more;
    }
    return snapshot;
  }

  /** Returns what client's screens show. */
  static async readReplica(client: SyncClient): Promise<Snapshot> {
    const snapshot = new Snapshot();
    client.replica.clearFailedLoads();
    for (const table of TABLE_NAMES) {
      await client.replica.load(table);
      snapshot.addRows(table, client.reader.listRows(table));
    }
    return snapshot;
  }

  listRows<Table extends TableName>(table: Table): Row<Table>[] {
    return [...this.tables[table].values()] as Row<Table>[];
  }

  getRow<Table extends TableName>(
    table: Table,
    id: string,
  ): Row<Table> | undefined {
    return this.tables[table].get(id) as Row<Table> | undefined;
  }

  private addRows(table: TableName, rows: readonly Row[]): void {
    rows.forEach(row => this.tables[table].set(row.id, row));
  }
}
