import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isOutOfRange } from '../../../domain/checklists';
import {
  Button,
  FormSheet,
  Notice,
  NumberField,
  SegmentField,
  SignatureField,
  TextField,
} from '../../../shared/components';
import { useAppForm, useFormatter } from '../../../shared/hooks';
import {
  zMeasurement,
  zSignature,
  zText,
  type ChecklistItem,
  type ChecklistKind,
} from '../../../types';
import { describeRange } from '../utils/checklistText';

const ANSWER_SCHEMAS: Partial<Record<ChecklistKind, z.ZodString>> = {
  number: zMeasurement,
  signature: zSignature,
};

interface AnswerSheetProps {
  /** An item of the kind pass_fail, number, text or signature. */
  item: ChecklistItem;
  onSave(answer: string | null): Promise<void>;
  onClose(): void;
}

export function AnswerSheet({ item, onSave, onClose }: AnswerSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const answerSchema = ANSWER_SCHEMAS[item.kind] ?? zText;
  const form = useAppForm(z.object({ answer: answerSchema }), {
    answer: item.answer,
  });
  const field = { control: form.control, name: 'answer' } as const;
  const validAnswer = answerSchema.safeParse(useWatch(field)).data ?? null;
  return (
    <FormSheet
      title={item.label}
      form={form}
      footer={
        item.answer !== null && (
          <Button
            variant="text"
            label={t('tasks.answer.clear')}
            onPress={() => onSave(null)}
          />
        )
      }
      onSubmit={({ answer }) => onSave(answer)}
      onClose={onClose}
    >
      {item.kind === 'pass_fail' && (
        <SegmentField
          {...field}
          label={t('tasks.answer.result')}
          hint={t('tasks.answer.failHint')}
          options={[
            { value: 'pass', label: t('tasks.answer.pass') },
            { value: 'fail', label: t('tasks.answer.fail') },
          ]}
        />
      )}
      {item.kind === 'number' && (
        <NumberField
          {...field}
          label={t('tasks.answer.reading')}
          hint={describeRange(item, formatter, t)}
          suffix={item.unit ?? undefined}
          isSigned
          autoFocus
        />
      )}
      {item.kind === 'text' && (
        <TextField
          {...field}
          label={t('tasks.answer.text')}
          multiline
          autoFocus
        />
      )}
      {item.kind === 'signature' && (
        <SignatureField {...field} label={t('common.signature.label')} />
      )}
      {isOutOfRange({ ...item, answer: validAnswer }) && (
        <Notice message={t('tasks.answer.outOfRange')} />
      )}
    </FormSheet>
  );
}
