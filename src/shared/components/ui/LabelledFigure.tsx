import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from './AppText';

interface LabelledFigureProps {
  label: string;
  value: string;
  variant?: 'figure' | 'display';
  /** Badges at the right, which wrap below a long value. */
  children?: ReactNode;
}

/** The main figure of a card. Screen readers read it together with its label. */
export function LabelledFigure({
  label,
  value,
  variant = 'figure',
  children,
}: LabelledFigureProps) {
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.figure}
      >
        <AppText variant="secondary">{label}</AppText>
        <AppText variant={variant}>{value}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
});
