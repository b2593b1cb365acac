import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isOverdueTask, listMemberIds } from '../../../domain/tasks';
import { ListRow, StatusBadge } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Task } from '../../../types';

interface TaskRowProps {
  task: Task;
  /** assignment is the members and the due date; project is the project's name. */
  subtitle?: 'assignment' | 'project' | 'both';
}

export const TaskRow = memo(
  ({ task, subtitle = 'assignment' }: TaskRowProps) => {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { today, formatDate } = useFormatter();
    const project = useRow('projects', task.project_id);
    const [firstMemberId, ...otherMemberIds] = listMemberIds(task);
    const memberName =
      useRow('users', firstMemberId)?.name ?? t('tasks.unassigned');
    const showsAssignment = subtitle !== 'project';
    const isOverdue = isOverdueTask(task, project, today);
    const assignment = joinLabels(
      otherMemberIds.length > 0
        ? `${memberName} +${otherMemberIds.length}`
        : memberName,
      task.due_date &&
        t(isOverdue ? 'tasks.wasDue' : 'tasks.due', {
          date: formatDate(task.due_date),
        }),
    );
    return (
      <ListRow
        title={task.title}
        subtitle={joinLabels(
          showsAssignment && assignment,
          subtitle !== 'assignment' && project?.name,
        )}
        subtitleColor={
          isOverdue && subtitle === 'assignment' ? 'danger' : undefined
        }
        recordId={task.id}
        trailing={<StatusBadge enumName="TaskStatus" value={task.status} />}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      />
    );
  },
);
