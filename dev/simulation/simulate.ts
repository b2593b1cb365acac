import '../loadEnvironment';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ViolationError } from './invariants/violations';
import { runSimulation } from './runSimulation';

const zPositiveInteger = z.coerce.number().int().positive();
const zArguments = z.object({
  seed: zPositiveInteger,
  operations: zPositiveInteger,
});

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      operations: { type: 'string', default: '100000' },
    },
  });
  const { seed, operations } = zArguments.parse(values);
  const counters = await runSimulation({
    firstSeed: seed,
    operationCount: operations,
  });
  console.log(`${counters.formatReport()}\nEvery invariant holds.`);
}

main().catch((error: unknown) => {
  console.error(error instanceof ViolationError ? error.message : error);
  process.exit(1);
});
