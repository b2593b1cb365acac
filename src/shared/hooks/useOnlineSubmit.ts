import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode, RequestError } from '../../services/api/RequestError';
import type { ErrorCode } from '../../types';
import type { AppForm, FormDraft } from './useAppForm';

const FIELDS_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_credentials: 'password',
  invalid_code: 'code',
};

function getErrorField(error: unknown): string | undefined {
  return error instanceof RequestError
    ? (FIELDS_BY_CODE[error.code] ?? error.field?.split('.').pop())
    : undefined;
}

/** Submits a form that calls the server and is not queued. A refusal appears at its field; any other failure is failureMessage. */
export function useOnlineSubmit<Values extends FieldValues>(
  form: AppForm<Values>,
  sendValues: (values: Values) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const [failureCode, setFailureCode] = useState<ErrorCode | null>(null);
  const submitValues = async (values: Values) => {
    setFailureCode(null);
    try {
      await sendValues(values);
    } catch (error) {
      const code = getErrorCode(error);
      const field = getErrorField(error);
      if (field && field in values) {
        form.setError(
          field as FieldPath<FormDraft<Values>>,
          { message: t(`errors.${code}`) },
          { shouldFocus: true },
        );
      } else {
        setFailureCode(code);
      }
    }
  };
  return {
    submitValues,
    failureMessage: failureCode && t(`errors.${failureCode}`),
    isRetryable:
      failureCode === 'unavailable' || failureCode === 'internal_error',
  };
}
