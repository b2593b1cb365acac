// Metro defers every other import until its first use, which is too late for the translations.
import './src/i18n';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import {
  AppProviders,
  type AppProvidersProps,
} from './src/app/providers/AppProviders';
import { FailureState } from './src/shared/components';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return <FailureState onRetry={resetErrorBoundary} />;
}

export function App(props: AppProvidersProps) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <AppProviders {...props} />
    </ErrorBoundary>
  );
}
