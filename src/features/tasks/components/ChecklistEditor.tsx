import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  type FieldProps,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { ChecklistStep } from '../utils/checklistChanges';
import { CHECKLIST_ICONS, describeRange } from '../utils/checklistText';
import { ChecklistStepSheet } from './ChecklistStepSheet';

const MAX_STEP_COUNT = 100;

interface ChecklistEditorProps {
  value: readonly ChecklistStep[];
  onChange(steps: ChecklistStep[]): void;
}

/** Adds, edits, reorders and removes the steps of a task's or a template's checklist. It is not bound to a form. */
function ChecklistEditor({ value: steps, onChange }: ChecklistEditorProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // An index of steps.length edits a new step.
  const [editedIndex, setEditedIndex] = useState<number>();

  const spliceSteps = (
    index: number,
    deleteCount: number,
    ...newSteps: ChecklistStep[]
  ) => {
    onChange([
      ...steps.slice(0, index),
      ...newSteps,
      ...steps.slice(index + deleteCount),
    ]);
    setEditedIndex(undefined);
  };

  return (
    <Section title={t('tasks.checklist.title')}>
      {steps.length > 0 && (
        <RowGroup>
          {steps.map((step, index) => (
            <ListRow
              key={index}
              icon={CHECKLIST_ICONS[step.kind]}
              title={step.label}
              subtitle={joinLabels(
                t(`enums.ChecklistKind.${step.kind}`),
                t(
                  step.required
                    ? 'fields.required'
                    : 'tasks.checklist.optional',
                ),
                describeRange(step, formatter, t),
              )}
              action={
                steps.length > 1 && (
                  <IconButton
                    icon="arrow-up"
                    size={20}
                    color="secondaryText"
                    label={t('tasks.step.moveUp', { name: step.label })}
                    disabled={index === 0}
                    onPress={() =>
                      spliceSteps(index - 1, 2, step, steps[index - 1])
                    }
                  />
                )
              }
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowGroup>
      )}
      {steps.length < MAX_STEP_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('tasks.step.add')}
          onPress={() => setEditedIndex(steps.length)}
        />
      )}
      {editedIndex !== undefined && (
        <ChecklistStepSheet
          step={steps.at(editedIndex)}
          onSave={step => spliceSteps(editedIndex, 1, step)}
          onRemove={() => spliceSteps(editedIndex, 1)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}

export function ChecklistField<Draft extends FieldValues, Values>(
  controllerProps: Pick<FieldProps<Draft, Values>, 'control' | 'name'>,
) {
  const { field } = useController(controllerProps);
  return <ChecklistEditor value={field.value} onChange={field.onChange} />;
}
