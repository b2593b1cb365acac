import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../navigation';
import { Screen, type ScreenLayoutProps } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FocusChainContext } from './focusChain';
import { useDiscardGuard } from './useDiscardGuard';

export interface FormScreenProps<
  Values extends FieldValues,
> extends ScreenLayoutProps {
  form: AppForm<Values>;
  submitLabel?: string;
  /** Receives valid values. It saves and then leaves through useCloseScreen, or calls form.setError. */
  onSubmit(values: Values): Promise<unknown>;
}

/** A scrolling form with its submit button in the footer, below any footer given. Leaving with edits asks first. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  footer,
  children,
  ...screenProps
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDirty, errors, submitCount } = useFormState({
    control: form.control,
  });
  const [inputRefs] = useState(() => new Set<never>());
  useDiscardGuard(isDirty);
  const submitForm = form.handleSubmit(values => onSubmit(values));

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {footer}
          {submitCount > 0 && Object.keys(errors).length > 0 && (
            <AppText variant="secondary" color="danger" align="center">
              {t('validation.summary')}
            </AppText>
          )}
          {/* A screen that is sliding away after its save must not save again. */}
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={() => navigation.isFocused() && submitForm()}
          />
        </>
      }
    >
      <FocusChainContext value={inputRefs}>
        <ScrollBody>{children}</ScrollBody>
      </FocusChainContext>
    </Screen>
  );
}
