import { useAppSelector } from './contexts';

/** True if the phone has no connection, or the latest sync could not reach the server. */
export function useIsOffline(): boolean {
  return useAppSelector(
    ({ connection }) => !connection.isOnline || connection.failure === 'server',
  );
}
