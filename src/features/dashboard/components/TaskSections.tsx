import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, Section } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Task } from '../../../types';
import { TaskCard } from '../../tasks';
import { useOwnOpenTasks } from '../hooks/useOwnOpenTasks';
import { DueBadge } from './DueBadge';
import { PreviewSection } from './PreviewSection';

/** A technician's current task with its work buttons, and the tasks that follow it. */
export function NextTaskSection() {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const navigation = useAppNavigation();
  const [nextTask, ...laterTasks] = useOwnOpenTasks();
  if (!nextTask) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t('dashboard.empty.nextTask')}
        message={t('tasks.empty.message')}
      />
    );
  }
  const dueDate = nextTask.due_date ?? today;
  return (
    <>
      <Section
        title={joinLabels(
          t(
            nextTask.status === 'in_progress'
              ? 'dashboard.sections.currentTask'
              : 'dashboard.sections.nextTask',
          ),
          dueDate > today && formatDate(dueDate, 'withWeekday'),
        )}
      >
        <TaskCard task={nextTask} />
      </Section>
      <PreviewSection
        title={t('dashboard.sections.laterTasks')}
        items={laterTasks}
        renderRow={task => <OwnTaskRow task={task} />}
        maxRowCount={4}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'MyTasks' })}
      />
    </>
  );
}

/** The tasks of a user who has no My Tasks tab. */
export function OwnTasksSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.ownTasks')}
      items={useOwnOpenTasks()}
      renderRow={task => <OwnTaskRow task={task} />}
      onSeeAll={() => navigation.navigate('TaskList', { filter: 'mine' })}
    />
  );
}

interface OwnTaskRowProps {
  task: Task;
}

function OwnTaskRow({ task }: OwnTaskRowProps) {
  const navigation = useAppNavigation();
  const project = useRow('projects', task.project_id);
  return (
    <ListRow
      title={task.title}
      subtitle={project?.name}
      trailing={task.due_date && <DueBadge dueDate={task.due_date} />}
      recordId={task.id}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}
