import type { NavigationState } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { LoadingBoundary, Screen, ScrollBody } from '../../shared/components';
import { TabStoreProvider } from './TabStoreProvider';

interface LayoutProps {
  children: ReactNode;
}

interface TabLayoutProps extends LayoutProps {
  route: { key: string };
}

function UntitledScreen({ children }: LayoutProps) {
  return (
    <Screen title="">
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

/** Gives every screen its loading and error states. */
export function renderScreenLayout({ children }: LayoutProps) {
  return <LoadingBoundary Frame={UntitledScreen}>{children}</LoadingBoundary>;
}

/** useNavigationState would do, but it lags when a tab is selected through the stack's params. */
const SelectedTabKeyContext = createContext('');

export function renderTabNavigatorLayout({
  state,
  children,
}: LayoutProps & { state: NavigationState }) {
  return (
    <SelectedTabKeyContext value={state.routes[state.index].key}>
      {children}
    </SelectedTabKeyContext>
  );
}

function TabLayout({ route, children }: TabLayoutProps) {
  const isSelected = useContext(SelectedTabKeyContext) === route.key;
  return (
    <TabStoreProvider isSelected={isSelected}>
      {renderScreenLayout({ children })}
    </TabStoreProvider>
  );
}

export function renderTabLayout(props: TabLayoutProps) {
  return <TabLayout {...props} />;
}
