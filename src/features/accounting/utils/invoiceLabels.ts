import type { TFunction } from 'i18next';
import { joinLabels } from '../../../shared/utils';
import type { CreditNote, Customer, Invoice } from '../../../types';

export function getInvoiceTitle(invoice: Invoice, t: TFunction): string {
  return (
    invoice.number ??
    t(
      invoice.status === 'draft'
        ? 'accounting.invoice.draftTitle'
        : 'accounting.invoice.numberPending',
    )
  );
}

export function getCreditNoteTitle(note: CreditNote, t: TFunction): string {
  return note.number ?? t('enums.TableName.credit_notes');
}

/** A draft follows its customer; an issued invoice keeps the name that it was issued to. */
export function getBillToName(
  invoice: Invoice | undefined,
  customer?: Customer,
): string {
  return invoice?.bill_to_name ?? customer?.name ?? '';
}

/** Names an issued invoice by its number and recipient. */
export function describeInvoice(invoice: Invoice, t: TFunction): string {
  return joinLabels(getInvoiceTitle(invoice, t), invoice.bill_to_name);
}
