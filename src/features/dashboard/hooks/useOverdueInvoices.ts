import { isInvoiceOverdue } from '../../../domain/invoices';
import { useFormatter, useOpenRows } from '../../../shared/hooks';
import type { Invoice } from '../../../types';
import { UNPAID_INVOICES } from '../utils/queries';

/** Returns the overdue invoices, longest overdue first. */
export function useOverdueInvoices(): Invoice[] {
  const { today } = useFormatter();
  return useOpenRows('invoices', UNPAID_INVOICES).filter(invoice =>
    isInvoiceOverdue(invoice, today),
  );
}
