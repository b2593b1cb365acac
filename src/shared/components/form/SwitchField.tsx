import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing, useColors } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import type { FieldLabelProps, FieldProps } from './FieldFrame';

interface SwitchRowProps extends FieldLabelProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose label toggles it too. It is not bound to a form. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <AppText variant="strong">{label}</AppText>
        {hint && <AppText variant="secondary">{hint}</AppText>}
      </Touchable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.switchThumb}
        trackColor={{ true: colors.switchTrack, false: colors.inputOutline }}
      />
    </View>
  );
}

export function SwitchField<Draft extends FieldValues, Values>({
  control,
  name,
  ...rowProps
}: FieldProps<Draft, Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      {...rowProps}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  text: { flex: 1 },
});
