import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { compareNewestFirst } from '../../../domain/ordering';
import { isTaskMember } from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import { Card, RecordField } from '../../../shared/components';
import {
  useCurrentUser,
  usePermissions,
  useRowLookup,
  useRows,
} from '../../../shared/hooks';

interface TaskMoveCardProps {
  control: Control;
  deletedTitle?: string;
}

/** Picks the task that takes over the work done on a deleted one. */
export function TaskMoveCard({ control, deletedTitle }: TaskMoveCardProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const canWorkOnAll = usePermissions().canAll('insert', 'task_notes');
  const query = useMemo(
    (): RowQuery<'tasks'> => ({
      filter: task =>
        task.status !== 'cancelled' &&
        (canWorkOnAll || isTaskMember(task, userId)),
      compare: compareNewestFirst,
    }),
    [canWorkOnAll, userId],
  );
  const tasks = useRows('tasks', query);
  const getProject = useRowLookup('projects');
  const options = useMemo(
    () =>
      tasks.map(task => ({
        value: task.id,
        label: task.title,
        description: getProject(task.project_id)?.name,
      })),
    [tasks, getProject],
  );
  return (
    <Card title={deletedTitle}>
      <RecordField
        control={control}
        name="taskId"
        label={t('sync.retry.moveTo')}
        hint={t(
          options.length > 0 ? 'sync.retry.moveHint' : 'sync.retry.noTasks',
        )}
        options={options}
      />
    </Card>
  );
}
