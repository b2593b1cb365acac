import { useTranslation } from 'react-i18next';
import { isOverdueTask, listMemberIds } from '../../../domain/tasks';
import { Notice } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import type { Task } from '../../../types';
import { LeaveNotices } from './LeaveNotices';

interface TaskNoticesProps {
  task: Task;
}

/** Warns that an open task is overdue, that its project is on hold, or that a member is on leave that day. */
export function TaskNotices({ task }: TaskNoticesProps) {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatter();
  const project = useRow('projects', task.project_id);
  if (project?.status === 'on_hold') {
    return (
      <Notice icon="pause-circle-outline" message={t('tasks.detail.onHold')} />
    );
  }
  if (task.due_date && isOverdueTask(task, project, today)) {
    return (
      <Notice
        tone="danger"
        icon="alarm-outline"
        message={t('tasks.wasDue', { date: formatDate(task.due_date) })}
      />
    );
  }
  return <LeaveNotices userIds={listMemberIds(task)} date={task.due_date} />;
}
