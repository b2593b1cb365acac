import {
  Suspense,
  useContext,
  useLayoutEffect,
  useReducer,
  type ComponentType,
  type ReactNode,
  Fragment,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { AppStore } from '../../../services/store/store';
import { SyncClientContext } from '../../hooks/contexts';
import { Skeleton } from '../ui/Skeleton';
import { FailureState } from './FailureState';

interface LoadingBoundaryProps {
  /** Wraps the skeleton and the error state. */
  Frame?: ComponentType<{ children: ReactNode }>;
  /** Replaces the skeleton. */
  fallback?: ReactNode;
  /** Replaces the error state. */
  renderFailure?(retry: () => void): ReactNode;
  children: ReactNode;
}

const getLoadCount = (store: AppStore) => store.getState().replica.loadCount;
const renderFailureState = (retry: () => void) => (
  <FailureState onRetry={retry} />
);

interface LoadListenerProps {
  store: AppStore;
  /** The count when the boundary last rendered. */
  loadCount: number;
  onLoad(): void;
}

/** Rendering a suspended boundary again on each load shows its content at once; React delays its own retry by up to 300 ms. */
function LoadListener({ store, loadCount, onLoad }: LoadListenerProps) {
  useLayoutEffect(() => {
    const checkLoadCount = () => {
      if (getLoadCount(store) !== loadCount) {
        onLoad();
      }
    };
    checkLoadCount();
    return store.subscribe(checkLoadCount);
  }, [store, loadCount, onLoad]);
  return null;
}

/** Shows a skeleton while its children load tables, and an error with Retry if they fail. */
export function LoadingBoundary({
  Frame = Fragment,
  fallback,
  renderFailure = renderFailureState,
  children,
}: LoadingBoundaryProps) {
  const client = useContext(SyncClientContext);
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const renderFramedFailure = ({
    resetErrorBoundary,
  }: {
    resetErrorBoundary(): void;
  }) => <Frame>{renderFailure(resetErrorBoundary)}</Frame>;
  return (
    <ErrorBoundary
      fallbackRender={renderFramedFailure}
      onReset={() => client?.replica.clearFailedLoads()}
    >
      <Suspense
        fallback={
          <>
            {client && (
              <LoadListener
                store={client.store}
                loadCount={getLoadCount(client.store)}
                onLoad={renderAgain}
              />
            )}
            <Frame>{fallback ?? <Skeleton />}</Frame>
          </>
        }
      >
        {children}
      </Suspense>
    </ErrorBoundary>
  );
}
