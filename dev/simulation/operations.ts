import {
  selectLostEdits,
  selectSyncErrors,
  type SyncError,
} from '../../src/services/store/queueSelectors';
import { buildUpdate } from '../../src/services/sync';
import type { ChangeEditor } from '../../src/services/sync/queueTransitions';
import type { SyncClient } from '../../src/services/sync/SyncClient';
import { buildRandomEdit } from './edits';
import { EditContext } from './edits/EditContext';
import type { SimulatedDevice } from './SimulatedDevice';

async function saveEdit(device: SimulatedDevice, context: EditContext) {
  const edit = await buildRandomEdit(context);
  await context.client.saveEdits([edit]);
  device.history.recordSave(edit.changes);
}

/** Runs action on one of the user's sync errors, and records that the error may have left the list. */
async function dismissSyncError(
  device: SimulatedDevice,
  context: EditContext,
  action: (error: SyncError) => Promise<void>,
) {
  const { store } = context.client;
  const { group } = context.pickCandidate(selectSyncErrors(store.getState()));
  // A push in flight could add rejections to the group between this read and action.
  await context.client.requestSync();
  const error = context.pickCandidate(
    selectSyncErrors(store.getState()).filter(
      other => other.group.id === group.id,
    ),
  );
  try {
    await action(error);
    device.history.recordDismissal(error);
  } finally {
    if (device.process.isKilled) {
      device.history.recordDismissal(error);
    }
  }
}

function retrySyncError(device: SimulatedDevice, context: EditContext) {
  // Edit and retry can leave a change out.
  const omittedCount = context.random.drawBoolean(0.25) ? 1 : 0;
  const editChanges: ChangeEditor = changes => changes.slice(omittedCount);
  return dismissSyncError(device, context, async error => {
    await context.client.retrySyncErrors([error.group.id], editChanges);
    device.history.recordSave(
      editChanges(error.rejectedChanges.map(({ change }) => change)),
    );
  });
}

function discardSyncError(device: SimulatedDevice, context: EditContext) {
  return dismissSyncError(device, context, error =>
    context.client.discardSyncErrors([error.group.id]),
  );
}

/** Answers a lost edit with Use mine or OK. */
async function resolveLostEdit(_device: SimulatedDevice, context: EditContext) {
  const { client } = context;
  const { id, change, field } = context.pickCandidate(
    selectLostEdits(client.store.getState()),
  );
  await client.replica.load(change.table, change.bucketKey);
  const row = client.reader.getRow(
    change.table,
    change.row.id,
    change.bucketKey,
  );
  if (row && context.random.drawBoolean(0.5)) {
    const update = buildUpdate(change.table, row, {
      [field]: change.row[field],
    });
    await client.saveEdits([{ changes: [update], group: change.group }]);
  } else {
    await client.dismissLostEdit(id);
  }
}

const OPERATIONS = [
  { weight: 90, run: saveEdit },
  { weight: 2, run: retrySyncError },
  { weight: 3, run: discardSyncError },
  { weight: 5, run: resolveLostEdit },
];

/** Performs one user action, and counts it if the app completes it. */
export async function runRandomOperation(
  device: SimulatedDevice,
  client: SyncClient,
): Promise<void> {
  const { run } = device.random.pickByWeight(OPERATIONS);
  // A screen's Retry button does this after a failed load.
  client.replica.clearFailedLoads();
  await run(device, new EditContext(client, device.random));
  device.history.counters.increment('operations', run.name);
}
