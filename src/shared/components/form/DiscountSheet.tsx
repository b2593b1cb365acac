import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';
import { roundMoney } from '../../../domain/decimals';
import { calculatePercentOf } from '../../../domain/totals';
import { spacing } from '../../../theme';
import { zPositiveAmount } from '../../../types';
import { useFormatter } from '../../hooks/contexts';
import { useAppForm } from '../../hooks/useAppForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { NumberField } from './NumberField';
import { BLANK_LINE, type LineDraft } from './salesForm';
import { SegmentField } from './SegmentField';

const discountSchema = z.object({
  kind: z.enum(['percent', 'amount']),
  value: zPositiveAmount,
});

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
  const { currency, formatMoney, formatPercent } = useFormatter();
  const { control, handleSubmit, setError } = useAppForm(discountSchema, {
    kind: 'percent',
    value: null,
  });
  const isPercent = useWatch({ control, name: 'kind' }) === 'percent';
  const title = t('accounting.lines.discount');
  const addDiscount = handleSubmit(({ value }) => {
    const amount = Big(isPercent ? calculatePercentOf(subtotal, value) : value);
    if (amount.gt(subtotal)) {
      return setError('value', { message: t('errors.negative_total') });
    }
    onAdd({
      ...BLANK_LINE,
      desc: isPercent ? `${title} ${formatPercent(value)}` : title,
      price: roundMoney(amount.neg()),
    });
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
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
          label={title}
          suffix={isPercent ? '%' : currency}
          hint={t('accounting.lines.discountHint', {
            amount: formatMoney(subtotal),
          })}
        />
        <Button
          label={t('accounting.lines.applyDiscount')}
          onPress={() => addDiscount()}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The horizontal padding keeps a focused field's outline inside the scroll view.
  content: { gap: spacing.lg, paddingHorizontal: 1, paddingBottom: spacing.sm },
});
