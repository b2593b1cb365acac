import { createContext, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Adds delta to the number of open Overlays. */
export const OverlayCountContext = createContext<(delta: 1 | -1) => void>(
  () => undefined,
);

interface OverlayHostProps {
  children: ReactNode;
}

/** Draws Overlays above children, which screen readers skip while one is open. */
export function OverlayHost({ children }: OverlayHostProps) {
  const [overlayCount, addToCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={addToCount}>
      <Portal.Host>
        {/* A flattened view would be created, and the native screens reparented, whenever isCovered changes. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
