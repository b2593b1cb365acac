import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRow } from '../support';
import { navigateTo, runAndFlush } from '../support/renderApp';
import { buildUnit, renderSite } from './site';

async function typeQuery(tabName: 'Projects' | 'Customers', query: string) {
  const unit = buildUnit({
    serial_number: 'LR5A4417',
    warranty_end: '2049-05-01',
  });
  const { client } = await renderSite(
    { equipment: [unit], customers: [buildRow('customers')] },
    'sales',
  );
  await navigateTo(tabName);
  await runAndFlush(() =>
    fireEvent.changeText(screen.getByRole('searchbox'), query),
  );
  return client;
}

const pauseTyping = () => runAndFlush(() => advanceTime(300));

test.each(['Projects', 'Customers'] as const)(
  'searching %s for a serial number shows its site and warranty end',
  async tabName => {
    await typeQuery(tabName, 'a4417');

    await pauseTyping();

    expect(
      screen.getByText('Whitfield residence · 418 Juniper Lane'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Warranty until May 1, 2049$/)).toBeOnTheScreen();
    expect(screen.queryByText('No matches')).toBeNull();
  },
);

test('an unknown serial number has no matches', async () => {
  await typeQuery('Projects', '99999');

  await pauseTyping();

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a keystroke does not load the equipment table', async () => {
  const client = await typeQuery('Projects', 'a4417');

  expect(
    client.store.getState().replica.loadedTables.equipment,
  ).toBeUndefined();
});
