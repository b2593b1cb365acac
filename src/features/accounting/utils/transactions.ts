import type { TFunction } from 'i18next';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';
import type { Payment, Refund } from '../../../types';

/** Money that moved against an invoice, in either direction. */
export type Transaction = Payment | Refund;

export function isRefund(transaction: Transaction): transaction is Refund {
  return 'payment_id' in transaction;
}

export function getSignedAmount(transaction: Transaction): string {
  return isRefund(transaction) ? `-${transaction.amount}` : transaction.amount;
}

export function describeTransaction(
  transaction: Transaction,
  t: TFunction,
): { label: string; icon: IconName; tone: Tone } {
  if (!isRefund(transaction)) {
    return {
      label: t(`enums.PaymentMethod.${transaction.method}`),
      icon: transaction.method === 'card' ? 'card-outline' : 'cash-outline',
      tone: 'success',
    };
  }
  return transaction.payment_id
    ? {
        label: t('accounting.refund.reversalTitle'),
        icon: 'alert-circle-outline',
        tone: 'danger',
      }
    : {
        label: t('accounting.refund.label'),
        icon: 'arrow-undo-outline',
        tone: 'warning',
      };
}
