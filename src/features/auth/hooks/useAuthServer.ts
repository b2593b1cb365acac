import { useMemo } from 'react';
import { useSessionManager, useSessionState } from '../../../shared/hooks';
import type { Session } from '../../../types';

/** The server that the signed-out screens call. serverUrl is empty until one is chosen. */
export function useAuthServer() {
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const isSignedOut = state.status === 'signedOut';
  const serverUrl = isSignedOut ? state.serverUrl : '';
  const api = useMemo(
    () => sessionManager.createClient(serverUrl),
    [sessionManager, serverUrl],
  );
  return {
    serverUrl,
    api,
    signOutReason: isSignedOut ? state.reason : undefined,
    expiredEmail: (isSignedOut && state.email) || null,
    startSession: (session: Session) =>
      sessionManager.startSession(serverUrl, session),
  };
}
