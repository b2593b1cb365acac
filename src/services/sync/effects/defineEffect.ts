import type { Row, TableName } from '../../../types';
import type { UnpartitionedTable } from '../../store/buckets';
import type { QueuedChange } from '../../store/queueSlice';
import type { Account } from '../account';

/** The rows as screens will see them. Of a partitioned table, only the changed row is reachable. */
export interface EffectContext {
  readonly account: Account;
  readonly change: QueuedChange;
  getRow<Table extends TableName>(
    table: Table,
    id: string,
  ): Row<Table> | undefined;
  /** Scans the whole of table, so it suits small tables only. */
  listRows<Table extends UnpartitionedTable>(table: Table): Row<Table>[];
  /** Sets values on a row, creating it with its defaults if it is missing. It triggers no effect. */
  putRow<Table extends TableName>(
    table: Table,
    values: Partial<Row<Table>> & { id: string },
  ): void;
  /** Removes a row. It triggers no effect. */
  deleteRow(table: TableName, id: string): void;
}

/** Predicts what the server derives from a queued change of table, such as a movement's effect on on_hand. */
export interface QueueEffect<Table extends TableName = TableName> {
  table: Table;
  /** The other tables that apply reads or writes. They are loaded while the queue holds such a change; tasks only for an effect of projects, and only that project's. */
  requiredTables: UnpartitionedTable[];
  /** previous is undefined for an insert, and current for a delete. It must not throw. */
  apply(
    context: EffectContext,
    previous: Row<Table> | undefined,
    current: Row<Table> | undefined,
  ): void;
}

export function defineEffect<Table extends TableName>(
  effect: QueueEffect<Table>,
): QueueEffect {
  return effect as unknown as QueueEffect;
}
