import { calculateTotals } from '../../src/domain/totals';
import type { CreditNote, Invoice } from '../../src/types';
import { buildRow } from '../support';

export const customer = buildRow('customers', {
  name: 'Nora Whitfield',
  billing_address: 'PO Box 12, Boulder',
});

/** Returns an invoice of subtotal plus 10% tax, issued on March 1 and due on March 15, 2027. */
export function buildInvoice(subtotal: string, values: Partial<Invoice> = {}) {
  const lines = [{ desc: 'Deposit', qty: '1', price: subtotal, item_id: null }];
  return buildRow('invoices', {
    customer_id: customer.id,
    bill_to_name: customer.name,
    number: 'INV-0001',
    status: 'issued',
    issue_date: '2027-03-01',
    due_date: '2027-03-15',
    lines,
    tax_rate: '10',
    ...calculateTotals(lines, values.tax_rate ?? '10'),
    ...values,
  });
}

export function buildDraft(subtotal: string, values: Partial<Invoice> = {}) {
  return buildInvoice(subtotal, {
    status: 'draft',
    number: null,
    bill_to_name: null,
    issue_date: null,
    due_date: null,
    ...values,
  });
}

export function buildCreditNote(
  invoice: Invoice,
  subtotal: string,
  values: Partial<CreditNote> = {},
) {
  return buildRow('credit_notes', {
    invoice_id: invoice.id,
    number: 'CN-0001',
    ...calculateTotals([{ qty: '1', price: subtotal }], invoice.tax_rate),
    ...values,
  });
}
