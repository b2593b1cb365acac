import Big from 'big.js';
import { getLocalDate } from '../../../domain/dates';
import { roundMoney } from '../../../domain/decimals';
import {
  calculateIssueDates,
  calculatePostedStatus,
  isInvoicePosted,
} from '../../../domain/invoices';
import { calculateTotals } from '../../../domain/totals';
import type { Invoice, Row } from '../../../types';
import {
  defineEffect,
  type EffectContext,
  type QueueEffect,
} from './defineEffect';

/** Returns the fields that the server freezes when it issues draft. Only an opening invoice's number is known. */
function predictIssuedFields(
  context: EffectContext,
  draft: Invoice,
): Partial<Invoice> {
  const company = context.getRow('companies', context.account.companyId);
  const customer = context.getRow('customers', draft.customer_id);
  if (!company || !customer) {
    return {};
  }
  const changeDate = getLocalDate(context.change.queued_at, company.time_zone);
  return {
    ...calculateIssueDates(draft, changeDate, company.payment_terms_days),
    number: draft.opening_number,
    bill_to_name: customer.name,
    billing_address: customer.billing_address ?? null,
    status: calculatePostedStatus(draft),
  };
}

const invoiceEffect = defineEffect({
  table: 'invoices',
  requiredTables: ['companies', 'customers'],
  apply(context, previous, current) {
    if (!current || (previous && previous.status !== 'draft')) {
      return;
    }
    const invoice = {
      ...current,
      ...calculateTotals(current.lines, current.tax_rate),
    };
    context.putRow('invoices', {
      ...invoice,
      ...(invoice.status === 'issued' && predictIssuedFields(context, invoice)),
    });
  },
});

/** Returns the effect that keeps an invoice's field, and its status, in step with the rows of table. */
function defineBalanceEffect<
  Table extends 'payments' | 'credit_notes' | 'refunds',
>(
  table: Table,
  field: 'paid' | 'credited' | 'refunded',
  getAmount: (row: Row<Table>) => string,
): QueueEffect {
  return defineEffect({
    table,
    requiredTables: ['invoices'],
    apply(context, previous, current) {
      const row = current ?? previous;
      const invoice = row && context.getRow('invoices', row.invoice_id);
      if (!invoice || !isInvoicePosted(invoice)) {
        return;
      }
      const amount = Big(invoice[field])
        .plus(current ? getAmount(current) : 0)
        .minus(previous ? getAmount(previous) : 0);
      const updatedInvoice = { ...invoice, [field]: roundMoney(amount) };
      context.putRow('invoices', {
        ...updatedInvoice,
        status: calculatePostedStatus(updatedInvoice),
      });
    },
  });
}

export const accountingEffects: QueueEffect[] = [
  invoiceEffect,
  defineBalanceEffect('payments', 'paid', payment => payment.amount),
  defineBalanceEffect('credit_notes', 'credited', note => note.total),
  defineBalanceEffect('refunds', 'refunded', refund => refund.amount),
];
