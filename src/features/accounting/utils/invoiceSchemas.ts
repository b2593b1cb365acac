import type { TFunction } from 'i18next';
import type { ZodType } from 'zod';
import type { Invoice } from '../../../types';

type InvoiceDates = Pick<Invoice, 'issue_date' | 'due_date'>;

/** Adds to schema the check that due_date is not before issue_date. */
export function requireOrderedDates<Schema extends ZodType<InvoiceDates>>(
  schema: Schema,
  t: TFunction,
): Schema {
  return schema.refine(
    ({ issue_date: issueDate, due_date: dueDate }) =>
      !issueDate || !dueDate || dueDate >= issueDate,
    { path: ['due_date'], message: t('accounting.form.dueBeforeIssue') },
  );
}
