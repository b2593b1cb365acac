import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  ListRow,
  NumberField,
  SelectField,
  TextField,
} from '../../../shared/components';
import { useEnumOptions, type AppForm } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { ChecklistField } from '../../tasks';
import type { TemplateFormValues } from '../hooks/useTemplateForm';

interface TaskFieldsProps {
  form: AppForm<TemplateFormValues>;
  index: number;
  onRemove(): void;
}

interface TemplateTaskEditorProps extends TaskFieldsProps {
  isExpanded: boolean;
  onToggle(): void;
}

/** A summary row of one task of the template, which expands to its fields. */
export function TemplateTaskEditor({
  isExpanded,
  onToggle,
  ...fieldsProps
}: TemplateTaskEditorProps) {
  const { t } = useTranslation();
  const { control } = fieldsProps.form;
  const name = `tasks.${fieldsProps.index}` as const;
  const task = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const hasError = errors.tasks?.[fieldsProps.index] !== undefined;
  const summary = joinLabels(
    task.stage && t(`enums.Stage.${task.stage}`),
    t('templates.day', { day: task.due_offset_days }),
    task.checklist.length > 0 &&
      t('templates.steps', { count: task.checklist.length }),
  );
  return (
    <>
      <ListRow
        title={task.title ?? t('templates.untitledTask')}
        subtitle={hasError ? t('validation.summary') : summary}
        subtitleColor={hasError ? 'danger' : undefined}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        }
        onPress={onToggle}
      />
      {isExpanded && <TaskFields {...fieldsProps} />}
    </>
  );
}

function TaskFields({ form: { control }, index, onRemove }: TaskFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <TextField
        control={control}
        name={`tasks.${index}.title`}
        label={t('fields.title')}
      />
      <SelectField
        control={control}
        name={`tasks.${index}.stage`}
        label={t('templates.fields.stage')}
        options={useEnumOptions('Stage')}
      />
      <NumberField
        control={control}
        name={`tasks.${index}.due_offset_days`}
        kind="integer"
        label={t('templates.fields.due_offset_days')}
        suffix={t('templates.daysAfterStart')}
      />
      <ChecklistField control={control} name={`tasks.${index}.checklist`} />
      <Button
        variant="dangerSecondary"
        icon="trash-outline"
        label={t('templates.removeTask')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.lg },
});
