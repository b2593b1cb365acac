import '@shopify/flash-list/jestSetup';
import { act, renderAsync } from '@testing-library/react-native';
import { App } from '../../App';
import type { FakeDevice } from '../../dev/fakes';
import { navigationRef } from '../../src/app/navigation/NavigationRoot';
import { isTabName } from '../../src/app/navigation/TabNavigator';
import type { RouteName } from '../../src/shared/navigation';
import {
  advanceTime,
  createFixture,
  createSessionManager,
  getClient,
  signInDevice,
  type FixtureOptions,
} from './clients';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs action, and renders everything that follows from it: loads, saves and syncs. */
export async function runAndFlush(action?: () => unknown) {
  await act(async () => {
    await action?.();
    await advanceTime();
  });
  // The renders of the first pass start table loads and effects of their own.
  await act(() => advanceTime());
}

/** Renders the app on device, which shows Sign in unless it holds a session. */
export async function launchApp(device: FakeDevice) {
  const sessionManager = createSessionManager(device);
  await renderAsync(
    <App
      services={device}
      sessionManager={sessionManager}
      initialMetrics={PHONE_METRICS}
    />,
  );
  await runAndFlush();
  return sessionManager;
}

/** Renders the whole app, signed in and synced. */
export async function renderApp(options?: FixtureOptions) {
  const { server, user, device } = createFixture(options);
  await (
    await signInDevice(server, user, device)
  ).sessionManager.suspendSession();
  const sessionManager = await launchApp(device);
  return {
    server,
    user,
    device,
    sessionManager,
    client: getClient(sessionManager),
  };
}

/** Opens a tab or a stack screen. */
export function navigateTo(name: RouteName, params?: object) {
  const route = isTabName(name)
    ? { name: 'Tabs', params: { screen: name, params }, pop: true }
    : { name, params };
  return runAndFlush(() =>
    navigationRef.dispatch({ type: 'NAVIGATE', payload: route }),
  );
}
