import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import type { Expense } from '../../../types';

interface LockedExpenseViewProps {
  expense: Expense;
}

/** Replaces the form of an expense that is dated in a locked period. */
export function LockedExpenseView({ expense }: LockedExpenseViewProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const project = useRow('projects', expense.project_id);
  return (
    <Screen title={t('enums.TableName.expenses')}>
      <ScrollBody>
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message={t('accounting.expense.locked')}
        />
        <RowGroup>
          <DetailRow label={t('fields.category')} value={expense.category} />
          <DetailRow
            label={t('accounting.fields.netAmount')}
            value={formatMoney(expense.amount)}
          />
          <DetailRow
            label={t('accounting.fields.taxAmount')}
            value={expense.tax_amount && formatMoney(expense.tax_amount)}
          />
          <DetailRow
            label={t('fields.date')}
            value={formatDate(expense.date, 'full')}
          />
          <DetailRow
            label={t('enums.TableName.projects')}
            value={project?.name}
          />
          <DetailRow label={t('fields.note')} value={expense.note} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
