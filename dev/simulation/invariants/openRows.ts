import { isInvoiceUnpaid } from '../../../src/domain/invoices';
import { isOpenTask } from '../../../src/domain/tasks';
import { OPEN_ROW_DATE } from '../../../src/services/sync/segments';
import type { SyncClient } from '../../../src/services/sync/SyncClient';
import type { Snapshot } from './Snapshot';
import type { Violation } from './violations';

/** Finds the open rows that a stale segment index would keep off the dashboard. client must have just started. */
export async function checkOpenRows(
  client: SyncClient,
  expected: Snapshot,
): Promise<Violation[]> {
  const openRowsByTable = [
    ['tasks', expected.listRows('tasks').filter(isOpenTask)],
    ['invoices', expected.listRows('invoices').filter(isInvoiceUnpaid)],
  ] as const;
  const violations: Violation[] = [];
  for (const [table, rows] of openRowsByTable) {
    await client.replica.load(table, { activeSince: OPEN_ROW_DATE });
    for (const { id } of rows) {
      if (!client.reader.getRow(table, id)) {
        violations.push({
          invariant: 'convergence',
          message: `An open row of ${table} is missing from the open segments`,
          details: { id },
        });
      }
    }
  }
  return violations;
}
