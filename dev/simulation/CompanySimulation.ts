import { listAuditLogs } from '../../src/services/api/endpoints/audit.api';
import type { ApiClient } from '../../src/services/api/client';
import type { QueueState } from '../../src/services/store/queueSlice';
import { buildUpdate } from '../../src/services/sync';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import { zOperation, type AuditLog } from '../../src/types';
import { ApiCompany } from '../demo/ApiCompany';
import type { Counters } from './Counters';
import { clearFaults } from './faults';
import { History } from './History';
import {
  checkReplica,
  drainQueue,
  syncUntilDrained,
} from './invariants/convergence';
import { checkEffects, checkResults } from './invariants/exactlyOnce';
import { checkPhotos } from './invariants/photos';
import { Snapshot } from './invariants/Snapshot';
import { checkTotals } from './invariants/totals';
import { requireNoViolations } from './invariants/violations';
import { SimulatedDevice } from './SimulatedDevice';
import { STAFF } from './staff';
import { runTurn } from './turns';

/** A sign-out or a role change pulls from the start, which would hide a wrong replica from a single final check. */
const ROUNDS_PER_REPLICA_CHECK = 8;

/** One company with a device per user, on the real server. */
export class CompanySimulation {
  private constructor(
    /** The admin's device is first. */
    private readonly devices: SimulatedDevice[],
    private readonly history: History,
    private readonly setupLogCount: number,
  ) {}

  static async setUp(
    serverUrl: string,
    seed: number,
    counters: Counters,
  ): Promise<CompanySimulation> {
    const company = await ApiCompany.setUp(serverUrl, `seed${seed}.example`, {
      name: `Simulated company ${seed}`,
      currency: 'USD',
      tax_rate: '8.25',
    });
    const staff = await Promise.all(
      STAFF.map(({ role, name }) => company.addUser(role, name)),
    );
    const history = new History(counters);
    const devices = [company.admin, ...staff].map(
      (user, index) =>
        new SimulatedDevice(serverUrl, user.row, history, `${seed}:${index}`),
    );
    const setupLogs = await listChangeLogs(company.admin.api);
    return new CompanySimulation(devices, history, setupLogs.length);
  }

  /** Performs at least operationCount operations. Rejects with a ViolationError if an invariant fails. */
  async run(operationCount: number): Promise<void> {
    const { counters } = this.history;
    try {
      for (
        let round = 1;
        counters.getTotal('operations') < operationCount;
        round++
      ) {
        await Promise.all(this.devices.map(runTurn));
        requireNoViolations(this.history.violations);
        if (round % ROUNDS_PER_REPLICA_CHECK === 0) {
          await this.checkOnlineReplicas();
        }
      }
      const queues = await this.drainAllQueues();
      await this.checkOnlineReplicas();
      await this.checkServer(queues);
    } finally {
      this.devices.forEach(device => device.process.kill());
    }
  }

  private async checkOnlineReplicas(): Promise<void> {
    await Promise.all(this.devices.map(clearFaults));
    const devices = this.devices.filter(device => device.network.isOnline);
    await Promise.all(devices.map(drainQueue));
    requireNoViolations((await Promise.all(devices.map(checkReplica))).flat());
  }

  /** Brings every device online and reactivates its user. Returns the final queues by user ID. */
  private async drainAllQueues(): Promise<Map<string, QueueState>> {
    await Promise.all(this.devices.map(clearFaults));
    this.devices.forEach(device => device.network.setOnline(true));
    const queues = new Map<string, QueueState>();
    // A reactivated user's queue can hold another deactivation.
    while (queues.size < this.devices.length) {
      for (const client of await Promise.all(this.devices.map(drainQueue))) {
        if (client) {
          queues.set(client.account.userId, client.store.getState().queue);
        }
      }
      await reactivateUsers(await syncUntilDrained(this.devices[0]));
    }
    return queues;
  }

  private async checkServer(queues: Map<string, QueueState>): Promise<void> {
    const { api } = await syncUntilDrained(this.devices[0]);
    // Unlike a pull without since, this one also lists the deleted rows.
    const server = await Snapshot.pull(api, new Date(0).toISOString());
    const auditLogs = (await listChangeLogs(api)).slice(this.setupLogCount);
    const records = [...this.history.records.values()];
    this.history.counters.increment('checks', 'changes', records.length);
    this.history.counters.increment('checks', 'auditRows', auditLogs.length);
    requireNoViolations([
      ...checkResults(records, queues),
      ...checkEffects(records, auditLogs, server),
      ...checkTotals(server),
      ...(await checkPhotos(api, server.listRows('photos'), this.history)),
      ...this.history.violations,
    ]);
  }
}

async function reactivateUsers(admin: SyncClient): Promise<void> {
  await admin.replica.load('users');
  await admin.saveEdits(
    admin.reader.listRows('users').map(user => ({
      changes: [buildUpdate('users', user, { active: true })],
    })),
  );
  await admin.requestSync();
}

/** Returns the audit rows of inserts, updates and deletes, oldest first. */
async function listChangeLogs(api: ApiClient): Promise<AuditLog[]> {
  const logs: AuditLog[] = [];
  let cursor: string | undefined;
  do {
    const page = await listAuditLogs(api, { cursor, limit: 200 });
    logs.push(...page.rows);
    cursor = page.next_cursor;
  } while (cursor);
  return logs.filter(log => zOperation.safeParse(log.action).success).reverse();
}
