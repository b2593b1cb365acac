import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ConfirmProvider } from '../../shared/components';
import type { StackParams } from '../../shared/navigation';
import { buildNavigationTheme, useColors } from '../../theme';

/** Navigates from outside the component tree. */
export const navigationRef = createNavigationContainerRef<StackParams>();

interface NavigationRootProps {
  children: ReactNode;
}

export function NavigationRoot({ children }: NavigationRootProps) {
  const colors = useColors();
  const theme = useMemo(() => buildNavigationTheme(colors), [colors]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </NavigationContainer>
  );
}
