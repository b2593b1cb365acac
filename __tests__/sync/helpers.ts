import {
  buildInsert,
  buildUpdate,
  type ChangeDraft,
} from '../../src/services/sync';
import {
  selectPendingGroups,
  selectSyncErrors,
} from '../../src/services/store/queueSelectors';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import type { Task } from '../../src/types';
import {
  advanceTime,
  buildRow,
  readRows,
  type FakeDevice,
  type FakeServer,
} from '../support';

/** Longer than the longest backoff delay. */
export const RETRY_DELAY_MS = 31_000;

export const customer = buildRow('customers', {
  name: 'Nora Whitfield',
  phone: '303-555-0100',
});
export const project = buildRow('projects', {
  name: 'Whitfield residence',
  customer_id: customer.id,
});
export const task = buildRow('tasks', {
  title: 'Mount panels',
  project_id: project.id,
});

export const buildCustomerInsert = (name: string) =>
  buildInsert('customers', { name, phone: '303-555-0100' });

export const buildPhoneUpdate = (phone: string) =>
  buildUpdate('customers', customer, { phone });

export const buildNoteInsert = (body: string) =>
  buildInsert('task_notes', { task_id: task.id, project_id: project.id, body });

export async function saveTaskWork(
  client: SyncClient,
  ...changes: ChangeDraft[]
) {
  await client.replica.load('tasks');
  await client.saveEdits([{ changes, group: { table: 'tasks', id: task.id } }]);
  await advanceTime();
}

/** Queues a photo of owner with its file, and returns the photo's ID. */
export async function savePhoto(client: SyncClient, owner: Task = task) {
  const values = { owner_type: 'task' as const, owner_id: owner.id };
  const insert = buildInsert('photos', {
    ...values,
    project_id: owner.project_id,
  });
  const upload = {
    photo: { ...values, id: insert.row.id },
    fileName: `${insert.row.id}.jpg`,
  };
  await client.services.photoFiles.savePendingPhoto(
    'file:///cache/capture.jpg',
    upload.fileName,
    1600,
  );
  await client.saveEdits([
    {
      changes: [insert],
      group: { table: 'tasks', id: owner.id },
      uploads: [upload],
    },
  ]);
  await advanceTime();
  return insert.row.id;
}

export const listSyncErrors = (client: SyncClient) =>
  selectSyncErrors(client.store.getState());

export const countPendingGroups = (client: SyncClient) =>
  selectPendingGroups(client.store.getState()).length;

export const listAppliedNames = (server: FakeServer) =>
  server.appliedChanges.map(change => change.row.name);

export async function listCustomerNames(client: SyncClient) {
  return (await readRows(client, 'customers')).map(row => row.name).sort();
}

export const readStorageText = (device: FakeDevice) =>
  [...device.storage.values.values()].join();
