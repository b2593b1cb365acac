import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ApiClient } from '../../src/services/api/client';
import type { SyncServices } from '../../src/services/device';
import { SessionManager } from '../../src/services/session/SessionManager';
import type { Counters } from './Counters';
import type { Random } from './Random';

const STORAGE_FAILURE_PROBABILITY = 0.15;

export class InjectedFaultError extends Error {}

interface AppProcessOptions {
  serverUrl: string;
  services: SyncServices;
  apiClient: ApiClient;
  random: Random;
  counters: Counters;
}

/**
 * One run of the app. It can be killed before or after any call to the disk, the keychain or the network,
 * which are all the states that outlive it. The calls of a killed process fail and have no effect.
 */
export class AppProcess {
  readonly services: SyncServices;
  readonly sessionManager: SessionManager;
  isKilled = false;
  /** The process is killed when it has passed this many call boundaries. */
  remainingBoundaryCount = Infinity;
  /** While true, some calls to the disk and the keychain fail. */
  isStorageFailing = false;

  constructor(private readonly options: AppProcessOptions) {
    const { services, serverUrl, apiClient } = options;
    this.services = {
      ...services,
      storage: this.wrapStorageService(services.storage),
      keychain: this.wrapStorageService(services.keychain),
      photoFiles: this.wrapStorageService(services.photoFiles),
    };
    this.sessionManager = new SessionManager(this.services, serverUrl, () => ({
      request: config => this.runCall(() => apiClient.request(config)),
    }));
  }

  kill(): void {
    this.isKilled = true;
    // This only stops the timers, since the process no longer reaches its services.
    this.sessionManager.suspendSession();
  }

  /** Every member of service must be an async method. */
  private wrapStorageService<Service extends object>(service: Service) {
    return new Proxy(service, {
      get:
        (target, name) =>
        (...args: unknown[]) =>
          this.runCall(() => {
            this.injectStorageFailure();
            const method = Reflect.get(target, name) as () => Promise<unknown>;
            return Reflect.apply(method, target, args);
          }),
    });
  }

  private injectStorageFailure(): void {
    const { random, counters } = this.options;
    if (
      this.isStorageFailing &&
      random.drawBoolean(STORAGE_FAILURE_PROBABILITY)
    ) {
      counters.increment('faults', 'storageFailure');
      throw new InjectedFaultError('The storage call failed');
    }
  }

  private async runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    await yieldToEventLoop();
    this.passBoundary();
    const result = await call();
    this.passBoundary();
    return result;
  }

  private passBoundary(): void {
    if (!this.isKilled && this.remainingBoundaryCount === 0) {
      this.options.counters.increment('faults', 'processKill');
      this.kill();
    }
    if (this.isKilled) {
      throw new InjectedFaultError('The process was killed');
    }
    this.remainingBoundaryCount -= 1;
  }
}
