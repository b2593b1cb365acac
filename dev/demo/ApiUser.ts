import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/services/api/client';
import {
  pullChanges,
  pushChanges,
} from '../../src/services/api/endpoints/sync.api';
import type {
  Operation,
  PendingChange,
  Row,
  Session,
  TableName,
  User,
} from '../../src/types';

/** A user who reads and writes through the public API, for demo data and test set-up. */
export class ApiUser {
  readonly id: string;
  readonly row: User;
  readonly api: ApiClient;

  constructor(serverUrl: string, session: Session) {
    const client = createApiClient(serverUrl);
    const authorization = { Authorization: `Bearer ${session.access_token}` };
    this.id = session.user.id;
    this.row = session.user;
    this.api = {
      request: config =>
        client.request({
          ...config,
          headers: { ...config.headers, ...authorization },
        }),
    };
  }

  /** Returns the new row's ID. queuedAt backdates the change. */
  async insertRow<Table extends TableName>(
    table: Table,
    values: Partial<Row<Table>>,
    queuedAt?: string,
  ): Promise<string> {
    const id = values.id ?? randomUUID();
    await this.pushChange(table, 'insert', { ...values, id }, queuedAt);
    return id;
  }

  updateRow<Table extends TableName>(
    table: Table,
    id: string,
    values: Partial<Row<Table>>,
    queuedAt?: string,
  ): Promise<void> {
    return this.pushChange(table, 'update', { ...values, id }, queuedAt);
  }

  deleteRow(table: TableName, id: string): Promise<void> {
    return this.pushChange(table, 'delete', { id });
  }

  async listRows<Table extends TableName>(
    table: Table,
    since: string | null = null,
  ): Promise<Row<Table>[]> {
    const page = await pullChanges(this.api, since);
    const rows = (page.rows[table] ?? []) as Row<Table>[];
    return page.has_more
      ? rows.concat(await this.listRows(table, page.cursor))
      : rows;
  }

  /** Sends changes in one request, and throws if any is rejected. */
  async pushChanges(changes: PendingChange[]): Promise<void> {
    const { results } = await pushChanges(this.api, { changes });
    const index = results.findIndex(result => result.status === 'rejected');
    if (index !== -1) {
      const { op, table } = changes[index];
      const { code, reason } = results[index];
      throw new Error(
        `The ${op} in ${table} was rejected with ${code}: ${reason}`,
      );
    }
  }

  private pushChange(
    table: TableName,
    op: Operation,
    row: Record<string, unknown>,
    queuedAt = new Date().toISOString(),
  ): Promise<void> {
    return this.pushChanges([
      { id: randomUUID(), table, op, row, queued_at: queuedAt },
    ]);
  }
}
