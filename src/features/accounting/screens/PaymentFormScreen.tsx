import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  Notice,
  RecordField,
  TextField,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { InvoiceAmountRows } from '../components/InvoiceAmountRows';
import { TransactionFields } from '../components/TransactionFields';
import { usePaymentForm } from '../hooks/usePaymentForm';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>) {
  const { t } = useTranslation();
  const {
    form,
    invoice,
    invoiceOptions,
    isAlreadyPaid,
    fillBalance,
    savePayment,
  } = usePaymentForm(route.params?.invoiceId);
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
      {isAlreadyPaid && (
        <Notice message={t('accounting.payment.alreadyPaid')} />
      )}
      <Card>
        <TransactionFields form={form} />
        <TextField
          control={control}
          name="reference"
          isOptional
          autoCorrect={false}
          label={t('fields.reference')}
        />
      </Card>
    </FormScreen>
  );
}
