import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import type { Option } from '../../hooks/useEnumOptions';
import { Chip } from './Chip';

export interface ChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

interface ChipBarProps<Value extends string> extends ChoiceProps<Value> {
  /** Further Chips, before the options. */
  children?: ReactNode;
}

/** A scrolling row of filters that reaches the screen's edges from inside the gutter. */
export function ChipBar<Value extends string>({
  options,
  value,
  onChange,
  children,
}: ChipBarProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
