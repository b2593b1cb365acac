import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { findPaymentError } from '../../../domain/books';
import { roundMoney } from '../../../domain/decimals';
import {
  calculateBalance,
  isInvoicePosted,
  isInvoiceUnpaid,
} from '../../../domain/invoices';
import { buildInsert, type RowQuery } from '../../../services/sync';
import type { SheetOption } from '../../../shared/components';
import {
  useAppForm,
  useFormatter,
  useRowLookup,
  useRows,
  useSaveAndClose,
} from '../../../shared/hooks';
import { zPayment, type Invoice } from '../../../types';
import { describeInvoice } from '../utils/invoiceLabels';
import { compareInvoices } from '../utils/ordering';
import { usePostingDateSchema } from './usePostingDateSchema';

const paymentSchema = zPayment.pick({
  invoice_id: true,
  amount: true,
  date: true,
  method: true,
  reference: true,
});

const UNPAID_INVOICES_FIRST: RowQuery<'invoices'> = {
  filter: isInvoicePosted,
  compare: (first, second) =>
    Number(isInvoiceUnpaid(second)) - Number(isInvoiceUnpaid(first)) ||
    compareInvoices(first, second),
};

function getDefaultAmount(invoice: Invoice | undefined): string | null {
  return invoice && isInvoiceUnpaid(invoice)
    ? roundMoney(calculateBalance(invoice))
    : null;
}

function useInvoiceOptions(): SheetOption[] {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const invoices = useRows('invoices', UNPAID_INVOICES_FIRST);
  return useMemo(() => {
    const paidLabel = t('enums.InvoiceStatus.paid');
    return invoices.map(invoice => ({
      value: invoice.id,
      label: describeInvoice(invoice, t),
      description: isInvoiceUnpaid(invoice)
        ? t('accounting.payment.amountDue', {
            amount: formatMoney(calculateBalance(invoice)),
          })
        : paidLabel,
    }));
  }, [invoices, formatMoney, t]);
}

export function usePaymentForm(initialInvoiceId: string | undefined) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const getInvoice = useRowLookup('invoices');
  const form = useAppForm(
    paymentSchema.extend({ date: usePostingDateSchema() }),
    {
      invoice_id: initialInvoiceId ?? null,
      amount: getDefaultAmount(getInvoice(initialInvoiceId)),
      date: useFormatter().today,
      method: 'bank',
      reference: null,
    },
  );
  const invoice = getInvoice(
    useWatch({ control: form.control, name: 'invoice_id' }),
  );
  const { isSubmitting, isSubmitSuccessful } = form.formState;

  const fillBalance = (invoiceId: string | null) => {
    form.setValue('amount', getDefaultAmount(getInvoice(invoiceId)));
    form.clearErrors('amount');
  };
  const savePayment = async (values: z.output<typeof paymentSchema>) => {
    const errorCode = findPaymentError(invoice, values.amount);
    if (errorCode) {
      return form.setError('amount', { message: t(`errors.${errorCode}`) });
    }
    await saveAndClose([buildInsert('payments', values)], {
      group: { table: 'invoices', id: values.invoice_id },
      successMessage: t('accounting.payment.success'),
    });
  };
  return {
    form,
    invoice,
    // The payment being saved may itself settle the invoice while the screen closes.
    isAlreadyPaid:
      invoice?.status === 'paid' && !isSubmitting && !isSubmitSuccessful,
    invoiceOptions: useInvoiceOptions(),
    fillBalance,
    savePayment,
  };
}
