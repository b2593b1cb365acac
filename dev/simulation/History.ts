import { isDeepStrictEqual } from 'node:util';
import type { SyncError } from '../../src/services/store/queueSelectors';
import type {
  ChangeDraft,
  QueuedChange,
  QueueState,
} from '../../src/services/store/queueSlice';
import type { ChangeResult } from '../../src/types';
import type { Counters } from './Counters';
import type { Violation } from './invariants/violations';

export interface ChangeRecord {
  change: QueuedChange;
  userId: string;
  /** The server's first result, whether or not the device received it. */
  result?: ChangeResult;
  /** True once the author has retried or discarded the rejected change. */
  isDismissed: boolean;
}

/** What one company's users saved and what the server answered, recorded outside the devices. */
export class History {
  /** By change ID, in each user's queue order. */
  readonly records = new Map<string, ChangeRecord>();
  /** The photos whose upload was shown as refused, or whose delete was queued. */
  readonly abandonedPhotoIds = new Set<string>();
  /** The violations that were seen as they happened. */
  readonly violations: Violation[] = [];
  private readonly queuedRows = new WeakSet<ChangeDraft['row']>();

  constructor(readonly counters: Counters) {}

  /** Records the changes of a queue that the app has shown to userId. */
  recordQueue(userId: string, queue: QueueState): void {
    for (const change of queue.changes) {
      if (!this.records.has(change.id)) {
        this.records.set(change.id, { change, userId, isDismissed: false });
        this.queuedRows.add(change.row);
      }
      if (change.table === 'photos' && change.op === 'delete') {
        this.abandonedPhotoIds.add(change.row.id);
      }
    }
    for (const upload of queue.uploads) {
      if (upload.rejectionCode) {
        this.abandonedPhotoIds.add(upload.photo.id);
      }
      // Every simulated image is valid, so invalid_image means that the device lost the file.
      if (upload.rejectionCode === 'invalid_image') {
        this.violations.push({
          invariant: 'photos',
          message: 'A pending upload has no file',
          details: upload,
        });
      }
    }
  }

  /** Records that the app reported drafts as saved. */
  recordSave(drafts: ChangeDraft[]): void {
    for (const draft of drafts.filter(({ row }) => !this.queuedRows.has(row))) {
      this.violations.push({
        invariant: 'exactlyOnce',
        message: 'A change was reported as saved and never queued',
        details: draft,
      });
    }
  }

  recordDismissal({ rejectedChanges }: SyncError): void {
    for (const { change } of rejectedChanges) {
      this.getRecord(change.id).isDismissed = true;
    }
  }

  recordResult(result: ChangeResult): void {
    const record = this.getRecord(result.id);
    if (record.result) {
      this.recordReplay(record, result);
      return;
    }
    record.result = result;
    if (result.code) {
      this.counters.increment('rejected', result.code);
    } else {
      this.counters.increment('accepted', record.change.table);
    }
    if (result.conflict) {
      this.counters.increment('conflicts', result.conflict.winner);
    }
    if (result.code === 'internal_error') {
      this.violations.push({
        invariant: 'noServerError',
        message: 'A change was rejected with internal_error',
        details: record,
      });
    }
  }

  private recordReplay(record: ChangeRecord, replayResult: ChangeResult): void {
    this.counters.increment('replays', replayResult.status);
    if (!isDeepStrictEqual(replayResult, record.result)) {
      this.violations.push({
        invariant: 'exactlyOnce',
        message: 'A replay returned a different result',
        details: { ...record, replayResult },
      });
    }
  }

  private getRecord(changeId: string): ChangeRecord {
    const record = this.records.get(changeId);
    if (!record) {
      throw new Error(`Change ${changeId} was never in a queue`);
    }
    return record;
  }
}
