import { useTranslation } from 'react-i18next';
import { isInvoicePosted } from '../../../domain/invoices';
import {
  Button,
  Card,
  DateField,
  FormScreen,
  NumberField,
  SalesTotals,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { Invoice } from '../../../types';
import { InvoiceAmountRows } from '../components/InvoiceAmountRows';
import { useCreditNoteForm } from '../hooks/useCreditNoteForm';
import { describeInvoice } from '../utils/invoiceLabels';

export function CreditNoteFormScreen({ route }: ScreenProps<'CreditNoteForm'>) {
  const { t } = useTranslation();
  const invoice = useRow('invoices', route.params.invoiceId);
  return invoice && isInvoicePosted(invoice) ? (
    <CreditNoteForm invoice={invoice} />
  ) : (
    <UnavailableScreen title={t('accounting.credit.title')} />
  );
}

interface CreditNoteFormProps {
  invoice: Invoice;
}

function CreditNoteForm({ invoice }: CreditNoteFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const {
    form,
    totals,
    creditableSubtotal,
    fillCreditableSubtotal,
    issueCreditNote,
  } = useCreditNoteForm(invoice);
  const { control } = form;
  return (
    <FormScreen
      title={t('accounting.credit.title')}
      form={form}
      submitLabel={t('accounting.credit.submit')}
      onSubmit={issueCreditNote}
    >
      <Card title={describeInvoice(invoice, t)}>
        <InvoiceAmountRows invoice={invoice} />
      </Card>
      <Card>
        <NumberField
          control={control}
          name="subtotal"
          kind="money"
          label={t('accounting.fields.netAmount')}
        />
        <Button
          variant="secondary"
          label={t('accounting.credit.fillAll', {
            amount: formatMoney(creditableSubtotal),
          })}
          onPress={fillCreditableSubtotal}
        />
        <SalesTotals totals={totals} taxRate={invoice.tax_rate} />
      </Card>
      <Card>
        <DateField control={control} name="date" label={t('fields.date')} />
        <TextField
          control={control}
          name="reason"
          isOptional
          multiline
          label={t('fields.reason')}
        />
      </Card>
    </FormScreen>
  );
}
