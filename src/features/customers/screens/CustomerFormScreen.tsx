import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  NumberField,
  SegmentField,
  SwitchField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { DuplicateNotice } from '../components/DuplicateNotice';
import { useCustomerForm } from '../hooks/useCustomerForm';

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>) {
  const { t } = useTranslation();
  const customerId = route.params?.customerId;
  const { form, customer, saveCustomer, canEditProfile, hidesBillingAddress } =
    useCustomerForm(customerId, route.params?.newCustomerId);
  const { control } = form;
  const typeOptions = useEnumOptions('CustomerType');
  const title = t(
    customerId ? 'customers.form.editTitle' : 'customers.form.newTitle',
  );
  if (customerId && !customer) {
    return <UnavailableScreen title={title} />;
  }
  if (!customerId && !canEditProfile) {
    return <UnavailableScreen title={title} reason="forbidden" />;
  }

  const billingFields = (
    <>
      <SwitchField
        control={control}
        name="isSameAsSite"
        label={t('customers.sameAsSite')}
        hint={t('customers.form.sameAsSiteHint')}
      />
      {!hidesBillingAddress && (
        <TextField
          control={control}
          name="billing_address"
          kind="name"
          multiline
          isOptional
          label={t('fields.billing_address')}
        />
      )}
    </>
  );
  if (!canEditProfile) {
    return (
      <FormScreen
        title={t('customers.editBillingAddress')}
        form={form}
        onSubmit={saveCustomer}
      >
        <Card title={customer?.name}>{billingFields}</Card>
      </FormScreen>
    );
  }
  return (
    <FormScreen title={title} form={form} onSubmit={saveCustomer}>
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('fields.name')}
        />
        <SegmentField
          control={control}
          name="type"
          label={t('fields.type')}
          options={typeOptions}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('fields.phone')}
          hint={t('customers.form.contactHint')}
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('fields.email')}
        />
        {!customer && <DuplicateNotice control={control} />}
      </Card>
      <Card title={t('customers.form.site')}>
        <TextField
          control={control}
          name="site_address"
          kind="name"
          multiline
          isOptional
          label={t('fields.site_address')}
        />
        <TextField
          control={control}
          name="roof_type"
          isOptional
          label={t('fields.roof_type')}
          placeholder={t('customers.form.roofPlaceholder')}
        />
        <NumberField
          control={control}
          name="monthly_kwh"
          isOptional
          suffix="kWh"
          label={t('fields.monthly_kwh')}
        />
      </Card>
      <Card title={t('customers.form.billing')}>{billingFields}</Card>
    </FormScreen>
  );
}
