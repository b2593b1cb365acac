import { useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
  type Metrics,
} from 'react-native-safe-area-context';
import type { DeviceServices } from '../../services/device';
import type { SessionManager } from '../../services/session/SessionManager';
import { ToastHost } from '../../shared/components';
import {
  DeviceServicesContext,
  SessionManagerContext,
} from '../../shared/hooks';
import {
  buildPaperTheme,
  ColorsContext,
  darkColors,
  lightColors,
} from '../../theme';
import { SessionGate } from './SessionGate';

export interface AppProvidersProps {
  services: DeviceServices;
  sessionManager: SessionManager;
  initialMetrics?: Metrics;
}

export function AppProviders({
  services,
  sessionManager,
  initialMetrics,
}: AppProvidersProps) {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const paperTheme = useMemo(() => buildPaperTheme(colors), [colors]);
  useEffect(() => {
    sessionManager.restoreSession();
    return () => {
      sessionManager.suspendSession();
    };
  }, [sessionManager]);
  return (
    <DeviceServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <SafeAreaProvider
          initialMetrics={initialMetrics ?? initialWindowMetrics}
          style={{ backgroundColor: colors.background }}
        >
          <ColorsContext value={colors}>
            <PaperThemeProvider theme={paperTheme}>
              {/* In landscape, Android's navigation bar and cutout are at the sides. */}
              <SafeAreaView edges={['left', 'right']} style={styles.content}>
                <SessionGate />
              </SafeAreaView>
              <ToastHost />
            </PaperThemeProvider>
          </ColorsContext>
        </SafeAreaProvider>
      </SessionManagerContext>
    </DeviceServicesContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
