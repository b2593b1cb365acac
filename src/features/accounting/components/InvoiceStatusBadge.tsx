import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import {
  calculateBalance,
  calculateNetTotal,
  isInvoiceOverdue,
} from '../../../domain/invoices';
import { Badge, StatusBadge } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Invoice } from '../../../types';

interface InvoiceStatusBadgeProps {
  invoice: Invoice;
}

export function InvoiceStatusBadge({ invoice }: InvoiceStatusBadgeProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  if (isInvoiceOverdue(invoice, today)) {
    return <Badge tone="danger" label={t('accounting.invoice.overdue')} />;
  }
  if (calculateBalance(invoice).lt(0)) {
    return <Badge tone="warning" label={t('accounting.invoice.refundDue')} />;
  }
  if (Big(invoice.credited).gt(0) && calculateNetTotal(invoice).eq(0)) {
    return (
      <Badge tone="violet" label={t('accounting.invoice.fullyCredited')} />
    );
  }
  return <StatusBadge enumName="InvoiceStatus" value={invoice.status} />;
}
