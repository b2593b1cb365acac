import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { roundMoney } from '../../../domain/decimals';
import { calculatePercentOf } from '../../../domain/totals';
import { useFormatter } from '../../hooks/contexts';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet } from './FormSheet';
import {
  PercentOrAmountFields,
  percentOrAmountSchema,
  type PercentOrAmount,
} from './PercentOrAmountFields';
import { BLANK_LINE, type LineDraft } from './salesForm';

interface DiscountSheetProps {
  /** The sum of the existing lines, which a percentage applies to. */
  subtotal: string;
  onAdd(line: LineDraft): void;
  onClose(): void;
}

/** Builds a line with a negative price from a percentage or an amount. */
export function DiscountSheet({
  subtotal,
  onAdd,
  onClose,
}: DiscountSheetProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const form = useAppForm(percentOrAmountSchema, {
    kind: 'percent',
    value: null,
  });
  const title = t('accounting.lines.discount');

  const addDiscount = ({ kind, value }: PercentOrAmount) => {
    const isPercent = kind === 'percent';
    const amount = Big(isPercent ? calculatePercentOf(subtotal, value) : value);
    if (amount.gt(subtotal)) {
      return form.setError('value', { message: t('errors.negative_total') });
    }
    onAdd({
      ...BLANK_LINE,
      desc: isPercent ? `${title} ${formatPercent(value)}` : title,
      price: roundMoney(amount.neg()),
    });
  };

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('accounting.lines.applyDiscount')}
      onSubmit={addDiscount}
      onClose={onClose}
    >
      <PercentOrAmountFields
        form={form}
        labels={{ percent: title, amount: title }}
        hint={t('accounting.lines.discountHint', {
          amount: formatMoney(subtotal),
        })}
      />
    </FormSheet>
  );
}
