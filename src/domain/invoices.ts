import Big from 'big.js';
import type { CreditNote, Invoice, InvoiceStatus, LocalDate } from '../types';
import { cacheByIdentity } from './collections';
import { addDays } from './dates';
import { roundMoney, sumDecimals } from './decimals';
import { isInRange, type DateRange } from './periods';
import { calculatePercentOf, type Totals } from './totals';

type InvoiceAmounts = Pick<Invoice, 'total' | 'credited' | 'paid' | 'refunded'>;

/** A posted invoice is in the books: neither a draft nor void. */
export function isInvoicePosted(invoice: Invoice): boolean {
  return invoice.status !== 'draft' && invoice.status !== 'void';
}

export function calculateNetTotal(invoice: InvoiceAmounts): Big {
  return Big(invoice.total).minus(invoice.credited);
}

export function calculateNetPaid(invoice: InvoiceAmounts): Big {
  return Big(invoice.paid).minus(invoice.refunded);
}

/** Returns what the customer still owes. It is negative when a refund is due. */
export const calculateBalance = cacheByIdentity((invoice: InvoiceAmounts) =>
  calculateNetTotal(invoice).minus(calculateNetPaid(invoice)),
);

export function calculatePostedStatus(invoice: InvoiceAmounts): InvoiceStatus {
  if (calculateBalance(invoice).lte(0)) {
    return 'paid';
  }
  return calculateNetPaid(invoice).gt(0) ? 'part_paid' : 'issued';
}

export function isInvoiceUnpaid(invoice: Invoice): boolean {
  return invoice.status === 'issued' || invoice.status === 'part_paid';
}

export function isInvoiceOverdue(invoice: Invoice, today: LocalDate): boolean {
  return (
    isInvoiceUnpaid(invoice) &&
    invoice.due_date !== null &&
    invoice.due_date < today
  );
}

/** True if invoice contributes to receivables, which a refund due reduces. */
export function isReceivable(invoice: Invoice): boolean {
  // Most invoices are paid in full, which needs no arithmetic to tell.
  const isSettled =
    invoice.paid === invoice.total && invoice.refunded === invoice.credited;
  return (
    !isSettled && isInvoicePosted(invoice) && !calculateBalance(invoice).eq(0)
  );
}

/** The text spares sumDecimals its slow path. Cached, since each pull sums the same invoices again. */
const getReceivableAmount = cacheByIdentity((invoice: Invoice) =>
  isReceivable(invoice) ? calculateBalance(invoice).toFixed() : '0',
);

export function calculateReceivables(
  invoices: readonly Invoice[],
  today: LocalDate,
): { total: Big; overdue: Big } {
  return {
    total: sumDecimals(invoices, getReceivableAmount),
    overdue: sumDecimals(
      invoices.filter(invoice => isInvoiceOverdue(invoice, today)),
      getReceivableAmount,
    ),
  };
}

/** True if invoice counts toward revenue and tax, which an opening invoice does not. */
function isRevenueInvoice(invoice: Invoice): boolean {
  return isInvoicePosted(invoice) && invoice.opening_number === null;
}

export function isRevenueInRange(invoice: Invoice, range: DateRange): boolean {
  return isInRange(invoice.issue_date, range) && isRevenueInvoice(invoice);
}

export interface RevenueDocuments {
  invoices: readonly Invoice[];
  creditNotes: readonly CreditNote[];
}

/** Returns the documents that make up the revenue of range. */
export function filterRevenueDocuments(
  { invoices, creditNotes }: RevenueDocuments,
  range: DateRange,
): RevenueDocuments {
  return {
    invoices: invoices.filter(invoice => isRevenueInRange(invoice, range)),
    creditNotes: creditNotes.filter(note => isInRange(note.date, range)),
  };
}

export function sumSubtotals(documents: readonly { subtotal: string }[]): Big {
  return sumDecimals(documents, document => document.subtotal);
}

export function calculateRevenue({
  invoices,
  creditNotes,
}: RevenueDocuments): Big {
  return sumSubtotals(invoices.filter(isRevenueInvoice)).minus(
    sumSubtotals(creditNotes),
  );
}

/** Returns the dates that draft receives when it is issued on today. */
export function calculateIssueDates(
  draft: Pick<Invoice, 'issue_date' | 'due_date'>,
  today: LocalDate,
  paymentTermsDays: number,
): { issue_date: LocalDate; due_date: LocalDate } {
  const issueDate =
    draft.issue_date && draft.issue_date < today ? draft.issue_date : today;
  return {
    issue_date: issueDate,
    due_date: draft.due_date ?? addDays(issueDate, paymentTermsDays),
  };
}

/** Returns the part of invoice's subtotal that creditNotes have not taken. */
export function calculateCreditableSubtotal(
  invoice: Totals,
  creditNotes: readonly Totals[],
): Big {
  return Big(invoice.subtotal).minus(sumSubtotals(creditNotes));
}

/**
 * Returns the totals of a further credit of subtotal. Rounding never credits more tax than was
 * charged, and the credit that reaches the invoice's subtotal takes all that remains.
 */
export function calculateCreditTotals(
  invoice: Totals & Pick<Invoice, 'tax_rate'>,
  creditNotes: readonly Totals[],
  subtotal: string,
): Totals {
  const remainingTax = Big(invoice.tax).minus(
    sumDecimals(creditNotes, note => note.tax),
  );
  const proportionalTax = calculatePercentOf(subtotal, invoice.tax_rate);
  const isFinalCredit = calculateCreditableSubtotal(invoice, creditNotes).eq(
    subtotal,
  );
  const tax =
    isFinalCredit || remainingTax.lt(proportionalTax)
      ? roundMoney(remainingTax)
      : proportionalTax;
  return {
    subtotal: roundMoney(subtotal),
    tax,
    total: roundMoney(Big(subtotal).plus(tax)),
  };
}
