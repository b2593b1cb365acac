import '../loadEnvironment';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../servers/apiServer';
import { ViolationError, type Invariant } from './invariants/violations';
import { runSimulation } from './runSimulation';

const ENGINE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'server/internal/syncengine',
);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev/mutant');
const OPERATION_COUNT = 2500;

/** A server in which one function of the sync engine does nothing. */
interface Mutant {
  description: string;
  fileName: string;
  functionName: string;
  expectedInvariant: Invariant;
}

const MUTANTS: Mutant[] = [
  {
    description: 'Without replay protection',
    fileName: 'results.go',
    functionName: 'storeResults',
    expectedInvariant: 'exactlyOnce',
  },
  {
    description: 'Without scope entries',
    fileName: 'scope.go',
    functionName: 'addScopeEntries',
    expectedInvariant: 'convergence',
  },
];

/** Writes a mutated copy of the source file, and returns the path of the overlay that substitutes it. */
async function writeOverlay({
  fileName,
  functionName,
}: Mutant): Promise<string> {
  const sourcePath = path.join(ENGINE_DIRECTORY, fileName);
  const source = await readFile(sourcePath, 'utf8');
  const signature = new RegExp(`^func ${functionName}\\(.*\\) error \\{$`, 'm');
  if (!signature.test(source)) {
    throw new Error(`No line of ${sourcePath} matches ${signature}`);
  }
  const mutatedPath = path.join(OUTPUT_DIRECTORY, fileName);
  const overlayPath = path.join(OUTPUT_DIRECTORY, 'overlay.json');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(mutatedPath, source.replace(signature, '$&\n\treturn nil'));
  await writeFile(
    overlayPath,
    JSON.stringify({ Replace: { [sourcePath]: mutatedPath } }),
  );
  return overlayPath;
}

async function requireDetection(mutant: Mutant): Promise<void> {
  const { description, expectedInvariant } = mutant;
  const overlayPath = await writeOverlay(mutant);
  try {
    await runSimulation({
      firstSeed: 1,
      operationCount: OPERATION_COUNT,
      overlayPath,
    });
  } catch (error) {
    const violations =
      error instanceof ViolationError
        ? error.violations.filter(
            ({ invariant }) => invariant === expectedInvariant,
          )
        : [];
    if (violations.length === 0) {
      throw error;
    }
    console.log(
      `${description}: ${violations.length} violations of ${expectedInvariant}, such as "${violations[0].message}"`,
    );
    return;
  }
  throw new Error(`${description}: the simulation found no violation`);
}

async function main(): Promise<void> {
  for (const mutant of MUTANTS) {
    await requireDetection(mutant);
  }
  console.log('The simulation detects every mutant.');
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
