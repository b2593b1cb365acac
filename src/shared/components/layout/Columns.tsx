import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';

interface ColumnsProps {
  gap?: number;
  children: ReactNode;
}

/** Lays buttons, fields or tiles side by side in equal widths. */
export function Columns({ gap = spacing.md, children }: ColumnsProps) {
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch' },
  column: { flex: 1, minWidth: 0 },
});
