import { Provider as StoreProvider } from 'react-redux';
import { AuthNavigator } from '../../features/auth';
import { UnreadableStorageScreen } from '../../features/sync';
import {
  SyncClientContext,
  useSessionManager,
  useSessionState,
} from '../../shared/hooks';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { LaunchScreen } from './LaunchScreen';
import { LocaleProvider } from './LocaleProvider';
import { SignedInApp } from './SignedInApp';

export function SessionGate() {
  const sessionManager = useSessionManager();
  const session = useSessionState();
  switch (session.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'unreadable':
      return (
        <LocaleProvider>
          <UnreadableStorageScreen
            onRetry={() => sessionManager.restoreSession()}
          />
        </LocaleProvider>
      );
    case 'signedOut':
      return (
        <LocaleProvider>
          <NavigationRoot>
            <AuthNavigator />
          </NavigationRoot>
        </LocaleProvider>
      );
    case 'signedIn':
      return (
        <SyncClientContext value={session.client}>
          <StoreProvider store={session.client.store}>
            <SignedInApp />
          </StoreProvider>
        </SyncClientContext>
      );
  }
}
