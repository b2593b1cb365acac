import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getStageCount } from '../../../domain/progress';
import { isOpenProject } from '../../../domain/projects';
import { isOpenTask, listMemberIds } from '../../../domain/tasks';
import {
  Fab,
  ListRow,
  RecordList,
  RowGroup,
  type Action,
} from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Task } from '../../../types';
import { TaskRow } from '../../tasks';
import { ApplyTemplateSheet } from '../../templates';
import { useProjectTasks } from '../hooks/useProjectTasks';
import type { ProjectTabProps } from '../utils/projectTabs';
import { sortByStage } from '../utils/taskPlanning';

export function ProjectTasksTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermissions().can('insert', 'tasks');
  const tasksByDueDate = useProjectTasks(project.id);
  const tasks = useMemo(() => sortByStage(tasksByDueDate), [tasksByDueDate]);
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const openTasks = tasks.filter(isOpenTask);
  const canAdd = canManage && isOpenProject(project);

  const addAction: Action = {
    label: t('projects.tasks.add'),
    icon: 'add',
    onPress: () => navigation.navigate('TaskForm', { projectId: project.id }),
  };
  const templateAction: Action = {
    label: t('projects.tasks.useTemplate'),
    onPress: () => setIsTemplateSheetOpen(true),
  };
  const getSectionTitle = (task: Task) =>
    task.ticket_id
      ? t('projects.tasks.service')
      : t('projects.tasks.stageTitle', {
          stage: t(`enums.Stage.${task.stage}`),
          ...getStageCount(project.stage_counts, task.stage),
        });
  return (
    <>
      <RecordList
        items={tasks}
        renderItem={task => <TaskRow task={task} />}
        getSectionTitle={getSectionTitle}
        header={
          canManage &&
          openTasks.length > 1 && (
            <PlanningRow projectId={project.id} openTasks={openTasks} />
          )
        }
        emptyState={{
          icon: 'checkbox-outline',
          title: t('projects.tasks.emptyTitle'),
          message: t('projects.tasks.emptyMessage'),
          ...(canAdd && { action: addAction, secondaryAction: templateAction }),
        }}
      />
      {canAdd && tasks.length > 0 && <Fab {...addAction} />}
      {isTemplateSheetOpen && (
        <ApplyTemplateSheet
          project={project}
          onClose={() => setIsTemplateSheetOpen(false)}
        />
      )}
    </>
  );
}

interface PlanningRowProps {
  projectId: string;
  openTasks: readonly Task[];
}

function PlanningRow({ projectId, openTasks }: PlanningRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = openTasks.filter(
    task => listMemberIds(task).length === 0,
  ).length;
  return (
    <RowGroup>
      <ListRow
        icon="people-outline"
        tone={count > 0 ? 'warning' : 'primary'}
        title={t('projects.tasks.plan')}
        subtitle={
          count > 0
            ? t('projects.tasks.unassignedCount', { count })
            : t('projects.tasks.planHint')
        }
        onPress={() => navigation.navigate('TaskPlanning', { projectId })}
      />
    </RowGroup>
  );
}
