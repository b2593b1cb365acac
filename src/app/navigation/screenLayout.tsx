import type { ReactNode } from 'react';
import { LoadingBoundary, Screen, ScrollBody } from '../../shared/components';

interface LayoutProps {
  children: ReactNode;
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
