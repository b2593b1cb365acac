import { selectLostEdits } from '../../src/services/store/queueSelectors';
import { buildUpdate } from '../../src/services/sync';
import {
  advanceTime,
  buildRow,
  restoreClient,
  saveChanges,
  startClient,
} from '../support';
import { buildPhoneUpdate, customer } from './helpers';

const LOST_PHONE = {
  conflict: { winner: 'server' as const, fields: ['phone'] },
};

const listLostValues = client =>
  selectLostEdits(client.store.getState()).map(
    ({ change, field }) => change.row[field],
  );

async function startLosingClient() {
  const fixture = await startClient({ rows: { customers: [customer] } });
  fixture.server.overrideResult = () => LOST_PHONE;
  return fixture;
}

test('two lost edits of one field leave only the later', async () => {
  const { client } = await startLosingClient();

  await saveChanges(client, buildPhoneUpdate('111'), buildPhoneUpdate('222'));

  expect(listLostValues(client)).toEqual(['222']);
});

test('a later edit that wins removes the lost edit of its field', async () => {
  const { client, server } = await startLosingClient();
  server.overrideResult = change =>
    change.row.phone === '111' ? LOST_PHONE : undefined;

  await saveChanges(client, buildPhoneUpdate('111'), buildPhoneUpdate('222'));

  expect(listLostValues(client)).toEqual([]);
});

test('a lost edit is shown once a pull has brought the winning value', async () => {
  const { client, server } = await startLosingClient();
  server.delayMs = 1000;
  await saveChanges(client, buildPhoneUpdate('111'));

  await advanceTime(1000);
  expect(listLostValues(client)).toEqual([]);

  await advanceTime(1000);
  expect(listLostValues(client)).toEqual(['111']);
});

test('a lost edit survives a restart', async () => {
  const { client, device } = await startLosingClient();
  await saveChanges(client, buildPhoneUpdate('111'));

  expect(listLostValues(await restoreClient(device.killProcess()))).toEqual([
    '111',
  ]);
});

test('reading a notification on two phones is no lost edit', async () => {
  const notification = buildRow('notifications');
  const { client, server } = await startClient({
    rows: { notifications: [notification] },
  });
  server.overrideResult = () => ({
    conflict: { winner: 'server', fields: ['read_at'] },
  });

  await saveChanges(
    client,
    buildUpdate('notifications', notification, {
      read_at: notification.created_at,
    }),
  );

  expect(listLostValues(client)).toEqual([]);
});
