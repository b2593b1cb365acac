import type { TFunction } from 'i18next';
import type { ZodType } from 'zod';
import { hasNegativeTotal } from '../../../domain/totals';
import { zSalesLine, type SalesLine } from '../../../types';
import type { AppForm, FormDraft } from '../../hooks/useAppForm';

/** The values that an invoice form and a quote form share. */
export interface SalesValues {
  lines: SalesLine[];
  tax_rate: string;
}

export type SalesControl = AppForm<SalesValues>['control'];
export type LineDraft = FormDraft<SalesLine>;

export const BLANK_LINE: LineDraft = {
  desc: null,
  qty: '1',
  price: null,
  item_id: null,
};

const pricedLineSchema = zSalesLine.pick({ qty: true, price: true });

/** Returns the lines whose quantity and price are valid so far. */
export function listPricedLines(
  lines: readonly Pick<LineDraft, 'qty' | 'price'>[],
) {
  return lines.flatMap(line => pricedLineSchema.safeParse(line).data ?? []);
}

/** Control is invariant in its values, so the control of a larger form needs a cast. */
export function getSalesControl<Values extends SalesValues>(
  form: AppForm<Values>,
): SalesControl {
  return form.control as unknown as SalesControl;
}

/** Adds to schema the check that the lines' total is zero or more. */
export function requireNonNegativeTotal<Schema extends ZodType<SalesValues>>(
  schema: Schema,
  t: TFunction,
): Schema {
  return schema.refine(
    values => !hasNegativeTotal(listPricedLines(values.lines)),
    {
      path: ['lines'],
      message: t('errors.negative_total'),
    },
  );
}
