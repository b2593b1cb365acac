import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode, PendingChange, Photo, RecordKey } from '../../types';
import { replicaUpdated } from './replicaSlice';

/** An edit that is ready to be queued. */
export interface ChangeDraft extends Pick<
  PendingChange,
  'table' | 'op' | 'base_values' | 'device_time_fields'
> {
  row: { id: string } & Record<string, unknown>;
  bucketKey: string;
  /** Server-owned values that screens show until the row is confirmed. They are never sent. */
  localValues?: Record<string, unknown>;
}

export interface QueuedChange
  extends ChangeDraft, Pick<PendingChange, 'id' | 'queued_at' | 'base_cursor'> {
  sequenceNumber: number;
  /** The record that the user acted on. */
  group: RecordKey;
  /** The names at the time of the edit. They identify records that have since been deleted. */
  groupName?: string;
  rowName?: string;
}

export interface RejectedChange {
  change: QueuedChange;
  code: ErrorCode;
  field?: string;
}

/** A value of this user's that lost to a later edit. */
export interface LostEdit {
  id: string;
  change: QueuedChange;
  field: string;
}

export interface PendingUpload {
  photo: Pick<Photo, 'id' | 'owner_type' | 'owner_id'>;
  fileName: string;
  group: RecordKey;
  /** Set when the server refused the file. */
  rejectionCode?: ErrorCode;
}

export interface QueueState {
  /** In order. Accepted changes stay until a pull has confirmed them. */
  changes: QueuedChange[];
  /** The changes up to this sequence number are accepted. */
  acceptedSequenceNumber: number;
  rejectedChanges: RejectedChange[];
  lostEdits: LostEdit[];
  uploads: PendingUpload[];
}

const initialState: QueueState = {
  changes: [],
  acceptedSequenceNumber: 0,
  rejectedChanges: [],
  lostEdits: [],
  uploads: [],
};

/** Mirrors the queue on disk. A state is dispatched only after it has been stored. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueStored: (_, { payload }: PayloadAction<QueueState>) =>
      Object.freeze(payload),
  },
  extraReducers: builder => {
    builder.addCase(replicaUpdated, (state, { payload }) =>
      payload.queue ? Object.freeze(payload.queue) : state,
    );
  },
});

export const { queueStored } = queueSlice.actions;

export function listUnsentChanges(queue: QueueState): QueuedChange[] {
  return queue.changes.filter(
    change => change.sequenceNumber > queue.acceptedSequenceNumber,
  );
}
