import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  MultiRecordField,
  RecordField,
  Section,
  SelectField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import {
  useEnumOptions,
  useRowLookup,
  useRowSnapshot,
} from '../../../shared/hooks';
import type { ScreenProps, StackParams } from '../../../shared/navigation';
import type { Project } from '../../../types';
import { ChecklistField } from '../components/ChecklistEditor';
import { LeaveNotices } from '../components/LeaveNotices';
import { useAssigneeOptions } from '../hooks/useAssigneeOptions';
import { useTaskForm } from '../hooks/useTaskForm';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { t } = useTranslation();
  const { projectId, taskId } = route.params;
  const project = useRowSnapshot('projects', projectId);
  const task = useRowSnapshot('tasks', taskId);
  return project && (task || !taskId) ? (
    <TaskForm project={project} params={route.params} />
  ) : (
    <UnavailableScreen title={t('enums.TableName.tasks')} />
  );
}

interface TaskFormProps {
  project: Project;
  params: StackParams['TaskForm'];
}

function TaskForm({ project, params }: TaskFormProps) {
  const { t } = useTranslation();
  const { form, dueDate, assigneeId, memberIds, canEditChecklist, saveTask } =
    useTaskForm(project, params);
  const { control } = form;
  const stageOptions = useEnumOptions('Stage');
  const userOptions = useAssigneeOptions(dueDate);
  const getUser = useRowLookup('users');
  const newTitle = t(
    params.ticketId ? 'tasks.form.siteVisitTitle' : 'tasks.form.newTitle',
  );
  return (
    <FormScreen
      title={params.taskId ? t('tasks.form.editTitle') : newTitle}
      form={form}
      onSubmit={saveTask}
    >
      <Section title={project.name}>
        <Card>
          <TextField control={control} name="title" label={t('fields.title')} />
          <SelectField
            control={control}
            name="stage"
            label={t('fields.stage')}
            options={stageOptions}
          />
          <DateField
            control={control}
            name="due_date"
            label={t('tasks.form.dueDate')}
            isOptional
          />
          <RecordField
            control={control}
            name="assignee_id"
            label={t('fields.assignee_id')}
            placeholder={t('tasks.unassigned')}
            options={userOptions}
            getFallbackLabel={id => getUser(id)?.name}
            isOptional
          />
          <MultiRecordField
            control={control}
            name="crew_ids"
            label={t('fields.crew_ids')}
            options={userOptions}
            getLabel={id => getUser(id)?.name}
            excludedId={assigneeId}
            isOptional
          />
          <LeaveNotices userIds={memberIds} date={dueDate} />
        </Card>
      </Section>
      <Card>
        <TextField
          control={control}
          name="site"
          kind="name"
          label={t('fields.site')}
          autoComplete="street-address"
          isOptional
        />
        <TextField
          control={control}
          name="instructions"
          label={t('fields.instructions')}
          placeholder={t('tasks.form.instructionsPlaceholder')}
          multiline
          isOptional
        />
      </Card>
      {canEditChecklist && (
        <ChecklistField control={control} name="checklist" />
      )}
    </FormScreen>
  );
}
