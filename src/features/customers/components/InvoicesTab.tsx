import { useTranslation } from 'react-i18next';
import { calculateReceivables } from '../../../domain/invoices';
import { Notice } from '../../../shared/components';
import { useFormatter, useRowsBy } from '../../../shared/hooks';
import { InvoiceRow } from '../../accounting';
import type { CustomerProps } from '../utils/customerProps';
import { CustomerRecordList } from './CustomerRecordList';

export function InvoicesTab({ customer }: CustomerProps) {
  const { t } = useTranslation();
  const { formatMoney, today } = useFormatter();
  const invoices = useRowsBy('invoices', 'customer_id', customer.id);
  const { total, overdue } = calculateReceivables(invoices, today);
  const isOverdue = overdue.gt(0);
  const overdueKey = overdue.lt(total) ? 'owedAndOverdue' : 'overdue';
  return (
    <CustomerRecordList
      customer={customer}
      table="invoices"
      rows={invoices}
      renderItem={invoice => <InvoiceRow invoice={invoice} />}
      header={
        total.gt(0) && (
          <Notice
            icon="wallet-outline"
            tone={isOverdue ? 'warning' : 'primary'}
            message={t(
              `customers.invoices.${isOverdue ? overdueKey : 'owed'}`,
              { amount: formatMoney(total), overdue: formatMoney(overdue) },
            )}
          />
        )
      }
    />
  );
}
