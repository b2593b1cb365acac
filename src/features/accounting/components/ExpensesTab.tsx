import { useTranslation } from 'react-i18next';
import { ListTotalCard } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { AccountingTabProps } from '../hooks/useAccountingFilters';
import { useExpenseList } from '../hooks/useExpenseList';
import { AccountingList } from './AccountingList';
import { ExpenseRow } from './ExpenseRow';

export function ExpensesTab({ filters, onClearFilters }: AccountingTabProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { expenses, total } = useExpenseList(filters.period, filters.query);
  const caption = joinLabels(
    t('accounting.expenses.count', { count: expenses.length }),
    t('accounting.beforeTax'),
  );
  return (
    <AccountingList
      table="expenses"
      items={expenses}
      renderItem={expense => <ExpenseRow expense={expense} showsProject />}
      getSectionTitle={({ date }) => formatDate(date, 'monthAndYear')}
      onClearFilters={onClearFilters}
      totalCard={
        <ListTotalCard
          label={t('accounting.expenses.total')}
          total={total}
          caption={caption}
        />
      }
    />
  );
}
