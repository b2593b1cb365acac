import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isOpenTask } from '../../../domain/tasks';
import { buildUpdate } from '../../../services/sync';
import {
  Card,
  FormScreen,
  RowGroup,
  Section,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import { useAppForm, useRow, useSaveAndClose } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { zText } from '../../../types';
import { TaskRow } from '../../tasks';
import { useProjectTasks } from '../hooks/useProjectTasks';

const overrideSchema = z.object({ override_reason: zText });

/** Lets an admin complete a project that has open tasks. */
export function ProjectOverrideScreen({
  route: { params },
}: ScreenProps<'ProjectOverride'>) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const project = useRow('projects', params.projectId);
  const openTasks = useProjectTasks(params.projectId).filter(isOpenTask);
  const form = useAppForm(overrideSchema, { override_reason: null });
  if (!project) {
    return <UnavailableScreen title={t('projects.override.title')} />;
  }
  const completeProject = (values: z.output<typeof overrideSchema>) =>
    saveAndClose(
      [buildUpdate('projects', project, { ...values, status: 'completed' })],
      { successMessage: t('projects.statusChanged.completed') },
    );
  return (
    <FormScreen
      title={t('projects.override.title')}
      form={form}
      submitLabel={t('projects.actions.complete')}
      onSubmit={completeProject}
    >
      <Card title={project.name}>
        <TextField
          multiline
          control={form.control}
          name="override_reason"
          label={t('projects.override.reason')}
          hint={t('projects.override.hint')}
        />
      </Card>
      {openTasks.length > 0 && (
        <Section
          title={t('projects.openTasks.title', { count: openTasks.length })}
        >
          <RowGroup>
            {openTasks.map(task => (
              <TaskRow key={task.id} task={task} />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormScreen>
  );
}
