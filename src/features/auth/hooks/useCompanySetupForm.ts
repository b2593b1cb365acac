import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { setUpCompany } from '../../../services/api/endpoints/auth.api';
import { regionSchema } from '../../../shared/components';
import { useAppForm, useFormatter, useLanguage } from '../../../shared/hooks';
import { zEmail, zName } from '../../../types';
import { buildPasswordSchema } from '../utils/passwordSchema';
import { useAuthServer } from './useAuthServer';

function buildSetupSchema(t: TFunction) {
  return regionSchema.extend({
    name: zName,
    userName: zName,
    email: zEmail,
    password: buildPasswordSchema(t),
  });
}

type SetupValues = z.output<ReturnType<typeof buildSetupSchema>>;

export function useCompanySetupForm() {
  const { t } = useTranslation();
  const { api, startSession } = useAuthServer();
  const language = useLanguage();
  // With no company yet, the formatter holds the device's settings.
  const { currency, timeZone } = useFormatter();
  const form = useAppForm(buildSetupSchema(t), {
    name: null,
    currency,
    tax_rate: null,
    time_zone: timeZone,
    userName: null,
    email: null,
    password: null,
  });
  const createCompany = async ({
    userName,
    email,
    password,
    ...company
  }: SetupValues) => {
    const user = { name: userName, email, password, language };
    await startSession(await setUpCompany(api, { company, user }));
  };
  return { form, createCompany };
}
