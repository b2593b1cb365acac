import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestReset } from '../../../services/api/endpoints/auth.api';
import {
  Card,
  OnlineFormScreen,
  StepHeading,
} from '../../../shared/components';
import { useAppForm, useCloseScreen } from '../../../shared/hooks';
import { zEmail } from '../../../types';
import { AccountEmailField } from '../components/CredentialFields';
import { useAuthServer } from '../hooks/useAuthServer';
import type { AuthParams, AuthScreenProps } from '../utils/authParams';

const emailSchema = z.object({ email: zEmail });

export function RequestResetScreen({ route }: AuthScreenProps<'RequestReset'>) {
  const { t } = useTranslation();
  const { api } = useAuthServer();
  const closeScreen = useCloseScreen<{
    name: 'RedeemCode';
    params: AuthParams['RedeemCode'];
  }>();
  const form = useAppForm(emailSchema, route.params);
  const sendCode = async ({ email }: z.output<typeof emailSchema>) => {
    await requestReset(api, email);
    closeScreen({ name: 'RedeemCode', params: { purpose: 'reset', email } });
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
