import { memo } from 'react';
import { ListRow } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Expense } from '../../../types';

interface ExpenseRowProps {
  expense: Expense;
  showsProject?: boolean;
}

export const ExpenseRow = memo(({ expense, showsProject }: ExpenseRowProps) => {
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const project = useRow('projects', expense.project_id);
  const canEdit = useAllowedRoutes().has('ExpenseForm');
  const openForm = () =>
    navigation.navigate('ExpenseForm', { expenseId: expense.id });
  return (
    <ListRow
      icon={project ? 'sunny-outline' : 'receipt-outline'}
      tone={project ? 'primary' : 'warning'}
      title={expense.category}
      subtitle={joinLabels(
        formatDate(expense.date),
        showsProject && project?.name,
        expense.note,
      )}
      value={formatMoney(expense.amount)}
      recordId={expense.id}
      onPress={canEdit ? openForm : undefined}
    />
  );
});
