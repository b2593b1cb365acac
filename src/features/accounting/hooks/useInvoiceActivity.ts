import { useTranslation } from 'react-i18next';
import {
  findLockError,
  findPaymentDeleteError,
  isPaymentReversed,
} from '../../../domain/books';
import { buildDelete } from '../../../services/sync';
import {
  buildDeleteAction,
  type IconName,
  type MenuAction,
} from '../../../shared/components';
import {
  useCompany,
  useFormatter,
  usePermissions,
  useRowsBy,
  useSharePdf,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Tone } from '../../../theme';
import type { CreditNote, Invoice } from '../../../types';
import { getCreditNoteTitle } from '../utils/invoiceLabels';
import { compareLatestDateFirst } from '../utils/ordering';
import {
  describeTransaction,
  getSignedAmount,
  isRefund,
  type Transaction,
} from '../utils/transactions';
import { useConfirmedChange } from './useConfirmedChange';

export interface ActivityEntry {
  id: string;
  title: string;
  subtitle: string;
  value: string;
  icon: IconName;
  tone: Tone;
  actions: MenuAction[];
}

/** Returns the payments and refunds of invoice, and its credit notes, latest first. */
export function useInvoiceActivity(invoice: Invoice) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const company = useCompany();
  const navigation = useAppNavigation();
  const sharePdf = useSharePdf();
  const confirmChange = useConfirmedChange(invoice.id);
  const canWrite = usePermissions().can('delete', 'payments');
  const payments = useRowsBy('payments', 'invoice_id', invoice.id);
  const refunds = useRowsBy('refunds', 'invoice_id', invoice.id);
  const creditNotes = useRowsBy('credit_notes', 'invoice_id', invoice.id);

  const deleteTransaction = (transaction: Transaction) => {
    const table = isRefund(transaction) ? 'refunds' : 'payments';
    return confirmChange({
      change: buildDelete(table, transaction),
      errorCode: isRefund(transaction)
        ? findLockError(company, transaction.date)
        : findPaymentDeleteError(company, invoice, transaction, refunds),
      confirmation: {
        title: t(`accounting.activity.deleteTitle.${table}`, {
          amount: formatMoney(transaction.amount),
        }),
        message: t('accounting.activity.deleteMessage'),
        icon: 'trash-outline',
        tone: 'danger',
        confirmLabel: t('common.delete'),
      },
      successMessage: t('common.deleted'),
    });
  };

  const listActions = (transaction: Transaction): MenuAction[] => {
    const deleteAction = buildDeleteAction(
      () => deleteTransaction(transaction),
      t,
    );
    if (isRefund(transaction) || isPaymentReversed(transaction, refunds)) {
      return [deleteAction];
    }
    const onPress = () =>
      navigation.navigate('RefundForm', {
        invoiceId: invoice.id,
        paymentId: transaction.id,
      });
    return [
      {
        label: t('accounting.refund.markBounced'),
        icon: 'arrow-undo-outline',
        onPress,
      },
      deleteAction,
    ];
  };

  const buildTransactionEntry = (transaction: Transaction): ActivityEntry => {
    const { label, icon, tone } = describeTransaction(transaction, t);
    const detail = isRefund(transaction)
      ? t(`enums.PaymentMethod.${transaction.method}`)
      : transaction.reference;
    return {
      id: transaction.id,
      title: label,
      subtitle: joinLabels(formatDate(transaction.date), detail),
      value: formatMoney(getSignedAmount(transaction)),
      icon,
      tone,
      actions: canWrite ? listActions(transaction) : [],
    };
  };

  const buildCreditNoteEntry = (note: CreditNote): ActivityEntry => {
    const title = getCreditNoteTitle(note, t);
    const onPress = () => sharePdf(`/credit-notes/${note.id}/pdf`, title);
    return {
      id: note.id,
      title,
      subtitle: joinLabels(formatDate(note.date), note.reason),
      value: formatMoney(`-${note.total}`),
      icon: 'remove-circle-outline',
      tone: 'violet',
      actions: [
        { label: t('accounting.sharePdf'), icon: 'share-outline', onPress },
      ],
    };
  };

  return {
    transactionEntries: [...payments, ...refunds]
      .sort(compareLatestDateFirst)
      .map(buildTransactionEntry),
    creditNoteEntries: [...creditNotes]
      .sort(compareLatestDateFirst)
      .map(buildCreditNoteEntry),
  };
}
