import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormSheet,
  PercentOrAmountFields,
  percentOrAmountSchema,
  SelectField,
  TextField,
} from '../../../shared/components';
import { useAppForm } from '../../../shared/hooks';
import { zName, type Instalment } from '../../../types';
import {
  getPaymentTrigger,
  getTriggerStage,
  listTriggerOptions,
  paymentTriggerSchema,
} from '../utils/paymentTriggers';

const instalmentSchema = percentOrAmountSchema.extend({
  label: zName,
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
  const form = useAppForm(instalmentSchema, {
    label: instalment?.label ?? null,
    kind: instalment?.amount ? 'amount' : 'percent',
    value: instalment?.amount ?? instalment?.percent ?? null,
    trigger: instalment ? getPaymentTrigger(instalment.stage) : 'commissioning',
  });
  const { control } = form;
  const saveInstalment = ({
    label,
    kind,
    value,
    trigger,
  }: z.output<typeof instalmentSchema>) => {
    const isPercent = kind === 'percent';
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
      <PercentOrAmountFields
        form={form}
        labels={{
          percent: t('accounting.lines.percentage'),
          amount: t('quotes.fields.amount'),
        }}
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
