import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  Notice,
  UnavailableScreen,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { Invoice, Payment } from '../../../types';
import { InvoiceAmountRows } from '../components/InvoiceAmountRows';
import { TransactionFields } from '../components/TransactionFields';
import { useRefundForm } from '../hooks/useRefundForm';
import { describeInvoice } from '../utils/invoiceLabels';

export function RefundFormScreen({ route }: ScreenProps<'RefundForm'>) {
  const { t } = useTranslation();
  const { invoiceId, paymentId } = route.params;
  const invoice = useRow('invoices', invoiceId);
  const payment = useRow('payments', paymentId);
  if (!invoice || (paymentId && !payment)) {
    return <UnavailableScreen title={t('accounting.refund.title')} />;
  }
  return <RefundForm invoice={invoice} bouncedPayment={payment} />;
}

interface RefundFormProps {
  invoice: Invoice;
  bouncedPayment: Payment | undefined;
}

function RefundForm({ invoice, bouncedPayment }: RefundFormProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { form, saveRefund } = useRefundForm(invoice, bouncedPayment);
  const { control } = form;
  return (
    <FormScreen
      title={t(
        bouncedPayment
          ? 'accounting.refund.reversalTitle'
          : 'accounting.refund.title',
      )}
      form={form}
      submitLabel={t(
        bouncedPayment ? 'accounting.refund.reverse' : 'accounting.refund.save',
      )}
      onSubmit={saveRefund}
    >
      <Card title={describeInvoice(invoice, t)}>
        <InvoiceAmountRows invoice={invoice} />
      </Card>
      {bouncedPayment ? (
        <>
          <Notice
            message={t('accounting.refund.reversalNotice', {
              amount: formatMoney(bouncedPayment.amount),
              date: formatDate(bouncedPayment.date),
            })}
          />
          <Card>
            <DateField
              control={control}
              name="date"
              label={t('accounting.refund.reversalDate')}
            />
          </Card>
        </>
      ) : (
        <Card>
          <TransactionFields form={form} />
        </Card>
      )}
    </FormScreen>
  );
}
