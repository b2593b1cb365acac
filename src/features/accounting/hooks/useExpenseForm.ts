import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { findLockError } from '../../../domain/books';
import { groupItems } from '../../../domain/collections';
import { buildDelete, buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useCompany,
  useDeleteAndClose,
  useFormatter,
  useRow,
  useRows,
  useRowSnapshot,
  useSaveAndClose,
  type Option,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zExpense } from '../../../types';
import { usePostingDateSchema } from './usePostingDateSchema';

const expenseSchema = zExpense.pick({
  category: true,
  amount: true,
  tax_amount: true,
  date: true,
  project_id: true,
  note: true,
});

const MAX_USED_CATEGORY_COUNT = 12;

/** Returns the company's most used categories, followed by the standard ones. */
function useCategoryOptions(): Option[] {
  const { t } = useTranslation();
  const expenses = useRows('expenses');
  return useMemo(() => {
    const usedCategories = [
      ...groupItems(expenses, expense => expense.category),
    ]
      .sort(([, first], [, second]) => second.length - first.length)
      .slice(0, MAX_USED_CATEGORY_COUNT)
      .map(([category]) => category);
    const standardCategories = Object.values(
      t('accounting.categories', { returnObjects: true }),
    );
    return [...new Set([...usedCategories, ...standardCategories])].map(
      category => ({ value: category, label: category }),
    );
  }, [expenses, t]);
}

export function useExpenseForm(params: StackParams['ExpenseForm']) {
  const company = useCompany();
  const saveAndClose = useSaveAndClose();
  const deleteAndClose = useDeleteAndClose();
  const expense = useRow('expenses', params?.expenseId);
  const snapshot = useRowSnapshot('expenses', params?.expenseId);
  const form = useAppForm(
    expenseSchema.extend({ date: usePostingDateSchema() }),
    {
      category: null,
      amount: null,
      tax_amount: null,
      date: useFormatter().today,
      project_id: params?.projectId ?? null,
      note: null,
      ...snapshot,
    },
  );
  return {
    form,
    expense,
    isLocked: findLockError(company, expense?.date ?? null) !== null,
    category: useWatch({ control: form.control, name: 'category' }),
    categoryOptions: useCategoryOptions(),
    selectCategory: (category: string) =>
      form.setValue('category', category, {
        shouldDirty: true,
        shouldValidate: true,
      }),
    saveExpense: (values: z.output<typeof expenseSchema>) =>
      saveAndClose([
        snapshot
          ? buildUpdate('expenses', snapshot, values)
          : buildInsert('expenses', values),
      ]),
    deleteExpense: () =>
      expense &&
      deleteAndClose(buildDelete('expenses', expense), expense.category),
  };
}
