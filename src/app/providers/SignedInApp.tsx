import { use, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDefaultLanguage } from '../../features/settings';
import { InitialSyncScreen, useConflictToasts } from '../../features/sync';
import { LoadingBoundary } from '../../shared/components';
import {
  ReplicaIdentityContext,
  useAppSelector,
  useCompany,
  useCurrentUser,
  useSyncClient,
} from '../../shared/hooks';
import { AppNavigator } from '../navigation/AppNavigator';
import { navigationRef, NavigationRoot } from '../navigation/NavigationRoot';
import { LaunchScreen } from './LaunchScreen';
import { LocaleProvider } from './LocaleProvider';

const NEVER_SETTLED = new Promise<never>(() => undefined);

function openSyncScreen(): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Sync');
  }
}

export function SignedInApp() {
  const client = useSyncClient();
  // Each pull from the start brings a new permission table, which later pulls keep.
  const replicaIdentity = useAppSelector(({ replica: { checkpoint } }) =>
    checkpoint?.isComplete ? checkpoint.permissions : null,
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
  return (
    <LoadingBoundary
      fallback={replicaIdentity ? <LaunchScreen /> : <DownloadProgress />}
    >
      <ReplicaGate replicaIdentity={replicaIdentity} />
    </LoadingBoundary>
  );
}

function DownloadProgress() {
  return (
    <LocaleProvider>
      <NavigationRoot>
        <InitialSyncScreen />
      </NavigationRoot>
    </LocaleProvider>
  );
}

/** Suspends while there is no complete replica, as after a role change. Unlike unmounting, that keeps the open screens and their unsaved text. */
function ReplicaGate({ replicaIdentity }: { replicaIdentity: object | null }) {
  if (!replicaIdentity) {
    use(NEVER_SETTLED);
  }
  return (
    <ReplicaIdentityContext value={replicaIdentity}>
      <CompanyApp />
    </ReplicaIdentityContext>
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
