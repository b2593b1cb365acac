import { formatTimestamp } from '../../domain/dates';
import type { PullResponse } from '../../types';
import { pullChanges } from '../api/endpoints/sync.api';
import { RequestError } from '../api/RequestError';
import { replicaUpdated, type Checkpoint } from '../store/replicaSlice';
import { listChangedQueueLists } from './queueStorage';
import { removeAcceptedChanges } from './queueTransitions';
import { loadQueuedRows } from './queuedRows';
import { REPLICA_FORMAT } from './ReplicaStorage';
import type { SyncContext } from './SyncContext';

const ENTRIES_PER_PAGE = 5000;

/** Brings the replica up to date, and drops the accepted changes from the queue. */
export async function pullReplica(context: SyncContext): Promise<void> {
  const { checkpoint } = context.store.getState().replica;
  const resumedCheckpoint = context.replica.isUnreadable ? null : checkpoint;
  const isScopeUnchanged = resumedCheckpoint?.isComplete
    ? await pullIncrement(context, resumedCheckpoint)
    : await pullFromStart(context, resumedCheckpoint);
  if (!isScopeUnchanged) {
    await context.replica.erase();
    await context.services.photoFiles.clearCache();
    await pullReplica(context);
  }
}

/** Stores all pages at once, so that screens never show half of a change. Returns false if the scope changed. */
async function pullIncrement(
  context: SyncContext,
  checkpoint: Checkpoint,
): Promise<boolean> {
  const pages: PullResponse[] = [];
  do {
    const page = await fetchPage(
      context,
      pages.at(-1)?.cursor ?? checkpoint.cursor,
    );
    if (page.scope_key !== checkpoint.scopeKey) {
      return false;
    }
    pages.push(page);
  } while (pages[pages.length - 1].has_more);
  await storePages(context, pages, checkpoint);
  return true;
}

/** Stores page by page, and continues after partialCheckpoint if there is one. Returns false if the scope changed. */
async function pullFromStart(
  context: SyncContext,
  partialCheckpoint: Checkpoint | null,
): Promise<boolean> {
  let checkpoint = partialCheckpoint;
  while (!checkpoint?.isComplete) {
    const page = await fetchPage(context, checkpoint?.cursor ?? null);
    if (!checkpoint) {
      await context.replica.erase();
    } else if (page.scope_key !== checkpoint.scopeKey) {
      return false;
    }
    checkpoint = await storePages(context, [page], checkpoint);
  }
  return true;
}

async function fetchPage(
  { api }: SyncContext,
  cursor: string | null,
): Promise<PullResponse> {
  const page = await pullChanges(api, cursor);
  if (typeof page?.cursor !== 'string' || typeof page.scope_key !== 'string') {
    throw new RequestError('unavailable');
  }
  return page;
}

function storePages(
  context: SyncContext,
  pages: PullResponse[],
  previous: Checkpoint | null,
): Promise<Checkpoint> {
  const { storage, store, replica, services } = context;
  const lastPage = pages[pages.length - 1];
  const checkpoint: Checkpoint = {
    format: REPLICA_FORMAT,
    cursor: lastPage.cursor,
    scopeKey: lastPage.scope_key,
    permissions: previous?.permissions ?? lastPage.permissions ?? {},
    isComplete: !lastPage.has_more,
    followsStagedPages: previous?.isComplete === false,
    initialPageCount:
      previous?.initialPageCount ??
      Math.ceil((lastPage.entry_count ?? 1) / ENTRIES_PER_PAGE),
    storedPageCount: (previous?.storedPageCount ?? 0) + pages.length,
    syncedAt: formatTimestamp(services.getTime()),
  };
  return storage.runExclusive(async () => {
    if (!checkpoint.isComplete) {
      await replica.stagePages(pages, checkpoint);
      store.dispatch(replicaUpdated({ tables: {}, checkpoint }));
      return checkpoint;
    }
    const { queue } = store.getState();
    const hasConfirmedChanges = queue.acceptedSequenceNumber > 0;
    const nextQueue = hasConfirmedChanges
      ? removeAcceptedChanges(queue)
      : queue;
    if (checkpoint.followsStagedPages) {
      await replica.mergeStagedPages();
    } else if (previous?.followsStagedPages) {
      await replica.removeStagedPages();
    }
    if (!previous?.isComplete) {
      await loadQueuedRows(context, nextQueue.changes);
    }
    const tables = await replica.storePages(
      pages,
      checkpoint,
      hasConfirmedChanges ? listChangedQueueLists(queue, nextQueue) : {},
    );
    store.dispatch(replicaUpdated({ tables, checkpoint, queue: nextQueue }));
    if (checkpoint.followsStagedPages) {
      await replica.removeStagedPages();
    }
    return checkpoint;
  });
}
