import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Semaphore } from 'async-mutex';
import { startApiServer } from '../servers/apiServer';
import type { CompanyRequest, CompanyResult } from './companyProcess';
import { Counters } from './Counters';
import { requireNoViolations } from './invariants/violations';

/** A longer run is split into companies, because the cost of a check grows with the company. */
const MAX_OPERATIONS_PER_COMPANY = 2500;
/** A run whose changes are mostly rejected exercises little of the server. */
const MIN_ACCEPTED_RATIO = 0.75;

interface SimulationOptions {
  /** The seed of the first company. Each further company takes the next integer. */
  firstSeed: number;
  operationCount: number;
  /** A file for `go build -overlay`. */
  overlayPath?: string;
}

/** Runs on a temporary server and database. Rejects with a ViolationError if an invariant fails. */
export async function runSimulation({
  firstSeed,
  operationCount,
  overlayPath,
}: SimulationOptions): Promise<Counters> {
  const server = await startApiServer({
    address: '127.0.0.1:0',
    isTemporary: true,
    overlayPath,
  });
  const companyCount = Math.ceil(operationCount / MAX_OPERATIONS_PER_COMPANY);
  const seeds = Array.from(
    { length: companyCount },
    (_, index) => firstSeed + index,
  );
  // One core is left to the server and PostgreSQL.
  const processSlots = new Semaphore(Math.max(1, availableParallelism() - 1));
  const abortController = new AbortController();
  const counters = new Counters();
  const runCompany = async (seed: number) => {
    const { counts, violations } = await runCompanyProcess(
      {
        serverUrl: server.url,
        seed,
        operationCount: Math.ceil(operationCount / companyCount),
      },
      abortController.signal,
    );
    console.log(`Seed ${seed}: ${violations.length} violations`);
    requireNoViolations(violations);
    counters.addCounts(counts);
  };
  try {
    await Promise.all(
      seeds.map(seed => processSlots.runExclusive(() => runCompany(seed))),
    );
  } finally {
    processSlots.cancel();
    abortController.abort();
    await server.stop();
  }
  requireAcceptedRatio(counters);
  return counters;
}

function runCompanyProcess(
  request: CompanyRequest,
  signal: AbortSignal,
): Promise<CompanyResult> {
  return new Promise((resolve, reject) => {
    const child = fork(path.join(__dirname, 'companyProcess.ts'), { signal });
    child.once('message', (result: CompanyResult) => {
      resolve(result);
      child.disconnect();
    });
    child.on('error', reject);
    child.once('exit', exitCode =>
      reject(
        new Error(
          `The process of seed ${request.seed} exited with code ${exitCode}`,
        ),
      ),
    );
    child.send(request);
  });
}

function requireAcceptedRatio(counters: Counters): void {
  const acceptedCount = counters.getTotal('accepted');
  const ratio = acceptedCount / (acceptedCount + counters.getTotal('rejected'));
  if (ratio < MIN_ACCEPTED_RATIO) {
    throw new Error(
      `The ratio of accepted changes is ${ratio}, below ${MIN_ACCEPTED_RATIO}\n${counters.formatReport()}`,
    );
  }
}
