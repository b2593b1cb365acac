import { useMemo, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { useSyncClient } from '../../shared/hooks';

interface TabStoreProviderProps {
  isSelected: boolean;
  children: ReactNode;
}

/** A visited tab stays mounted. While another is selected, it ignores the store's updates, and it catches up on its return. */
export function TabStoreProvider({
  isSelected,
  children,
}: TabStoreProviderProps) {
  const { store } = useSyncClient();
  const silentStore = useMemo(
    () => ({ ...store, subscribe: () => () => undefined }),
    [store],
  );
  return (
    <StoreProvider store={isSelected ? store : silentStore}>
      {children}
    </StoreProvider>
  );
}
