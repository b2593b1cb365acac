import { useTranslation } from 'react-i18next';
import {
  Card,
  CustomerField,
  DateField,
  FormScreen,
  Notice,
  NumberField,
  TextField,
} from '../../../shared/components';
import { useOpeningInvoiceForm } from '../hooks/useOpeningInvoiceForm';

export function OpeningInvoiceFormScreen() {
  const { t } = useTranslation();
  const { form, saveOpeningInvoice } = useOpeningInvoiceForm();
  const { control } = form;
  return (
    <FormScreen
      title={t('accounting.opening.title')}
      form={form}
      onSubmit={saveOpeningInvoice}
    >
      <Notice
        tone="primary"
        icon="information-circle-outline"
        message={t('accounting.opening.notice')}
      />
      <Card>
        <CustomerField control={control} name="customer_id" />
        <TextField
          control={control}
          name="opening_number"
          kind="code"
          label={t('fields.opening_number')}
        />
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={t('accounting.opening.amount')}
          hint={t('accounting.opening.amountHint')}
        />
        <DateField
          control={control}
          name="issue_date"
          label={t('fields.issue_date')}
        />
        <DateField
          control={control}
          name="due_date"
          isOptional
          label={t('fields.due_date')}
        />
      </Card>
    </FormScreen>
  );
}
