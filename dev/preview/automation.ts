import { navigationRef } from '../../src/app/navigation/NavigationRoot';
import { isTabName } from '../../src/app/navigation/TabNavigator';
import type { DeviceServices } from '../../src/services/device';
import type { SessionManager } from '../../src/services/session/SessionManager';
import type { ChangeDraft } from '../../src/services/store/queueSlice';
import { setFontScale } from './fontScale';

const IDLE_FRAME_COUNT = 6;

/** Returns the tabs and stack screens that are registered for the current user. */
function listRouteNames(): string[] {
  const state = navigationRef.getRootState();
  return [
    ...(state?.routeNames ?? []),
    ...(state?.routes[0].state?.routeNames ?? []),
  ];
}

/** Replaces the whole stack, so the screen mounts anew with nothing behind it. */
function openRoute(name: string, params?: object): void {
  const route = { name, params };
  navigationRef.resetRoot({
    routes: [
      isTabName(name) ? { name: 'Tabs', state: { routes: [route] } } : route,
    ],
  });
}

/** Resolves after IDLE_FRAME_COUNT consecutive frames with no DOM mutation and isBusy false. */
async function waitForIdle(isBusy: () => boolean): Promise<void> {
  let frameCount = 0;
  const observer = new MutationObserver(() => (frameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });
  while (frameCount < IDLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    frameCount = isBusy() ? 0 : frameCount + 1;
  }
  observer.disconnect();
}

/** Returns what the screenshot tour and the accessibility test call in the page. */
export function createAutomation(
  { storage }: DeviceServices,
  sessionManager: SessionManager,
) {
  let pendingReadCount = 0;
  const { getMany } = storage;
  storage.getMany = keys => {
    pendingReadCount++;
    return getMany(keys).finally(() => pendingReadCount--);
  };
  return {
    listRouteNames,
    openRoute,
    waitForIdle: () => waitForIdle(() => pendingReadCount > 0),
    setFontScale,
    clearServerUrl: () => sessionManager.setServerUrl(''),
    stallStorageReads() {
      storage.getMany = () => new Promise(() => undefined);
    },
    failStorageReads() {
      storage.getMany = () => Promise.reject(new Error('Storage read failed'));
    },
    async saveChanges(changes: ChangeDraft[]) {
      const session = sessionManager.getState();
      if (session.status !== 'signedIn') {
        throw new Error(`Cannot save while the session is ${session.status}`);
      }
      await session.client.saveEdits([{ changes }]);
    },
  };
}

declare global {
  interface Window {
    automation: ReturnType<typeof createAutomation>;
  }
}
