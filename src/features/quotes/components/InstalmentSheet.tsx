import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormSheet,
  NumberField,
  SegmentField,
  SelectField,
  TextField,
} from '../../../shared/components';
import { useAppForm, useFormatter } from '../../../shared/hooks';
import { zName, zPositiveAmount, type Instalment } from '../../../types';
import {
  getPaymentTrigger,
  getTriggerStage,
  listTriggerOptions,
  paymentTriggerSchema,
} from '../utils/paymentTriggers';

const instalmentSchema = z.object({
  label: zName,
  kind: z.enum(['percent', 'amount']),
  value: zPositiveAmount,
  trigger: paymentTriggerSchema,
});

interface InstalmentSheetProps {
  /** Undefined for a new one. */
  instalment: Instalment | undefined;
  onSave(instalment: Instalment): void;
  onRemove(): void;
  onClose(): void;
}

export function InstalmentSheet({
  instalment,
  onSave,
  onRemove,
  onClose,
}: InstalmentSheetProps) {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const form = useAppForm(instalmentSchema, {
    label: instalment?.label ?? null,
    kind: instalment?.amount ? 'amount' : 'percent',
    value: instalment?.amount ?? instalment?.percent ?? null,
    trigger: instalment ? getPaymentTrigger(instalment.stage) : 'commissioning',
  });
  const { control } = form;
  const isPercent = useWatch({ control, name: 'kind' }) === 'percent';
  const saveInstalment = ({
    label,
    value,
    trigger,
  }: z.output<typeof instalmentSchema>) => {
    if (isPercent && Big(value).gt(100)) {
      return form.setError('value', {
        message: t('validation.tooLarge', { limit: 100 }),
      });
    }
    onSave({
      label,
      percent: isPercent ? value : null,
      amount: isPercent ? null : value,
      stage: getTriggerStage(trigger),
    });
  };
  return (
    <FormSheet
      title={instalment?.label ?? t('quotes.schedule.add')}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={saveInstalment}
      onClose={onClose}
      footer={
        instalment && (
          <Button
            variant="dangerSecondary"
            label={t('common.remove')}
            onPress={onRemove}
          />
        )
      }
    >
      <TextField
        control={control}
        name="label"
        label={t('quotes.fields.label')}
      />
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
        label={t(
          isPercent ? 'accounting.lines.percentage' : 'quotes.fields.amount',
        )}
      />
      <SelectField
        control={control}
        name="trigger"
        label={t('quotes.fields.stage')}
        options={listTriggerOptions(t)}
      />
    </FormSheet>
  );
}
