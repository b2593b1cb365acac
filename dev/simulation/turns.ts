import { RequestError } from '../../src/services/api/RequestError';
import { InjectedFaultError } from './AppProcess';
import { NoCandidateError } from './edits/EditContext';
import { injectFaults } from './faults';
import { runRandomOperation } from './operations';
import type { SimulatedDevice } from './SimulatedDevice';

const MAX_ATTEMPTS_PER_TURN = 30;
/** After the other turns, the sync overlaps the next turn's edits and faults. */
const AWAIT_SYNC_PROBABILITY = 0.7;

/** Injects faults, opens the app, performs a few operations and syncs. */
export async function runTurn(device: SimulatedDevice): Promise<void> {
  if (device.process.isKilled) {
    device.restartApp();
  }
  await device.network.deliverDelayedRequests();
  await injectFaults(device).catch(ignoreExpectedError);
  const client = await device.openApp().catch(ignoreExpectedError);
  if (!client) {
    return;
  }
  const isSessionOpen = () =>
    !device.process.isKilled && device.getClient() === client;
  const attemptCount = device.random.drawInteger(1, MAX_ATTEMPTS_PER_TURN);
  for (let index = 0; index < attemptCount && isSessionOpen(); index++) {
    try {
      await runRandomOperation(device, client);
    } catch (error) {
      // A session that ended during the operation refuses it with an error of its own.
      if (isSessionOpen()) {
        ignoreExpectedError(error);
      }
    }
  }
  const sync = client.requestSync();
  if (device.random.drawBoolean(AWAIT_SYNC_PROBABILITY)) {
    await sync;
  }
}

/** Rethrows error unless the simulation caused it. */
function ignoreExpectedError(error: unknown): null {
  if (
    error instanceof InjectedFaultError ||
    error instanceof RequestError ||
    error instanceof NoCandidateError
  ) {
    return null;
  }
  throw error;
}
