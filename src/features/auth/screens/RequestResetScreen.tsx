import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestReset } from '../../../services/api/endpoints/auth.api';
import {
  Card,
  OnlineFormScreen,
  StepHeading,
} from '../../../shared/components';
import { useAppForm } from '../../../shared/hooks';
import { zEmail } from '../../../types';
import { AccountEmailField } from '../components/CredentialFields';
import { useAuthServer } from '../hooks/useAuthServer';
import type { AuthScreenProps } from '../utils/authParams';

const emailSchema = z.object({ email: zEmail });

export function RequestResetScreen({
  route,
  navigation,
}: AuthScreenProps<'RequestReset'>) {
  const { t } = useTranslation();
  const { api } = useAuthServer();
  const form = useAppForm(emailSchema, route.params);
  const sendCode = async ({ email }: z.output<typeof emailSchema>) => {
    await requestReset(api, email);
    // If the user has gone back meanwhile, replace would remove Sign in.
    if (navigation.isFocused()) {
      navigation.replace('RedeemCode', { purpose: 'reset', email });
    }
  };
  return (
    <OnlineFormScreen
      title={t('auth.reset.title')}
      form={form}
      submitLabel={t('auth.requestReset.submit')}
      onSubmit={sendCode}
    >
      <StepHeading
        icon="key-outline"
        title={t('auth.requestReset.heading')}
        message={t('auth.requestReset.message')}
      />
      <Card>
        <AccountEmailField
          control={form.control}
          name="email"
          enterKeyHint="done"
        />
      </Card>
    </OnlineFormScreen>
  );
}
