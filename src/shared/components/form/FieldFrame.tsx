import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';

export interface FieldLabelProps {
  label: string;
  /** Adds "(optional)" to the visible label. */
  isOptional?: boolean;
  hint?: string;
}

/** The props of every form field. */
export interface FieldProps<
  Draft extends FieldValues,
  Values,
> extends FieldLabelProps {
  control: Control<Draft, unknown, Values>;
  name: FieldPath<Draft>;
}

interface FieldFrameProps extends FieldLabelProps {
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldFrameProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="label">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && <AppText variant="secondary">{hint}</AppText>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
