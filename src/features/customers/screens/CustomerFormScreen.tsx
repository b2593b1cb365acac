import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  NumberField,
  SegmentField,
  TextField,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { useCustomerForm } from '../hooks/useCustomerForm';

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>) {
  const { t } = useTranslation();
  const customerId = route.params?.customerId;
  const { form, saveCustomer } = useCustomerForm(customerId);
  const { control } = form;
  return (
    <FormScreen
      title={t(
        customerId ? 'customers.form.editTitle' : 'customers.form.newTitle',
      )}
      form={form}
      onSubmit={saveCustomer}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('customers.fields.name')}
        />
        <SegmentField
          control={control}
          name="type"
          label={t('customers.fields.type')}
          options={useEnumOptions('CustomerType')}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('customers.fields.phone')}
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('customers.fields.email')}
        />
        <TextField
          control={control}
          name="site_address"
          isOptional
          label={t('customers.fields.site_address')}
        />
        <NumberField
          control={control}
          name="monthly_kwh"
          isOptional
          suffix="kWh"
          label={t('customers.fields.monthly_kwh')}
        />
      </Card>
    </FormScreen>
  );
}
