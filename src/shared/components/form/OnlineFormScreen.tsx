import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { Notice } from '../ui/Notice';
import { FormScreen, type FormScreenProps } from './FormScreen';

/** A FormScreen whose onSubmit calls the server and may reject. The form stays as typed, and offers Retry. */
export function OnlineFormScreen<Values extends FieldValues>({
  onSubmit,
  submitLabel,
  ...screenProps
}: Omit<FormScreenProps<Values>, 'footer'>) {
  const { t } = useTranslation();
  const { submitValues, failureMessage, isRetryable } = useOnlineSubmit(
    screenProps.form,
    onSubmit,
  );
  return (
    <FormScreen
      {...screenProps}
      footer={
        failureMessage && <Notice tone="danger" message={failureMessage} />
      }
      submitLabel={isRetryable ? t('common.retry') : submitLabel}
      onSubmit={submitValues}
    />
  );
}
