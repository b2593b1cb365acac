import { MILLISECONDS_PER_HOUR } from '../../src/domain/dates';
import { createApiClient } from '../../src/services/api/client';
import { signOut } from '../../src/services/api/endpoints/auth.api';
import type { SimulatedDevice } from './SimulatedDevice';

/** The probability of each event in one turn of a device. */
const PROBABILITIES = {
  disconnect: 0.12,
  reconnect: 0.35,
  processKill: 0.12,
  storageFailure: 0.08,
  clockChange: 0.08,
  expiredAccessToken: 0.08,
  expiredSession: 0.01,
  signOut: 0.01,
};
const MAX_BOUNDARY_COUNT_BEFORE_KILL = 50;
const CLOCK_OFFSET_HOURS = [0, 0.1, -0.1, 7, -7, 24 * 400, -24 * 3650];

/** Sets the conditions of device's next turn. */
export async function injectFaults(device: SimulatedDevice): Promise<void> {
  const { random, network, process: appProcess } = device;
  const { counters } = device.history;
  const drawEvent = (event: keyof typeof PROBABILITIES) =>
    random.drawBoolean(PROBABILITIES[event]);

  network.isReliable = false;
  appProcess.isStorageFailing = drawEvent('storageFailure');
  if (drawEvent('processKill')) {
    appProcess.remainingBoundaryCount = random.drawInteger(
      0,
      MAX_BOUNDARY_COUNT_BEFORE_KILL,
    );
  }
  if (drawEvent(network.isOnline ? 'disconnect' : 'reconnect')) {
    network.setOnline(!network.isOnline);
  }
  if (!network.isOnline) {
    counters.increment('faults', 'offlineTurn');
  }
  if (drawEvent('clockChange')) {
    counters.increment('faults', 'clockChange');
    device.clockOffsetMs =
      random.pickItem(CLOCK_OFFSET_HOURS) * MILLISECONDS_PER_HOUR;
  }
  if (drawEvent('expiredAccessToken')) {
    counters.increment('faults', 'expiredAccessToken');
    network.isAccessTokenExpired = true;
  }
  const client = device.getClient();
  if (drawEvent('expiredSession') && client) {
    counters.increment('faults', 'expiredSession');
    await signOut(
      createApiClient(device.serverUrl),
      client.api.tokens.refresh_token,
    );
  }
  if (drawEvent('signOut') && client) {
    counters.increment('faults', 'signOut');
    await appProcess.sessionManager.endSession(client, 'requested');
  }
}

/** Ends every fault of device except a wrong clock and being offline. */
export async function clearFaults(device: SimulatedDevice): Promise<void> {
  device.process.isStorageFailing = false;
  device.process.remainingBoundaryCount = Infinity;
  device.network.isReliable = true;
  if (device.process.isKilled) {
    device.restartApp();
  }
  await device.network.deliverDelayedRequests();
}
