import { screen } from '@testing-library/react-native';
import { buildDelete, buildUpdate } from '../../src/services/sync';
import { advanceTime, buildRow, HttpError, saveChanges } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';
import {
  buildCustomerInsert,
  buildNoteInsert,
  buildPhoneUpdate,
  customer,
  listAppliedNames,
  listSyncErrors,
  project,
  savePhoto,
  saveTaskWork,
  task,
} from './helpers';
import { pressButton } from '../support/controls';

async function openSyncScreen(rows = {}) {
  const app = await renderApp({
    rows: {
      customers: [customer],
      projects: [project],
      tasks: [task],
      ...rows,
    },
  });
  await runAndFlush(() => app.client.replica.load('customers'));
  await navigateTo('Sync');
  return app;
}

const saveSeparately = (client, changes) =>
  runAndFlush(() =>
    client.saveEdits(changes.map(change => ({ changes: [change] }))),
  );

describe('the status', () => {
  test('Sync now updates the time of the last sync', async () => {
    await openSyncScreen();
    await runAndFlush(() => advanceTime(60_000));

    await pressButton('Sync now');

    expect(screen.getByText(/Last synced 10:01/)).toBeOnTheScreen();
  });

  test('Sync now says when the server cannot be reached', async () => {
    const { server } = await openSyncScreen();
    server.failure = 'captivePortal';

    await pressButton('Sync now');

    expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();
  });
});

describe('waiting changes', () => {
  test("a task's work is one row in plain words", async () => {
    const { client, device } = await openSyncScreen();

    await runAndFlush(async () => {
      device.setOnline(false);
      await saveTaskWork(
        client,
        buildUpdate('tasks', task, { status: 'done' }),
        buildNoteInsert('Cracked tile'),
      );
      await savePhoto(client);
      await savePhoto(client);
    });

    expect(screen.getByText('Mount panels')).toBeOnTheScreen();
    expect(
      screen.getByText('Task · Done · Note · Photo × 2'),
    ).toBeOnTheScreen();
  });

  test('a deleted record keeps its name', async () => {
    const { client, device } = await openSyncScreen();
    await runAndFlush(() => device.setOnline(false));

    await saveSeparately(client, [buildDelete('customers', customer)]);

    expect(screen.getByText('Nora Whitfield')).toBeOnTheScreen();
    expect(screen.getByText('Customer · Deleted')).toBeOnTheScreen();
  });

  test('of 25,000, only those in view are mounted', async () => {
    const { client, device } = await openSyncScreen();
    await runAndFlush(() => device.setOnline(false));

    await saveSeparately(
      client,
      Array.from({ length: 25_000 }, (_, index) =>
        buildCustomerInsert(`Lead ${index}`),
      ),
    );

    expect(screen.getByText('25,000 changes waiting')).toBeOnTheScreen();
    expect(screen.getAllByText('Customer · Added').length).toBeLessThan(40);
  });
});

describe('sync errors', () => {
  async function openWithErrors(...names: string[]) {
    const app = await openSyncScreen();
    app.server.rejectChanges('forbidden');
    await saveSeparately(app.client, names.map(buildCustomerInsert));
    app.server.acceptChanges();
    return app;
  }

  test.each([
    ['Cancel', 1],
    ['Discard', 0],
  ])('answering %s to Discard leaves %i', async (answer, expectedCount) => {
    const { client } = await openWithErrors('Ada Okafor');
    await pressButton('Discard');
    expect(
      screen.getByText('Discard your change to Ada Okafor?'),
    ).toBeOnTheScreen();

    await pressButton(answer);

    expect(listSyncErrors(client)).toHaveLength(expectedCount);
  });

  test('Retry all sends every error again, in order', async () => {
    const { server } = await openWithErrors('A', 'B');

    await pressButton('More actions');
    await pressButton('Retry all');

    expect(listAppliedNames(server)).toEqual(['A', 'B']);
  });

  test('a refused upload is sent again by Retry', async () => {
    const { client, server } = await openSyncScreen();
    server.setRoute('POST /photos', () =>
      Promise.reject(new HttpError(403, 'forbidden')),
    );
    await runAndFlush(() => savePhoto(client));
    expect(screen.getByText('1 photo wasn’t uploaded.')).toBeOnTheScreen();
    server.setRoute('POST /photos', () => ({ object_key: 'key' }));

    await pressButton('Retry');

    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });
});

describe('a lost edit', () => {
  async function openWithLostEdit() {
    const app = await openSyncScreen({
      customers: [{ ...customer, phone: '303-555-0177' }],
    });
    app.server.overrideResult = () => ({
      conflict: { winner: 'server', fields: ['phone'] },
    });
    await saveSeparately(app.client, [buildPhoneUpdate('303-555-0142')]);
    app.server.acceptChanges();
    return app;
  }

  test('shows both values', async () => {
    await openWithLostEdit();

    expect(screen.getByText('Nora Whitfield · Phone')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yours: 303-555-0142')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kept: 303-555-0177')).toBeOnTheScreen();
  });

  test.each([
    ['Use mine', '303-555-0142'],
    ['OK', '303-555-0177'],
  ])('%s resolves it to %s', async (buttonName, expected) => {
    const { server } = await openWithLostEdit();

    await pressButton(buttonName);

    expect(server.database.getRow('customers', customer.id)?.phone).toBe(
      expected,
    );
    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });

  test('stays if Use mine cannot be stored', async () => {
    const { device } = await openWithLostEdit();
    device.storage.remainingWriteCount = 0;

    await pressButton('Use mine');

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Yours: 303-555-0142')).toBeOnTheScreen();
  });
});

describe('conflict toasts', () => {
  test("a record's merge and conflict make one toast", async () => {
    const { client, server } = await openSyncScreen();
    server.overrideResult = ({ row }) =>
      row.phone === '111'
        ? { merged: true }
        : { conflict: { winner: 'client', fields: ['phone'] } };

    await runAndFlush(() =>
      saveChanges(client, buildPhoneUpdate('111'), buildPhoneUpdate('222')),
    );
    expect(
      screen.getByText('Nora Whitfield: your edit replaced someone else’s.'),
    ).toBeOnTheScreen();

    await runAndFlush(() => advanceTime(5000));
    expect(screen.queryByText(/someone else/)).not.toBeOnTheScreen();
  });

  test('two records get their toasts in turn', async () => {
    const { client, server } = await openSyncScreen();
    await runAndFlush(() => client.replica.load('projects'));
    server.overrideResult = () => ({ merged: true });

    await saveSeparately(client, [
      buildPhoneUpdate('111'),
      buildUpdate('projects', project, { panel_count: 16 }),
    ]);
    expect(
      screen.getByText(/^Nora Whitfield: your edit was merged/),
    ).toBeOnTheScreen();

    await runAndFlush(() => advanceTime(5000));
    expect(
      screen.getByText(/^Whitfield residence: your edit was merged/),
    ).toBeOnTheScreen();
  });

  test('many records share one toast', async () => {
    const customers = Array.from({ length: 4 }, () => buildRow('customers'));
    const { client, server } = await openSyncScreen({ customers });
    server.overrideResult = () => ({ merged: true });

    await saveSeparately(
      client,
      customers.map(row => buildUpdate('customers', row, { phone: '111' })),
    );

    expect(screen.getByText(/^4 records were also edited/)).toBeOnTheScreen();
  });

  test('a task status that lost gets a toast and no Use mine', async () => {
    const { client, server } = await openSyncScreen();
    server.overrideResult = () => ({
      conflict: { winner: 'server', fields: ['status'] },
    });

    await runAndFlush(() =>
      saveTaskWork(client, buildUpdate('tasks', task, { status: 'paused' })),
    );

    expect(
      screen.getByText('Mount panels: someone else’s status change was kept.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Use mine')).not.toBeOnTheScreen();
  });
});
