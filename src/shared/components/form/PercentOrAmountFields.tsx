import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zPositiveAmount } from '../../../types';
import { useFormatter, type AppForm } from '../../hooks';
import { NumberField } from './NumberField';
import { SegmentField } from './SegmentField';

export const percentOrAmountSchema = z.object({
  kind: z.enum(['percent', 'amount']),
  value: zPositiveAmount,
});

export type PercentOrAmount = z.output<typeof percentOrAmountSchema>;

interface PercentOrAmountFieldsProps<Values extends PercentOrAmount> {
  form: AppForm<Values>;
  /** The label of the number, for each kind. */
  labels: Record<PercentOrAmount['kind'], string>;
  hint?: string;
}

/** A choice between a percentage and a fixed amount, and its number. */
export function PercentOrAmountFields<Values extends PercentOrAmount>({
  form,
  labels,
  hint,
}: PercentOrAmountFieldsProps<Values>) {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  // AppForm is invariant in its values, so a larger form needs a cast.
  const { control } = form as unknown as AppForm<PercentOrAmount>;
  const isPercent = useWatch({ control, name: 'kind' }) === 'percent';
  return (
    <>
      <SegmentField
        control={control}
        name="kind"
        label={t('accounting.lines.discountKind')}
        options={[
          { value: 'percent', label: t('accounting.lines.percentage') },
          { value: 'amount', label: t('accounting.lines.fixedAmount') },
        ]}
      />
      <NumberField
        control={control}
        name="value"
        suffix={isPercent ? '%' : currency}
        label={isPercent ? labels.percent : labels.amount}
        hint={hint}
      />
    </>
  );
}
