import { memo } from 'react';
import { ListRow } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Task } from '../../../types';
import { DateTile } from './DateTile';

interface MyTaskRowProps {
  task: Task;
}

/** A task of the signed-in user that needs no action today. */
export const MyTaskRow = memo(({ task }: MyTaskRowProps) => {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const project = useRow('projects', task.project_id);
  const isDone = task.status === 'done';
  return (
    <ListRow
      leading={
        task.due_date && !isDone ? <DateTile date={task.due_date} /> : undefined
      }
      icon={isDone ? 'checkmark' : 'calendar-clear-outline'}
      tone={isDone ? 'success' : 'neutral'}
      title={task.title}
      subtitle={joinLabels(
        project?.name,
        task.completed_at && formatDateTime(task.completed_at),
      )}
      recordId={task.id}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});
