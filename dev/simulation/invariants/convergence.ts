import { setTimeout as sleep } from 'node:timers/promises';
import isDeepEqual from 'fast-deep-equal';
import { selectPendingGroups } from '../../../src/services/store/queueSelectors';
import type { SyncClient } from '../../../src/services/sync/SyncClient';
import { ignoreErrorCode } from '../../demo/ApiCompany';
import type { SimulatedDevice } from '../SimulatedDevice';
import { checkConfidentiality, checkStoredIds } from './confidentiality';
import { checkOpenRows } from './openRows';
import { Snapshot, TABLE_NAMES } from './Snapshot';
import {
  requireNoViolations,
  ViolationError,
  type Violation,
} from './violations';

const DRAIN_TIMEOUT_MS = 120_000;
const DRAIN_POLL_INTERVAL_MS = 20;

/** Syncs until device has nothing left to send. Resolves to null if its user is deactivated. */
export function drainQueue(
  device: SimulatedDevice,
): Promise<SyncClient | null> {
  return ignoreErrorCode('account_deactivated', syncUntilDrained(device));
}

export async function syncUntilDrained(
  device: SimulatedDevice,
): Promise<SyncClient> {
  for (
    const deadline = Date.now() + DRAIN_TIMEOUT_MS;
    Date.now() < deadline;
    await sleep(DRAIN_POLL_INTERVAL_MS)
  ) {
    const client = await device.openApp();
    if (client && (await client.requestSync()) && isDrained(client)) {
      return client;
    }
  }
  const state = device.getClient()?.store.getState();
  throw new ViolationError([
    {
      invariant: 'convergence',
      message: `${device.user.email} did not finish syncing within ${DRAIN_TIMEOUT_MS} ms`,
      details: {
        connection: state?.connection,
        pendingGroups: state && selectPendingGroups(state),
      },
    },
  ]);
}

function isDrained({ store }: SyncClient): boolean {
  const state = store.getState();
  return (
    state.queue.changes.length === 0 && selectPendingGroups(state).length === 0
  );
}

/** Compares a fresh pull with device's replica: either as it is in memory, or as a restart reads it from disk. */
export async function checkReplica(
  device: SimulatedDevice,
): Promise<Violation[]> {
  const client = await drainQueue(device);
  if (!client) {
    return [];
  }
  const expected = await Snapshot.pull(client.api);
  if (expected.cursor !== client.store.getState().replica.checkpoint?.cursor) {
    // A request of a killed or offline device was still in flight.
    return checkReplica(device);
  }
  const actual = device.random.drawBoolean(0.5)
    ? await Snapshot.readReplica(client)
    : await readAfterOfflineRestart(device, expected);
  device.history.counters.increment('checks', 'replicas');
  return [
    ...compareSnapshots(expected, actual, device.user.email),
    ...checkConfidentiality(actual, device.user.id),
    ...checkStoredIds(device, expected),
  ];
}

async function readAfterOfflineRestart(
  device: SimulatedDevice,
  expected: Snapshot,
): Promise<Snapshot> {
  device.network.setOnline(false);
  device.restartApp();
  const client = await device.openApp();
  requireNoViolations(client ? await checkOpenRows(client, expected) : []);
  const snapshot = client ? await Snapshot.readReplica(client) : new Snapshot();
  device.network.setOnline(true);
  return snapshot;
}

function* compareSnapshots(
  expected: Snapshot,
  actual: Snapshot,
  email: string,
): Generator<Violation> {
  for (const table of TABLE_NAMES) {
    const rows = [...expected.listRows(table), ...actual.listRows(table)];
    for (const id of new Set(rows.map(row => row.id))) {
      const details = {
        expected: expected.getRow(table, id),
        actual: actual.getRow(table, id),
      };
      if (!isDeepEqual(details.expected, details.actual)) {
        yield {
          invariant: 'convergence',
          message: `A row of ${table} differs between a fresh pull and the replica of ${email}`,
          details,
        };
      }
    }
  }
}
