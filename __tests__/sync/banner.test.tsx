import { screen } from '@testing-library/react-native';
import { buildInsert } from '../../src/services/sync';
import { saveChanges } from '../support';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

test('the banner counts a change that was saved offline', async () => {
  const { client, device } = await renderApp({ role: 'sales' });
  await runAndFlush(() => device.setOnline(false));

  await runAndFlush(() =>
    saveChanges(client, buildInsert('customers', { name: 'Ada Okafor' })),
  );

  expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
});

test("another user's change appears with no action", async () => {
  const { server } = await renderApp({ role: 'sales' });
  await navigateTo('Customers');

  await runAndFlush(() =>
    server.database.putRow('customers', { name: 'Ada Okafor' }),
  );

  expect(screen.getByText('Ada Okafor')).toBeOnTheScreen();
});
