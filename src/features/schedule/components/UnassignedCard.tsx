import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildUpdate } from '../../../services/sync';
import { Button, ListRow, RowGroup } from '../../../shared/components';
import {
  usePermissions,
  useRowLookup,
  useSaveChanges,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { LocalDate, Task } from '../../../types';
import { AssigneeSheet } from '../../tasks';

interface UnassignedCardProps {
  /** At least one. */
  tasks: readonly Task[];
  date: LocalDate;
}

export function UnassignedCard({ tasks, date }: UnassignedCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const getProject = useRowLookup('projects');
  const canAssign = usePermissions().canAll('update', 'tasks');
  const [chosenTask, setChosenTask] = useState<Task | null>(null);

  const assignTask = (task: Task, userId: string) => {
    setChosenTask(null);
    saveChanges([buildUpdate('tasks', task, { assignee_id: userId })], {
      successMessage: t('schedule.assigned'),
    });
  };
  const getControls = (task: Task) => ({
    onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }),
    action: canAssign && (
      <Button
        variant="text"
        label={t('schedule.assign')}
        accessibilityLabel={t('schedule.assignTask', { title: task.title })}
        onPress={() => setChosenTask(task)}
      />
    ),
  });
  const onlyTask = tasks.length === 1 ? tasks[0] : undefined;
  return (
    <RowGroup>
      <ListRow
        icon="alert-circle-outline"
        tone="warning"
        title={t('projects.tasks.unassignedCount', { count: tasks.length })}
        subtitle={
          onlyTask &&
          joinLabels(onlyTask.title, getProject(onlyTask.project_id)?.name)
        }
        {...(onlyTask && getControls(onlyTask))}
      />
      {!onlyTask &&
        tasks.map(task => (
          <ListRow
            key={task.id}
            title={task.title}
            subtitle={getProject(task.project_id)?.name}
            {...getControls(task)}
          />
        ))}
      {chosenTask && (
        <AssigneeSheet
          date={date}
          onSelect={userId => assignTask(chosenTask, userId)}
          onClose={() => setChosenTask(null)}
        />
      )}
    </RowGroup>
  );
}
