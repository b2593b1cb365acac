import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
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
import { CrewField } from '../components/CrewField';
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
          <TextField
            control={control}
            name="title"
            label={t('tasks.form.title')}
          />
          <SelectField
            control={control}
            name="stage"
            label={t('tasks.form.stage')}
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
            label={t('tasks.form.assignee')}
            placeholder={t('tasks.unassigned')}
            options={userOptions}
            getFallbackLabel={id => getUser(id)?.name}
            isOptional
          />
          <CrewField
            control={control}
            name="crew_ids"
            label={t('tasks.form.crew')}
            options={userOptions}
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
          label={t('tasks.form.site')}
          autoComplete="street-address"
          isOptional
        />
        <TextField
          control={control}
          name="instructions"
          label={t('tasks.form.instructions')}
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
