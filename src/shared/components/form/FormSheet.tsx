import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { AppForm } from '../../hooks/useAppForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FocusChainContext } from './focusChain';
import { useConfirmDiscard } from './useConfirmDiscard';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: AppForm<Values>;
  submitLabel?: string;
  /** Receives valid values. It saves and then closes the sheet, or calls form.setError. */
  onSubmit(values: Values): unknown;
  onClose(): void;
  /** Further buttons, below the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A short form in a bottom sheet. Dismissing it with edits asks first. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  footer,
  children,
}: FormSheetProps<Values>) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const [inputRefs] = useState(() => new Set<never>());
  const submitForm = form.handleSubmit(values => onSubmit(values));
  const dismissSheet = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
  return (
    <Sheet title={title} onClose={dismissSheet}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <FocusChainContext value={inputRefs}>{children}</FocusChainContext>
      </ScrollView>
      <View style={styles.footer}>
        <Button label={submitLabel ?? t('common.save')} onPress={submitForm} />
        {footer}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a focused field's outline inside the scroll view.
  fields: { gap: spacing.md, padding: 1 },
  footer: { gap: spacing.sm, marginTop: spacing.lg, marginBottom: spacing.sm },
});
