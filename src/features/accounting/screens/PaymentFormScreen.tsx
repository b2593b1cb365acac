import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  Notice,
  NumberField,
  RecordField,
  SegmentField,
  TextField,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { InvoiceAmountRows } from '../components/InvoiceAmountRows';
import { usePaymentForm } from '../hooks/usePaymentForm';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>) {
  const { t } = useTranslation();
  const { form, invoice, invoiceOptions, fillBalance, savePayment } =
    usePaymentForm(route.params?.invoiceId);
  const { control } = form;
  return (
    <FormScreen
      title={t('accounting.payments.add')}
      form={form}
      submitLabel={t('accounting.payment.save')}
      onSubmit={savePayment}
    >
      <Card>
        <RecordField
          control={control}
          name="invoice_id"
          label={t('enums.TableName.invoices')}
          options={invoiceOptions}
          onPick={fillBalance}
        />
        {invoice && <InvoiceAmountRows invoice={invoice} />}
      </Card>
      {invoice?.status === 'paid' && (
        <Notice message={t('accounting.payment.alreadyPaid')} />
      )}
      <Card>
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={t('accounting.fields.amount')}
        />
        <DateField
          control={control}
          name="date"
          label={t('accounting.fields.date')}
        />
        <SegmentField
          control={control}
          name="method"
          label={t('accounting.fields.method')}
          options={useEnumOptions('PaymentMethod')}
        />
        <TextField
          control={control}
          name="reference"
          isOptional
          autoCorrect={false}
          label={t('accounting.fields.reference')}
        />
      </Card>
    </FormScreen>
  );
}
