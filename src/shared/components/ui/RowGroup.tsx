import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of ListRows or DetailRows. Each draws the divider above itself, and the first is clipped. */
export function RowGroup({ children }: RowGroupProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  rows: { marginTop: -1 },
});
