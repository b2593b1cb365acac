export type AccountingParams = {
  Accounting:
    | {
        tab?: 'invoices' | 'payments' | 'expenses' | 'orders';
        invoiceFilter?: 'receivable' | 'overdue' | 'draft' | 'thisMonth';
      }
    | undefined;
  InvoiceDetail: { invoiceId: string };
  InvoiceForm:
    | {
        invoiceId?: string;
        /** Starts a new draft with this invoice's customer, project and lines. */
        sourceInvoiceId?: string;
        customerId?: string;
        projectId?: string;
      }
    | undefined;
  OpeningInvoiceForm: undefined;
  PaymentForm: { invoiceId?: string } | undefined;
  CreditNoteForm: { invoiceId: string };
  /** paymentId names a bounced payment to reverse. */
  RefundForm: { invoiceId: string; paymentId?: string };
  ExpenseForm: { expenseId?: string; projectId?: string } | undefined;
  Books: undefined;
};
