import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDefaultLanguage } from '../../features/settings';
import { InitialSyncScreen, useConflictToasts } from '../../features/sync';
import { LoadingBoundary } from '../../shared/components';
import {
  useAppSelector,
  useCompany,
  useCurrentUser,
  useSyncClient,
} from '../../shared/hooks';
import { AppNavigator } from '../navigation/AppNavigator';
import { navigationRef, NavigationRoot } from '../navigation/NavigationRoot';
import { LaunchScreen } from './LaunchScreen';
import { LocaleProvider } from './LocaleProvider';

function openSyncScreen(): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Sync');
  }
}

export function SignedInApp() {
  const client = useSyncClient();
  const hasReplica = useAppSelector(
    state => state.replica.checkpoint?.isComplete === true,
  );
  useConflictToasts(openSyncScreen);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        client.reconnect();
      }
    });
    return () => subscription.remove();
  }, [client]);
  return hasReplica ? (
    <LoadingBoundary fallback={<LaunchScreen />}>
      <CompanyApp />
    </LoadingBoundary>
  ) : (
    <LocaleProvider>
      <NavigationRoot>
        <InitialSyncScreen />
      </NavigationRoot>
    </LocaleProvider>
  );
}

function CompanyApp() {
  useDefaultLanguage();
  return (
    <LocaleProvider company={useCompany()} language={useCurrentUser().language}>
      <AppNavigator />
    </LocaleProvider>
  );
}
