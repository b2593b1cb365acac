import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps {
  /** Replaces the rows when there are none. */
  emptyMessage?: string;
  children: ReactNode;
}

/** A card of ListRows or DetailRows. Each draws the divider above itself, and the first is clipped. */
export function RowGroup({ emptyMessage, children }: RowGroupProps) {
  if (emptyMessage && Children.count(children) === 0) {
    return (
      <Card>
        <AppText color="secondaryText">{emptyMessage}</AppText>
      </Card>
    );
  }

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
