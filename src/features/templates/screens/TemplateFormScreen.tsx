import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FormScreen,
  RowGroup,
  Section,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { TemplateTaskEditor } from '../components/TemplateTaskEditor';
import { useTemplateForm } from '../hooks/useTemplateForm';

const MAX_TASK_COUNT = 200;

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>) {
  const { t } = useTranslation();
  const { form, taskKeys, ...editor } = useTemplateForm(route.params);
  if (editor.isMissing) {
    return <UnavailableScreen title={t('enums.TableName.project_templates')} />;
  }
  return (
    <FormScreen
      title={t(editor.isNew ? 'templates.newTitle' : 'templates.editTitle')}
      form={form}
      onSubmit={editor.saveTemplate}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('templates.fields.name')}
          hint={editor.isNew ? undefined : t('templates.editHint')}
        />
      </Card>
      {taskKeys.length > 0 && (
        <Section title={t('templates.tasks', { count: taskKeys.length })}>
          <RowGroup>
            {taskKeys.map((key, index) => (
              <TemplateTaskEditor
                key={key}
                form={form}
                index={index}
                isExpanded={index === editor.expandedIndex}
                onToggle={() => editor.toggleTask(index)}
                onRemove={() => editor.removeTask(index)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('templates.addTask')}
        disabled={taskKeys.length >= MAX_TASK_COUNT}
        onPress={editor.addTask}
      />
    </FormScreen>
  );
}
