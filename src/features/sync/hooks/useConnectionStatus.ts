import { useAppSelector } from '../../../shared/hooks';

export type ConnectionStatus = 'online' | 'offline' | 'server' | 'storage';

/** Returns online, or the reason why the phone is not syncing. */
export function useConnectionStatus(): ConnectionStatus {
  return useAppSelector(({ connection }) =>
    connection.isOnline ? (connection.failure ?? 'online') : 'offline',
  );
}
