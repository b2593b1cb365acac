import { useCallback, useMemo } from 'react';
import { calculateReceivables } from '../../../domain/invoices';
import type { RowQuery } from '../../../services/sync';
import {
  useFormatter,
  useRowLookup,
  useRows,
  useSearchedRows,
} from '../../../shared/hooks';
import type { CreditNote, Invoice } from '../../../types';
import {
  calculateListTotal,
  filterDocuments,
  type InvoiceFilter,
} from '../utils/invoiceFilters';
import { compareInvoices, compareLatestDateFirst } from '../utils/ordering';

const INVOICE_QUERY: RowQuery<'invoices'> = { compare: compareInvoices };
const CREDIT_NOTE_QUERY: RowQuery<'credit_notes'> = {
  compare: compareLatestDateFirst,
};

/** Returns the invoices whose number, customer or total matches query. */
export function useSearchedInvoices(
  invoices: readonly Invoice[],
  query: string,
): readonly Invoice[] {
  const getCustomer = useRowLookup('customers');
  const listInvoiceTerms = useCallback(
    (invoice: Invoice) => [
      invoice.number,
      invoice.bill_to_name,
      getCustomer(invoice.customer_id)?.name,
      invoice.total,
    ],
    [getCustomer],
  );
  return useSearchedRows(invoices, query, listInvoiceTerms);
}

export function useInvoiceList(filter: InvoiceFilter, query: string) {
  const { today } = useFormatter();
  const allInvoices = useRows('invoices', INVOICE_QUERY);
  const allCreditNotes = useRows('credit_notes', CREDIT_NOTE_QUERY);
  const getInvoice = useRowLookup('invoices');
  const documents = useMemo(
    () =>
      filterDocuments(
        { invoices: allInvoices, creditNotes: allCreditNotes },
        filter,
        today,
      ),
    [allInvoices, allCreditNotes, filter, today],
  );
  const listCreditNoteTerms = useCallback(
    (note: CreditNote) => {
      const invoice = getInvoice(note.invoice_id);
      return [note.number, note.reason, invoice?.number, invoice?.bill_to_name];
    },
    [getInvoice],
  );
  const invoices = useSearchedInvoices(documents.invoices, query);
  const creditNotes = useSearchedRows(
    documents.creditNotes,
    query,
    listCreditNoteTerms,
  );
  return useMemo(
    () => ({
      rows: [...invoices, ...creditNotes],
      invoiceCount: invoices.length,
      creditNoteCount: creditNotes.length,
      total: calculateListTotal({ invoices, creditNotes }, filter),
      overdueTotal: calculateReceivables(invoices, today).overdue,
    }),
    [invoices, creditNotes, filter, today],
  );
}
