import type { AuthenticatedClient } from '../api/AuthenticatedClient';
import type { SyncServices } from '../device';
import type { ListStorage } from '../storage/ListStorage';
import { queueStored, type QueueState } from '../store/queueSlice';
import type { AppStore } from '../store/store';
import { listChangedQueueLists } from './queueStorage';
import type { Replica } from './Replica';

/** What the parts of one session's sync share. */
export interface SyncContext {
  api: AuthenticatedClient;
  services: SyncServices;
  storage: ListStorage;
  store: AppStore;
  replica: Replica;
}

/** Stores the queue that transition returns, and only then shows it. */
export function updateQueue(
  { storage, store }: SyncContext,
  transition: (queue: QueueState) => QueueState | Promise<QueueState>,
): Promise<void> {
  return storage.runExclusive(async () => {
    const { queue } = store.getState();
    const nextQueue = await transition(queue);
    await storage.writeLists(listChangedQueueLists(queue, nextQueue));
    store.dispatch(queueStored(nextQueue));
  });
}
