import { useEffect } from 'react';
import { AppState } from 'react-native';
import { InitialSyncScreen } from '../../features/sync';
import { LoadingBoundary } from '../../shared/components';
import {
  useAppSelector,
  useCompany,
  useCurrentUser,
  useSyncClient,
} from '../../shared/hooks';
import { AppNavigator } from '../navigation/AppNavigator';
import { LaunchScreen } from './LaunchScreen';
import { LocaleProvider } from './LocaleProvider';

export function SignedInApp() {
  const client = useSyncClient();
  const hasReplica = useAppSelector(
    state => state.replica.checkpoint?.isComplete === true,
  );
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
      <InitialSyncScreen />
    </LocaleProvider>
  );
}

function CompanyApp() {
  return (
    <LocaleProvider company={useCompany()} language={useCurrentUser().language}>
      <AppNavigator />
    </LocaleProvider>
  );
}
