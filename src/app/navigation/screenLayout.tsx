import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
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

function TabLayout({ route, children }: TabLayoutProps) {
  const isSelected = useNavigationState(
    state => state.routes[state.index].key === route.key,
  );
  return (
    <TabStoreProvider isSelected={isSelected}>
      {renderScreenLayout({ children })}
    </TabStoreProvider>
  );
}

export function renderTabLayout(props: TabLayoutProps) {
  return <TabLayout {...props} />;
}
