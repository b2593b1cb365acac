import { useTranslation } from 'react-i18next';
import { findLockError } from '../../../domain/books';
import { useCompany, useFormatter } from '../../../shared/hooks';
import { zLocalDate, type LocalDate } from '../../../types';

/** Returns the schema of a date that is unlocked, not in the future and not before earliestDate. */
export function usePostingDateSchema(earliestDate?: LocalDate | null) {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const company = useCompany();
  const schema = zLocalDate
    .refine(date => !findLockError(company, date), t('errors.books_locked'))
    .refine(date => date <= today, t('errors.future_date'));
  return earliestDate
    ? schema.refine(
        date => date >= earliestDate,
        t('accounting.dateTooEarly', { date: formatDate(earliestDate) }),
      )
    : schema;
}
