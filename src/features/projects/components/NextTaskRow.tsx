import { useTranslation } from 'react-i18next';
import { isOverdueTask } from '../../../domain/tasks';
import { ListRow } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { LocalDate, Project, Task } from '../../../types';

interface NextTaskRowProps {
  project: Project;
  task: Task;
}

export function NextTaskRow({ project, task }: NextTaskRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, today } = useFormatter();
  const assignee = useRow('users', task.assignee_id);
  const assigneeName = assignee?.name ?? t('tasks.unassigned');
  const describeDueDate = (date: LocalDate) =>
    date === today
      ? t('projects.next.dueToday')
      : t(date < today ? 'projects.next.overdue' : 'projects.next.due', {
          date: formatDate(date),
        });
  return (
    <ListRow
      icon="construct-outline"
      tone="warning"
      title={t('projects.next.title', { title: task.title })}
      subtitle={joinLabels(
        assigneeName,
        task.due_date && describeDueDate(task.due_date),
      )}
      subtitleColor={isOverdueTask(task, project, today) ? 'danger' : undefined}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}
