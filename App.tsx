// Metro defers every other import until its first use, which is too late for the translations.
import './src/i18n';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import {
  AppProviders,
  type AppProvidersProps,
} from './src/app/providers/AppProviders';
import { FailureState } from './src/shared/components';
import { lightColors } from './src/theme';

/** Outside the providers the light theme applies, whatever the colour of the native window. */
function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <View style={styles.crashScreen}>
      <FailureState onRetry={resetErrorBoundary} />
    </View>
  );
}

export function App(props: AppProvidersProps) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <AppProviders {...props} />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  crashScreen: { flex: 1, backgroundColor: lightColors.background },
});
