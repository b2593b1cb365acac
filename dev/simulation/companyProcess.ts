import { CompanySimulation } from './CompanySimulation';
import { Counters, type Counts } from './Counters';
import { ViolationError, type Violation } from './invariants/violations';

export interface CompanyRequest {
  serverUrl: string;
  seed: number;
  operationCount: number;
}

export interface CompanyResult {
  counts: Counts;
  violations: Violation[];
}

async function simulateCompany({
  serverUrl,
  seed,
  operationCount,
}: CompanyRequest): Promise<CompanyResult> {
  const counters = new Counters();
  const simulation = await CompanySimulation.setUp(serverUrl, seed, counters);
  try {
    await simulation.run(operationCount);
    return { counts: counters.counts, violations: [] };
  } catch (error) {
    if (error instanceof ViolationError) {
      return { counts: counters.counts, violations: error.violations };
    }
    throw error;
  }
}

// An unhandled rejection, the app's own included, ends this process and fails the run.
process.once('message', async (request: CompanyRequest) => {
  process.send?.(await simulateCompany(request));
});
process.once('disconnect', () => process.exit());
