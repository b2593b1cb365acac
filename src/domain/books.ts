import Big from 'big.js';
import type {
  Company,
  ErrorCode,
  Invoice,
  LocalDate,
  Payment,
  Refund,
} from '../types';
import {
  calculateBalance,
  calculateNetPaid,
  isInvoicePosted,
} from './invoices';

// Each find...Error function returns the code with which the server would reject a change, or null.

export function findLockError(
  company: Pick<Company, 'books_locked_through'>,
  date: LocalDate | null,
): ErrorCode | null {
  const lockDate = company.books_locked_through;
  return lockDate && date && date <= lockDate ? 'books_locked' : null;
}

export function findVoidError(
  company: Company,
  invoice: Invoice,
): ErrorCode | null {
  if (Big(invoice.paid).gt(0)) {
    return 'invoice_has_payments';
  }
  if (Big(invoice.credited).gt(0)) {
    return 'invoice_has_credit_notes';
  }
  return findLockError(company, invoice.issue_date);
}

export function findPaymentError(
  invoice: Invoice | undefined,
  amount: string,
): ErrorCode | null {
  if (!invoice || !isInvoicePosted(invoice)) {
    return 'invoice_not_open';
  }
  return calculateBalance(invoice).lt(amount)
    ? 'payment_exceeds_balance'
    : null;
}

export function isPaymentReversed(
  payment: Payment,
  refunds: readonly Refund[],
): boolean {
  return refunds.some(refund => refund.payment_id === payment.id);
}

export function findPaymentDeleteError(
  company: Company,
  invoice: Invoice,
  payment: Payment,
  refunds: readonly Refund[],
): ErrorCode | null {
  const isRefunded =
    isPaymentReversed(payment, refunds) ||
    calculateNetPaid(invoice).lt(payment.amount);
  return (
    findLockError(company, payment.date) ??
    (isRefunded ? 'payment_refunded' : null)
  );
}

/** A voided opening invoice releases its number, so that a mistyped one can be entered again. */
export function isNumberInUse(
  invoices: readonly Invoice[],
  number: string,
): boolean {
  return invoices.some(
    invoice =>
      invoice.number === number &&
      (invoice.opening_number === null || invoice.status !== 'void'),
  );
}
