import type Big from 'big.js';
import { sumDecimals } from '../../../domain/decimals';
import {
  calculateBalance,
  calculateNetTotal,
  calculateRevenue,
  filterRevenueDocuments,
  isInvoiceOverdue,
  isInvoicePosted,
  isReceivable,
  type RevenueDocuments,
} from '../../../domain/invoices';
import { getMonthRange } from '../../../domain/periods';
import type { Invoice, LocalDate } from '../../../types';

export const INVOICE_FILTERS = [
  'all',
  'receivable',
  'overdue',
  'thisMonth',
  'draft',
  'paid',
  'void',
  'creditNotes',
] as const;

export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

/** The figure that a row shows. */
export type AmountKind = 'total' | 'balance' | 'subtotal';

export function filterDocuments(
  documents: RevenueDocuments,
  filter: InvoiceFilter,
  today: LocalDate,
): RevenueDocuments {
  const keepInvoices = (predicate: (invoice: Invoice) => boolean) => ({
    invoices: documents.invoices.filter(predicate),
    creditNotes: [],
  });
  switch (filter) {
    case 'all':
      return { ...documents, creditNotes: [] };
    case 'creditNotes':
      return { ...documents, invoices: [] };
    case 'thisMonth':
      return filterRevenueDocuments(documents, getMonthRange(today));
    case 'receivable':
      return keepInvoices(isReceivable);
    case 'overdue':
      return keepInvoices(invoice => isInvoiceOverdue(invoice, today));
    default:
      return keepInvoices(invoice => invoice.status === filter);
  }
}

/** Chooses the figure of each row so that the rows add up to the list's total. */
export function getAmountKind(filter: InvoiceFilter): AmountKind {
  if (filter === 'receivable' || filter === 'overdue') {
    return 'balance';
  }
  return filter === 'thisMonth' ? 'subtotal' : 'total';
}

/** documents are the result of filterDocuments with filter. */
export function calculateListTotal(
  documents: RevenueDocuments,
  filter: InvoiceFilter,
): Big {
  const { invoices, creditNotes } = documents;
  switch (filter) {
    case 'all':
      return sumDecimals(invoices.filter(isInvoicePosted), calculateNetTotal);
    case 'thisMonth':
      return calculateRevenue(documents);
    case 'receivable':
    case 'overdue':
      return sumDecimals(invoices, calculateBalance);
    default:
      return sumDecimals([...invoices, ...creditNotes], ({ total }) => total);
  }
}
