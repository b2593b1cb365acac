import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getPreviousMonthRange } from '../../../domain/periods';
import { buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useCompany,
  useConfirm,
  useFormatter,
  usePermissions,
  useSaveAndClose,
} from '../../../shared/hooks';
import { zCompany, zLocalDate } from '../../../types';

const booksSchema = zCompany.pick({
  books_locked_through: true,
  next_invoice_number: true,
});

export function useBooksForm() {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const confirm = useConfirm();
  const saveAndClose = useSaveAndClose();
  const company = useCompany();
  const [snapshot] = useState(company);
  const lockDate = company.books_locked_through;
  const lockDateSchema = zLocalDate.refine(
    date => date <= today,
    t('errors.future_date'),
  );
  const form = useAppForm(
    booksSchema.extend({ books_locked_through: lockDateSchema.nullable() }),
    {
      books_locked_through: lockDate,
      next_invoice_number: company.next_invoice_number,
    },
  );
  const selectedLockDate = useWatch({
    control: form.control,
    name: 'books_locked_through',
  });
  const lastMonthEnd = getPreviousMonthRange(today).end;

  const confirmUnlock = () =>
    confirm({
      title: t('accounting.books.unlockTitle'),
      message: t('accounting.books.unlockMessage'),
      icon: 'lock-open-outline',
      tone: 'warning',
      confirmLabel: t('accounting.books.unlock'),
    });
  const saveBooks = async (values: z.output<typeof booksSchema>) => {
    const {
      books_locked_through: newLockDate,
      next_invoice_number: nextNumber,
    } = values;
    // An invoice issued while the form is open raises the stored number. Only an edited number is sent.
    if (
      nextNumber !== snapshot.next_invoice_number &&
      nextNumber < company.next_invoice_number
    ) {
      return form.setError('next_invoice_number', {
        message: t('errors.invoice_number_lowered'),
      });
    }
    const isUnlocking = lockDate && (!newLockDate || newLockDate < lockDate);
    if (!isUnlocking || (await confirmUnlock())) {
      await saveAndClose([buildUpdate('companies', snapshot, values)]);
    }
  };

  return {
    form,
    lockDate,
    /** The end of last month, until that month is locked or selected. */
    suggestedLockDate:
      selectedLockDate && selectedLockDate >= lastMonthEnd
        ? null
        : lastMonthEnd,
    selectSuggestedLockDate: () =>
      form.setValue('books_locked_through', lastMonthEnd, {
        shouldDirty: true,
        shouldValidate: true,
      }),
    canEditNumber:
      usePermissions().getFieldAccess('companies', 'next_invoice_number') ===
      'all',
    saveBooks,
  };
}
