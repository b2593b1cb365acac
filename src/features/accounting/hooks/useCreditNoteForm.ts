import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { roundMoney } from '../../../domain/decimals';
import {
  calculateCreditableSubtotal,
  calculateCreditTotals,
} from '../../../domain/invoices';
import { buildInsert } from '../../../services/sync';
import {
  useAppForm,
  useCloseScreen,
  useFormatter,
  useRowsBy,
} from '../../../shared/hooks';
import { zCreditNote, zPositiveAmount, type Invoice } from '../../../types';
import { useConfirmedChange } from './useConfirmedChange';
import { usePostingDateSchema } from './usePostingDateSchema';

const creditNoteSchema = zCreditNote.pick({
  subtotal: true,
  date: true,
  reason: true,
});

export function useCreditNoteForm(invoice: Invoice) {
  const { t } = useTranslation();
  const { formatMoney, today } = useFormatter();
  const closeScreen = useCloseScreen();
  const confirmChange = useConfirmedChange(invoice.id);
  const creditNotes = useRowsBy('credit_notes', 'invoice_id', invoice.id);
  const creditableSubtotal = calculateCreditableSubtotal(invoice, creditNotes);
  const form = useAppForm(
    creditNoteSchema.extend({ date: usePostingDateSchema(invoice.issue_date) }),
    {
      subtotal: null,
      date: today,
      reason: null,
    },
  );
  const typedSubtotal = useWatch({ control: form.control, name: 'subtotal' });
  const totals = calculateCreditTotals(
    invoice,
    creditNotes,
    zPositiveAmount.safeParse(typedSubtotal).data ?? '0',
  );

  const fillCreditableSubtotal = () =>
    form.setValue('subtotal', roundMoney(creditableSubtotal), {
      shouldDirty: true,
      shouldValidate: true,
    });
  const issueCreditNote = async (values: z.output<typeof creditNoteSchema>) => {
    if (creditableSubtotal.lt(values.subtotal)) {
      return form.setError('subtotal', {
        message: t('errors.credit_exceeds_invoice'),
      });
    }
    const isSaved = await confirmChange({
      change: buildInsert('credit_notes', {
        ...values,
        ...totals,
        invoice_id: invoice.id,
      }),
      confirmation: {
        title: t('accounting.credit.confirmTitle', {
          amount: formatMoney(totals.total),
        }),
        message: t('accounting.credit.confirmMessage'),
        icon: 'remove-circle-outline',
        confirmLabel: t('accounting.issue.confirm'),
      },
      successMessage: t('accounting.credit.success'),
    });
    if (isSaved) {
      closeScreen();
    }
  };
  return {
    form,
    totals,
    creditableSubtotal,
    fillCreditableSubtotal,
    issueCreditNote,
  };
}
