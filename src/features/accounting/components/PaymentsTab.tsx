import { useTranslation } from 'react-i18next';
import { ListTotalCard } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { AccountingTabProps } from '../hooks/useAccountingFilters';
import { usePaymentList } from '../hooks/usePaymentList';
import { AccountingList } from './AccountingList';
import { TransactionRow } from './TransactionRow';

export function PaymentsTab({ filters, onClearFilters }: AccountingTabProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { transactions, total, refundCount } = usePaymentList(
    filters.period,
    filters.query,
  );
  const caption = joinLabels(
    t('accounting.payments.count', {
      count: transactions.length - refundCount,
    }),
    refundCount > 0 &&
      t('accounting.payments.refundCount', { count: refundCount }),
  );
  return (
    <AccountingList
      table="payments"
      items={transactions}
      renderItem={transaction => <TransactionRow transaction={transaction} />}
      getSectionTitle={({ date }) => formatDate(date, 'monthAndYear')}
      onClearFilters={onClearFilters}
      totalCard={
        <ListTotalCard
          label={t('accounting.payments.total')}
          total={total}
          caption={caption}
        />
      }
    />
  );
}
