import { createContext, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { FAB_SIZE } from '../ui/Fab';
import { SyncRefreshControl } from './SyncRefreshControl';

/** Stops and resumes the nearest ScrollBody. On iOS, a native scroll takes over any touch that a child is handling. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(
  () => undefined,
);

interface ScrollBodyProps {
  /** Pulling down syncs. */
  isRefreshable?: boolean;
  hasFab?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's scrolling column of cards. */
export function ScrollBody({
  isRefreshable,
  hasFab,
  ref,
  children,
}: ScrollBodyProps) {
  const [isLocked, setIsLocked] = useState(false);
  const paddingBottom =
    useBottomInset() + spacing.xxxl + (hasFab ? FAB_SIZE : 0);
  return (
    <ScrollView
      ref={ref}
      scrollEnabled={!isLocked}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <ScrollLockContext value={setIsLocked}>{children}</ScrollLockContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
