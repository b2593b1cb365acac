import { formatTimestamp } from '../../domain/dates';
import type { AuthenticatedClient } from '../api/AuthenticatedClient';
import { RequestError } from '../api/RequestError';
import type { SyncServices } from '../device';
import { ListStorage } from '../storage/ListStorage';
import { connectionChanged } from '../store/connectionSlice';
import {
  queueStored,
  type PendingUpload,
  type QueueState,
} from '../store/queueSlice';
import { createAppStore } from '../store/store';
import { getStorageKeyPrefix, type Account } from './account';
import type { ConflictNotice } from './conflicts';
import { appendEdits, type Edit } from './edits';
import { LiveConnection } from './LiveConnection';
import { pullReplica } from './pull';
import { pushQueue } from './push';
import { loadQueuedRows } from './queuedRows';
import { readQueue } from './queueStorage';
import {
  discardGroups,
  retryGroups,
  type ChangeEditor,
} from './queueTransitions';
import { Replica } from './Replica';
import { RetryingLoop } from './RetryingLoop';
import { updateQueue, type SyncContext } from './SyncContext';
import { TableReader } from './TableReader';
import { uploadPendingPhotos } from './uploads';

export type { Edit };

type ConflictListener = (notices: ConflictNotice[]) => void;

/** One signed-in account's data: its replica and queue, and the loops that sync them. */
export class SyncClient implements SyncContext {
  readonly store = createAppStore();
  readonly storage: ListStorage;
  readonly replica: Replica;
  readonly reader: TableReader;
  private readonly live: LiveConnection;
  private readonly syncLoop = new RetryingLoop(() => this.pushAndPull());
  private readonly uploadLoop = new RetryingLoop(() =>
    uploadPendingPhotos(this, () => this.requestSync()),
  );
  private readonly conflictListeners = new Set<ConflictListener>();
  private unsubscribeFromNetwork?: () => void;

  constructor(
    readonly account: Account,
    readonly api: AuthenticatedClient,
    readonly services: SyncServices,
  ) {
    this.storage = new ListStorage(
      services.storage,
      getStorageKeyPrefix(account),
    );
    this.replica = new Replica(this.storage, this.store, () =>
      this.requestSync(),
    );
    this.reader = new TableReader(this.store, account);
    this.live = new LiveConnection({
      sockets: services.sockets,
      serverUrl: account.serverUrl,
      getAccessToken: () => api.tokens.access_token,
      requestSync: () => this.requestSync(),
    });
  }

  /** Reads the queue and the checkpoint from disk and starts syncing. Rejects if the queue is unreadable. */
  async start(): Promise<void> {
    await this.storage.runExclusive(async () => {
      const queue = await readQueue(this.storage);
      this.store.dispatch(queueStored(queue));
      await this.replica.restoreCheckpoint();
      await loadQueuedRows(this, queue.changes);
    });
    this.reconnect();
    this.unsubscribeFromNetwork = this.services.network.subscribe(
      this.account.serverUrl,
      isOnline => {
        const wasOnline = this.store.getState().connection.isOnline;
        this.store.dispatch(connectionChanged({ isOnline }));
        if (isOnline && !wasOnline) {
          this.reconnect();
        }
      },
    );
  }

  /** Stops all work. The queue stays on disk for this account's next session. */
  async stop({ erasesReplica }: { erasesReplica: boolean }): Promise<void> {
    this.unsubscribeFromNetwork?.();
    this.live.stop();
    this.api.close();
    await Promise.all([this.syncLoop.stop(), this.uploadLoop.stop()]);
    try {
      if (erasesReplica) {
        await this.replica.erase();
        await this.services.photoFiles.clearCache();
      }
    } finally {
      await this.storage.close();
    }
  }

  /** Opens a new socket and syncs, as after a return to the foreground. */
  reconnect(): void {
    this.live.start();
    this.requestSync();
  }

  /** Resolves to whether the sync succeeded. Never rejects. */
  requestSync(): Promise<boolean> {
    return this.syncLoop.requestRun();
  }

  subscribeToConflicts(listener: ConflictListener): () => void {
    this.conflictListeners.add(listener);
    return () => this.conflictListeners.delete(listener);
  }

  /** Queues edits in one write. Resolves when they are on disk and on screen. */
  saveEdits(edits: Edit[]): Promise<void> {
    const editTime = {
      queued_at: formatTimestamp(this.services.getTime()),
      base_cursor: this.store.getState().replica.checkpoint?.cursor,
    };
    return this.editQueue(queue =>
      appendEdits(queue, edits, editTime, this.reader),
    );
  }

  /** Sends the rejected changes of groupIds again as editChanges returns them, with their original times. */
  retrySyncErrors(
    groupIds: string[],
    editChanges: ChangeEditor = changes => changes,
  ): Promise<void> {
    return this.editQueue(queue =>
      retryGroups(queue, new Set(groupIds), editChanges),
    );
  }

  discardSyncErrors(groupIds: string[]): Promise<void> {
    return this.editQueue(queue => discardGroups(queue, new Set(groupIds)));
  }

  dismissLostEdit(id: string): Promise<void> {
    return updateQueue(this, queue => ({
      ...queue,
      lostEdits: queue.lostEdits.filter(edit => edit.id !== id),
    }));
  }

  /** Stores a user's edit of the queue, starts a sync, and deletes the files of the uploads that it dropped. */
  private async editQueue(
    transition: (queue: QueueState) => QueueState,
  ): Promise<void> {
    let droppedUploads: PendingUpload[] = [];
    await updateQueue(this, async queue => {
      const nextQueue = transition(queue);
      const keptFileNames = new Set(
        nextQueue.uploads.map(upload => upload.fileName),
      );
      droppedUploads = queue.uploads.filter(
        upload => !keptFileNames.has(upload.fileName),
      );
      await loadQueuedRows(this, nextQueue.changes.slice(queue.changes.length));
      return nextQueue;
    });
    this.requestSync();
    // The edit is stored, so a file that cannot be deleted must not report it as failed.
    await Promise.allSettled(
      droppedUploads.map(upload =>
        this.services.photoFiles.deletePendingPhoto(upload.fileName),
      ),
    );
  }

  private async pushAndPull(): Promise<void> {
    this.store.dispatch(connectionChanged({ isSyncing: true }));
    try {
      await pushQueue(this, notices =>
        this.conflictListeners.forEach(listener => listener(notices)),
      );
      this.uploadLoop.requestRun();
      await pullReplica(this);
      this.store.dispatch(
        connectionChanged({ isSyncing: false, failure: null }),
      );
    } catch (error) {
      this.store.dispatch(
        connectionChanged({
          isSyncing: false,
          failure: error instanceof RequestError ? 'server' : 'storage',
        }),
      );
      throw error;
    }
  }
}
