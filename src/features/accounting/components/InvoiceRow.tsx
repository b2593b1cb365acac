import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateBalance, isInvoiceUnpaid } from '../../../domain/invoices';
import { ListRow } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Invoice } from '../../../types';
import type { AmountKind } from '../utils/invoiceFilters';
import { getBillToName, getInvoiceTitle } from '../utils/invoiceLabels';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

interface InvoiceRowProps {
  invoice: Invoice;
  amountKind?: AmountKind;
  /** Leads with the customer, for a list that spans customers. */
  showsCustomer?: boolean;
}

export const InvoiceRow = memo(
  ({ invoice, amountKind = 'total', showsCustomer }: InvoiceRowProps) => {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatter();
    const navigation = useAppNavigation();
    const customer = useRow('customers', invoice.customer_id);
    const title = getInvoiceTitle(invoice, t);
    const dateLabel =
      isInvoiceUnpaid(invoice) && invoice.due_date
        ? t('accounting.invoice.dueOn', { date: formatDate(invoice.due_date) })
        : invoice.issue_date && formatDate(invoice.issue_date);
    return (
      <ListRow
        title={showsCustomer ? getBillToName(invoice, customer) : title}
        subtitle={
          invoice.status === 'draft'
            ? invoice.lines[0].desc
            : joinLabels(showsCustomer && title, dateLabel)
        }
        value={formatMoney(
          amountKind === 'balance'
            ? calculateBalance(invoice)
            : invoice[amountKind],
        )}
        trailing={<InvoiceStatusBadge invoice={invoice} />}
        recordId={invoice.id}
        onPress={() =>
          navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
        }
      />
    );
  },
);
