import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { roundMoney } from '../../../domain/decimals';
import { calculateBalance } from '../../../domain/invoices';
import { buildInsert } from '../../../services/sync';
import {
  useAppForm,
  useFormatter,
  useSaveAndClose,
} from '../../../shared/hooks';
import { zRefund, type Invoice, type Payment } from '../../../types';
import { usePostingDateSchema } from './usePostingDateSchema';

const refundSchema = zRefund.pick({ amount: true, date: true, method: true });

/** Refunds an overpayment of invoice, or reverses bouncedPayment in full. */
export function useRefundForm(
  invoice: Invoice,
  bouncedPayment: Payment | undefined,
) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const overpayment = calculateBalance(invoice).neg();
  const form = useAppForm(
    refundSchema.extend({ date: usePostingDateSchema(bouncedPayment?.date) }),
    {
      amount:
        bouncedPayment?.amount ??
        (overpayment.gt(0) ? roundMoney(overpayment) : null),
      date: useFormatter().today,
      method: bouncedPayment?.method ?? 'bank',
    },
  );
  const saveRefund = async (values: z.output<typeof refundSchema>) => {
    if (!bouncedPayment && overpayment.lt(values.amount)) {
      return form.setError('amount', {
        message: t('errors.refund_exceeds_overpayment'),
      });
    }
    const change = buildInsert('refunds', {
      ...values,
      invoice_id: invoice.id,
      payment_id: bouncedPayment?.id ?? null,
    });
    await saveAndClose([change], {
      group: { table: 'invoices', id: invoice.id },
      successMessage: t(
        bouncedPayment
          ? 'accounting.refund.reversalSuccess'
          : 'accounting.refund.success',
      ),
    });
  };
  return { form, saveRefund };
}
