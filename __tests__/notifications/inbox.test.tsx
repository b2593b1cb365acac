import { screen } from '@testing-library/react-native';
import { buildQuote, customer } from '../quotes/rows';
import { advanceTime, buildRow } from '../support';
import { pressButton } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

const TITLE = 'Quote won: Nora Whitfield';

const quote = buildQuote({ status: 'won', number: 'QUO-0007' });

const buildNotification = () =>
  buildRow('notifications', {
    kind: 'quote_won',
    table_name: 'quotes',
    row_id: quote.id,
    parameters: { customer: customer.name, number: 'QUO-0007' },
  });

const renderManagerApp = (notificationCount: number) =>
  renderApp({
    role: 'project_manager',
    rows: {
      customers: [customer],
      quotes: [quote],
      notifications: Array.from(
        { length: notificationCount },
        buildNotification,
      ),
    },
  });

const waitForToast = () => runAndFlush(() => advanceTime(1000));

test('a notification opens its record and becomes read', async () => {
  const { server } = await renderManagerApp(1);
  await navigateTo('Notifications');

  await pressButton(/Quote won/);

  expect(screen.getByRole('heading', { name: 'QUO-0007' })).toBeOnTheScreen();
  expect(server.database.listRows('notifications')).toMatchObject([
    { read_at: expect.any(String) },
  ]);
});

test.each([
  ['Mark as read', 'Unread 2'],
  ['Mark all as read', 'Unread 0'],
])('with three unread, "%s" leaves "%s"', async (buttonName, expected) => {
  await renderManagerApp(3);
  await navigateTo('Notifications');

  await pressButton(buttonName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('marking all as read offline is one pending change', async () => {
  const { device } = await renderManagerApp(3);
  await navigateTo('Notifications');
  await runAndFlush(() => device.setOnline(false));

  await pressButton('Mark all as read');

  expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
});

test('the notifications of the first sync show no toast', async () => {
  await renderManagerApp(1);

  await waitForToast();

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('a notification that arrives shows a toast', async () => {
  const { server } = await renderManagerApp(1);

  await runAndFlush(() =>
    server.database.putRow('notifications', buildNotification()),
  );
  await waitForToast();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a burst over two pulls shows one toast with its count', async () => {
  const { server } = await renderManagerApp(0);

  await runAndFlush(() =>
    server.database.putRow('notifications', buildNotification()),
  );
  await runAndFlush(() =>
    server.database.putRow('notifications', buildNotification()),
  );
  await waitForToast();

  expect(screen.getByText('2 new notifications')).toBeOnTheScreen();
});
