import {
  Suspense,
  useContext,
  useSyncExternalStore,
  type ComponentType,
  type ReactNode,
  Fragment,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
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

const subscribeToNothing = () => () => undefined;
const renderFailureState = (retry: () => void) => (
  <FailureState onRetry={retry} />
);

/** Shows a skeleton while its children load tables, and an error with Retry if they fail. */
export function LoadingBoundary({
  Frame = Fragment,
  fallback,
  renderFailure = renderFailureState,
  children,
}: LoadingBoundaryProps) {
  const client = useContext(SyncClientContext);
  // Rendering again on each load shows the content at once; React delays its own retry by up to 300 ms.
  useSyncExternalStore(
    client?.store.subscribe ?? subscribeToNothing,
    () => client?.store.getState().replica.loadCount,
  );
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
      <Suspense fallback={<Frame>{fallback ?? <Skeleton />}</Frame>}>
        {children}
      </Suspense>
    </ErrorBoundary>
  );
}
