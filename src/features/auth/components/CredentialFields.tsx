import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PasswordField,
  TextField,
  type FieldProps,
  type TextBoxOptions,
} from '../../../shared/components';

type CredentialFieldProps<Draft extends FieldValues, Values> = Pick<
  FieldProps<Draft, Values>,
  'control' | 'name'
> &
  TextBoxOptions;

/** The email that a password manager stores as the account's username. */
export function AccountEmailField<Draft extends FieldValues, Values>(
  props: CredentialFieldProps<Draft, Values>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      kind="email"
      autoComplete="email"
      textContentType="username"
      label={t('auth.email')}
      {...props}
    />
  );
}

export function NewPasswordField<Draft extends FieldValues, Values>(
  props: CredentialFieldProps<Draft, Values>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      enterKeyHint="done"
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      {...props}
    />
  );
}
