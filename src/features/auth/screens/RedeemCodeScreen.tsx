import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  OnlineFormScreen,
  TextField,
  StepHeading,
} from '../../../shared/components';
import {
  AccountEmailField,
  NewPasswordField,
} from '../components/CredentialFields';
import { useRedeemCodeForm } from '../hooks/useRedeemCodeForm';
import type { AuthScreenProps } from '../utils/authParams';

/** Takes the code of a password reset or an invite, with a new password, and signs in. */
export function RedeemCodeScreen({ route }: AuthScreenProps<'RedeemCode'>) {
  const { t } = useTranslation();
  const { purpose, email } = route.params;
  const { form, redeemCode, resendResetCode } = useRedeemCodeForm(email);
  const isInvite = purpose === 'invite';
  return (
    <OnlineFormScreen
      title={t(`auth.${purpose}.title`)}
      form={form}
      submitLabel={t(`auth.${purpose}.submit`)}
      onSubmit={redeemCode}
    >
      <StepHeading
        icon={isInvite ? 'people-outline' : 'mail-unread-outline'}
        title={t(`auth.${purpose}.heading`)}
        message={t(`auth.${purpose}.message`, { email })}
      />
      <Card>
        {isInvite && <AccountEmailField control={form.control} name="email" />}
        <TextField
          control={form.control}
          name="code"
          kind="code"
          autoComplete="one-time-code"
          placeholder="XXXX-XXXX"
          label={t('auth.code')}
        />
        <NewPasswordField control={form.control} name="password" />
      </Card>
      {!isInvite && email !== null && (
        <Button
          variant="text"
          label={t('auth.reset.resend')}
          onPress={() => resendResetCode(email)}
        />
      )}
    </OnlineFormScreen>
  );
}
