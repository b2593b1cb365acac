import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  usePermissions,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import { zCustomer } from '../../../types';
import { isBilledAtSite } from '../utils/addresses';

const customerSchema = zCustomer
  .pick({
    name: true,
    type: true,
    phone: true,
    email: true,
    site_address: true,
    billing_address: true,
    roof_type: true,
    monthly_kwh: true,
  })
  .extend({ isSameAsSite: z.boolean() });

export type CustomerValues = z.output<typeof customerSchema>;

export function useCustomerForm(
  customerId: string | undefined,
  newCustomerId: string | undefined,
) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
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
      billing_address: null,
      roof_type: null,
      monthly_kwh: null,
      ...customer,
      isSameAsSite: customer !== undefined && isBilledAtSite(customer),
    },
  );
  const [email, hidesBillingAddress] = useWatch({
    control: form.control,
    name: ['email', 'isSameAsSite'],
  });
  // The error for a missing contact is shown at phone, and typing an email resolves it too.
  useEffect(() => {
    if (email && form.getFieldState('phone').invalid) {
      form.trigger('phone');
    }
  }, [email, form]);

  const saveCustomer = async ({ isSameAsSite, ...fields }: CustomerValues) => {
    const values = isSameAsSite
      ? { ...fields, billing_address: fields.site_address }
      : fields;
    const change = customer
      ? buildUpdate('customers', customer, values)
      : buildInsert('customers', { ...values, id: newCustomerId });
    await saveAndClose([change], {
      nextRoute:
        customer || newCustomerId
          ? undefined
          : { name: 'CustomerDetail', params: { customerId: change.row.id } },
    });
  };

  return {
    form,
    customer,
    saveCustomer,
    canEditProfile: usePermissions().canAll('update', 'customers'),
    hidesBillingAddress,
  };
}
