import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findDuplicateCustomer } from '../../../domain/customers';
import { Notice } from '../../../shared/components';
import { useRows, type AppForm } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { CustomerValues } from '../hooks/useCustomerForm';

interface DuplicateNoticeProps {
  control: AppForm<CustomerValues>['control'];
}

/** Links to the customer who already has the typed phone or email. It does not prevent saving. */
export function DuplicateNotice({ control }: DuplicateNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  // A snapshot, so that the saved customer does not match itself while the form closes.
  const [customers] = useState(useRows('customers'));
  const duplicate = findDuplicateCustomer(customers, { phone, email });
  if (!duplicate) {
    return null;
  }
  const { customer, field } = duplicate;
  return (
    <Notice
      icon="people-outline"
      message={t(`customers.form.duplicate.${field}`, { name: customer.name })}
      action={{
        label: t('customers.form.duplicate.view'),
        onPress: () =>
          navigation.push('CustomerDetail', { customerId: customer.id }),
      }}
    />
  );
}
