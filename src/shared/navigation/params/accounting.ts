export type AccountingParams = {
  Accounting:
    | {
        tab?: 'invoices' | 'payments' | 'expenses' | 'orders';
        invoiceFilter?: 'receivable' | 'overdue' | 'draft' | 'thisMonth';
      }
    | undefined;
  InvoiceDetail: { invoiceId: string };
  InvoiceForm:
    { invoiceId?: string; customerId?: string; projectId?: string } | undefined;
  PaymentForm: { invoiceId?: string } | undefined;
  ExpenseForm: { expenseId?: string; projectId?: string } | undefined;
};
