import { useCallback, useMemo } from 'react';
import { sumDecimals } from '../../../domain/decimals';
import { useRowLookup, useRows, useSearchedRows } from '../../../shared/hooks';
import type { Expense } from '../../../types';
import { usePeriodQuery, type Period } from './usePeriodQuery';

export function useExpenseList(period: Period, query: string) {
  const periodExpenses = useRows('expenses', usePeriodQuery(period));
  const getProject = useRowLookup('projects');
  const listTerms = useCallback(
    (expense: Expense) => [
      expense.category,
      expense.note,
      getProject(expense.project_id)?.name,
      expense.amount,
    ],
    [getProject],
  );
  const expenses = useSearchedRows(periodExpenses, query, listTerms);
  const total = useMemo(
    () => sumDecimals(expenses, expense => expense.amount),
    [expenses],
  );
  return { expenses, total };
}
