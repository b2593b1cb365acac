import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Columns,
  FormSheet,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from '../../../shared/components';
import {
  useAppForm,
  useConfirmDelete,
  useEnumOptions,
} from '../../../shared/hooks';
import {
  zTemplateChecklistItem,
  type TemplateChecklistItem,
} from '../../../types';
import type { ChecklistStep } from '../utils/checklistChanges';

const NO_RANGE = { unit: null, min_value: null, max_value: null };

/** Range fields typed before the kind was changed are hidden, so they are dropped instead of validated. */
const stepSchema = z
  .custom<z.input<typeof zTemplateChecklistItem>>()
  .transform(step => (step.kind === 'number' ? step : { ...step, ...NO_RANGE }))
  .pipe(zTemplateChecklistItem);

interface ChecklistStepSheetProps {
  /** Without it, the sheet builds a new step. */
  step?: ChecklistStep;
  onSave(step: ChecklistStep): void;
  onRemove(): void;
  onClose(): void;
}

export function ChecklistStepSheet({
  step,
  onSave,
  onRemove,
  onClose,
}: ChecklistStepSheetProps) {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const kindOptions = useEnumOptions('ChecklistKind');
  const form = useAppForm(stepSchema, {
    label: null,
    kind: 'check',
    required: true,
    ...NO_RANGE,
    ...step,
  });
  const { control } = form;
  const isNumber = useWatch({ control, name: 'kind' }) === 'number';
  const isAnswered = Boolean(step?.row?.answer);

  const saveStep = (values: TemplateChecklistItem) => {
    if (
      values.min_value &&
      values.max_value &&
      Big(values.max_value).lt(values.min_value)
    ) {
      form.setError('max_value', { message: t('tasks.step.invertedRange') });
    } else {
      onSave({ ...step, ...values });
    }
  };
  const removeStep = async ({ label }: ChecklistStep) => {
    if (
      !isAnswered ||
      (await confirmDelete(label, t('tasks.step.answerIsDeleted')))
    ) {
      onRemove();
    }
  };

  return (
    <FormSheet
      title={t(step ? 'tasks.step.editTitle' : 'tasks.step.newTitle')}
      form={form}
      submitLabel={t('common.done')}
      footer={
        step && (
          <Button
            variant="dangerSecondary"
            label={t('tasks.step.remove')}
            onPress={() => removeStep(step)}
          />
        )
      }
      onSubmit={saveStep}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        label={t('tasks.step.label')}
        autoFocus={!step}
      />
      <Columns>
        {!isAnswered && (
          <SelectField
            control={control}
            name="kind"
            label={t('tasks.step.kind')}
            options={kindOptions}
          />
        )}
        {isNumber && (
          <TextField
            control={control}
            name="unit"
            label={t('fields.unit')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Columns>
      {isNumber && (
        <Columns>
          <NumberField
            control={control}
            name="min_value"
            label={t('fields.min_value')}
            placeholder={t('common.none')}
            isSigned
          />
          <NumberField
            control={control}
            name="max_value"
            label={t('fields.max_value')}
            placeholder={t('common.none')}
            isSigned
          />
        </Columns>
      )}
      <SwitchField
        control={control}
        name="required"
        label={t('fields.required')}
        hint={t('tasks.step.requiredHint')}
      />
    </FormSheet>
  );
}
