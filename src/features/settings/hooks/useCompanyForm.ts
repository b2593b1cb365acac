import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { buildUpdate } from '../../../services/sync';
import { regionSchema } from '../../../shared/components';
import {
  useAppForm,
  useCompany,
  useRows,
  useSaveAndClose,
} from '../../../shared/hooks';
import { zCompany } from '../../../types';

const companySchema = zCompany
  .pick({
    name: true,
    address: true,
    tax_id: true,
    payment_terms_days: true,
    payment_instructions: true,
    labour_rate: true,
  })
  .extend(regionSchema.shape);

export function useCompanyForm() {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const [company] = useState(useCompany());
  const isCurrencyLocked = useRows('invoices').some(
    invoice => invoice.status !== 'draft',
  );
  const form = useAppForm(
    companySchema.refine(
      ({ currency }) => !isCurrencyLocked || currency === company.currency,
      {
        path: ['currency'],
        message: t('errors.currency_locked'),
      },
    ),
    { labour_rate: null, ...company },
  );
  const saveCompany = async (values: z.output<typeof companySchema>) => {
    const change = buildUpdate('companies', company, values);
    await saveAndClose([change]);
  };
  return { form, saveCompany };
}
