import { groupItems } from '../../domain/collections';
import type { Lists, ListStorage } from '../storage/ListStorage';
import type {
  LostEdit,
  PendingUpload,
  QueuedChange,
  QueueState,
  RejectedChange,
} from '../store/queueSlice';

/** Changes are stored in pages, so that a save rewrites one page however long the queue is. */
const CHANGES_PER_PAGE = 200;
const HEADER_LIST = 'queue/header';
const PLAIN_LISTS = ['rejectedChanges', 'lostEdits', 'uploads'] as const;

interface QueueHeader {
  acceptedSequenceNumber: number;
  pageNames: string[];
}

function groupByPage(changes: QueuedChange[]): Map<number, QueuedChange[]> {
  return groupItems(changes, change =>
    Math.floor(change.sequenceNumber / CHANGES_PER_PAGE),
  );
}

function getPageName(pageIndex: number): string {
  return `queue/changes/${pageIndex}`;
}

/** Rejects if any part is unreadable, so that a failed read never leads to an overwrite. */
export async function readQueue(storage: ListStorage): Promise<QueueState> {
  const [headers, rejectedChanges, lostEdits, uploads] =
    await storage.readLists([
      HEADER_LIST,
      ...PLAIN_LISTS.map(name => `queue/${name}`),
    ]);
  const header = headers[0] as QueueHeader | undefined;
  const pages = await storage.readLists<QueuedChange>(header?.pageNames ?? []);
  return {
    changes: pages.flat(),
    acceptedSequenceNumber: header?.acceptedSequenceNumber ?? 0,
    rejectedChanges: rejectedChanges as RejectedChange[],
    lostEdits: lostEdits as LostEdit[],
    uploads: uploads as PendingUpload[],
  };
}

/** Returns the lists to write to turn the stored queue from previous into next. */
export function listChangedQueueLists(
  previous: QueueState,
  next: QueueState,
): Lists {
  const lists: Lists = {};
  const previousPages = groupByPage(previous.changes);
  const nextPages = groupByPage(next.changes);
  for (const pageIndex of new Set([
    ...previousPages.keys(),
    ...nextPages.keys(),
  ])) {
    const previousPage = previousPages.get(pageIndex) ?? [];
    const nextPage = nextPages.get(pageIndex) ?? [];
    if (
      previousPage.length !== nextPage.length ||
      nextPage.some((change, index) => change !== previousPage[index])
    ) {
      lists[getPageName(pageIndex)] = nextPage;
    }
  }
  for (const name of PLAIN_LISTS) {
    if (previous[name] !== next[name]) {
      lists[`queue/${name}`] = next[name];
    }
  }
  const header: QueueHeader = {
    acceptedSequenceNumber: next.acceptedSequenceNumber,
    pageNames: [...nextPages.keys()].map(getPageName),
  };
  return { ...lists, [HEADER_LIST]: [header] };
}
