import { signIn } from '../../src/services/api/endpoints/auth.api';
import type { SyncServices } from '../../src/services/device';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import type { User } from '../../src/types';
import { DEMO_PASSWORD } from '../demo/ApiCompany';
import { FakeSockets } from '../fakes/FakeSockets';
import { FakeStorage } from '../fakes/FakeStorage';
import { AppProcess } from './AppProcess';
import { FaultyNetwork } from './FaultyNetwork';
import type { History } from './History';
import { Random } from './Random';
import { SimulatedPhotoFiles } from './SimulatedPhotoFiles';

/** One user's phone: the state that survives a restart, and the current process of the app. */
export class SimulatedDevice {
  readonly random: Random;
  readonly network: FaultyNetwork;
  readonly storage = new FakeStorage();
  process: AppProcess;
  clockOffsetMs = 0;
  private secret: string | null = null;
  private readonly services: SyncServices;
  private readonly storageRandom: Random;

  constructor(
    readonly serverUrl: string,
    readonly user: Pick<User, 'id' | 'email'>,
    readonly history: History,
    seed: string,
  ) {
    // Background calls draw from sequences of their own, so that their timing does not shift the user's choices.
    this.random = new Random(`${seed}:user`);
    this.storageRandom = new Random(`${seed}:storage`);
    this.network = new FaultyNetwork(
      serverUrl,
      new Random(`${seed}:network`),
      history,
    );
    this.services = {
      storage: this.storage,
      network: this.network,
      sockets: new FakeSockets(),
      photoFiles: new SimulatedPhotoFiles(),
      keychain: {
        readSecret: async () => this.secret,
        writeSecret: async secret => {
          this.secret = secret;
        },
        deleteSecret: async () => {
          this.secret = null;
        },
      },
      getTime: () => Date.now() + this.clockOffsetMs,
    };
    this.process = this.createProcess();
  }

  restartApp(): void {
    this.process.kill();
    this.process = this.createProcess();
  }

  /** Restores the session or signs in, as a user would. Returns null while the app shows no records. */
  async openApp(): Promise<SyncClient | null> {
    const { sessionManager } = this.process;
    const { status } = sessionManager.getState();
    if (status === 'restoring' || status === 'unreadable') {
      await sessionManager.restoreSession();
    }
    if (sessionManager.getState().status === 'signedOut') {
      const credentials = { email: this.user.email, password: DEMO_PASSWORD };
      await sessionManager.startSession(
        this.serverUrl,
        await signIn(sessionManager.createClient(this.serverUrl), credentials),
      );
    }
    const client = this.getClient();
    if (client && !hasCompleteReplica(client)) {
      await client.requestSync();
    }
    return client && hasCompleteReplica(client) ? client : null;
  }

  getClient(): SyncClient | null {
    const state = this.process.sessionManager.getState();
    return state.status === 'signedIn' ? state.client : null;
  }

  private createProcess(): AppProcess {
    const appProcess = new AppProcess({
      serverUrl: this.serverUrl,
      services: this.services,
      apiClient: this.network,
      random: this.storageRandom,
      counters: this.history.counters,
    });
    appProcess.sessionManager.subscribe(() => {
      const state = appProcess.sessionManager.getState();
      if (state.status === 'signedIn') {
        this.observeQueue(state.client);
      }
    });
    return appProcess;
  }

  private observeQueue({ store }: SyncClient): void {
    const recordQueue = () =>
      this.history.recordQueue(this.user.id, store.getState().queue);
    recordQueue();
    store.subscribe(recordQueue);
  }
}

function hasCompleteReplica({ store }: SyncClient): boolean {
  return store.getState().replica.checkpoint?.isComplete === true;
}
