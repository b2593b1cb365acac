import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useRowSnapshot,
  useSaveChanges,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { zCustomer } from '../../../types';

const customerSchema = zCustomer.pick({
  name: true,
  type: true,
  phone: true,
  email: true,
  site_address: true,
  monthly_kwh: true,
});

export function useCustomerForm(customerId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const customer = useRowSnapshot('customers', customerId);
  const form = useAppForm(
    customerSchema.refine(values => values.phone || values.email, {
      path: ['phone'],
      message: t('customers.form.contactRequired'),
      when: () => true,
    }),
    {
      name: null,
      type: 'lead',
      phone: null,
      email: null,
      site_address: null,
      monthly_kwh: null,
      ...customer,
    },
  );
  const saveCustomer = async (values: z.output<typeof customerSchema>) => {
    const change = customer
      ? buildUpdate('customers', customer, values)
      : buildInsert('customers', values);
    if (await saveChanges([change], { successMessage: t('common.saved') })) {
      navigation.goBack();
    }
  };
  return { form, saveCustomer };
}
