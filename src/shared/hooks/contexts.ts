import {
  createContext,
  useContext,
  useSyncExternalStore,
  type Context,
} from 'react';
import { useSelector } from 'react-redux';
import type { DeviceServices } from '../../services/device';
import type {
  SessionManager,
  SessionState,
} from '../../services/session/SessionManager';
import type { AppState } from '../../services/store/store';
import type { SyncClient } from '../../services/sync/SyncClient';
import type { Formatter } from '../utils/Formatter';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);
export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SyncClientContext = createContext<SyncClient | null>(null);
/** Its value changes when the replica has been erased and pulled again. */
export const ReplicaIdentityContext = createContext<object | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(
      'The component is rendered outside the provider of a context that it requires',
    );
  }
  return value;
}

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext);
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext);
}

export function useSessionState(): SessionState {
  const sessionManager = useSessionManager();
  return useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );
}

/** The caller renders again after the replica is replaced, so that it loads its tables again. */
export function useSyncClient(): SyncClient {
  useContext(ReplicaIdentityContext);
  return useRequiredContext(SyncClientContext);
}

/** The formatter changes with the language, the company's settings and the company's date. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}

export const useAppSelector = useSelector.withTypes<AppState>();
