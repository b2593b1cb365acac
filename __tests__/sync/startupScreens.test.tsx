import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFixture,
  FAKE_SERVER_URL,
  startClient,
} from '../support';
import { launchApp, runAndFlush } from '../support/renderApp';
import { pressButton } from '../support/controls';

async function startFirstSync({ server, user, device }) {
  const sessionManager = await launchApp(device);
  await runAndFlush(() =>
    sessionManager.startSession(
      FAKE_SERVER_URL,
      server.sessions.createSession(user),
    ),
  );
  return sessionManager;
}

const getDashboardTab = () => screen.getByRole('tab', { name: 'Dashboard' });

describe('the first sync', () => {
  test('shows the share of the pages that are stored', async () => {
    const fixture = createFixture({
      rows: { ticket_comments: Array(6000).fill({}) },
    });
    fixture.server.delayMs = 1000;
    await startFirstSync(fixture);

    await runAndFlush(() => advanceTime(1000));
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 50,
    });

    await runAndFlush(() => advanceTime(1000));
    expect(getDashboardTab()).toBeOnTheScreen();
  });

  test('continues by itself when the connection returns', async () => {
    const fixture = createFixture();
    fixture.device.setOnline(false);
    await startFirstSync(fixture);
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();

    await runAndFlush(() => fixture.device.setOnline(true));

    expect(getDashboardTab()).toBeOnTheScreen();
  });

  test('asks for free space when storage is full, and continues on Retry', async () => {
    const fixture = createFixture();
    fixture.device.storage.remainingWriteCount = 1;
    await startFirstSync(fixture);
    expect(screen.getByText(/^Free up some space/)).toBeOnTheScreen();
    fixture.device.storage.remainingWriteCount = Infinity;

    await pressButton('Retry');

    expect(getDashboardTab()).toBeOnTheScreen();
  });

  test('offers Sign out while the server is down', async () => {
    const fixture = createFixture();
    fixture.server.failure = 'unavailable';
    const sessionManager = await startFirstSync(fixture);

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(sessionManager.getState().status).toBe('signedOut');
  });
});

test('an unreadable queue says what to do, and Retry opens the app once it is readable', async () => {
  const device = (await startClient()).device.killProcess();
  device.storage.unreadableKeyPattern = /queue/;
  await launchApp(device);
  expect(
    screen.getByText(/^Nothing has been deleted\. Free up some space/),
  ).toBeOnTheScreen();
  device.storage.unreadableKeyPattern = null;

  await pressButton('Retry');

  expect(getDashboardTab()).toBeOnTheScreen();
});
