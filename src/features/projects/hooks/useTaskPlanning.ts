import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenTask, listMemberIds } from '../../../domain/tasks';
import { buildUpdate } from '../../../services/sync';
import {
  useConfirm,
  useFormatter,
  useRowLookup,
  useSaveChanges,
} from '../../../shared/hooks';
import type { LocalDate, Task } from '../../../types';
import { useLeaveLookup } from '../../tasks';
import { calculateDueDates, sortByStage } from '../utils/taskPlanning';
import { useProjectTasks } from './useProjectTasks';

/** Returns a function that resolves to false if a member of tasks is on leave on its due date and the user backs out. */
function useConfirmLeave(): (tasks: Task[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const getUser = useRowLookup('users');
  const findLeave = useLeaveLookup();
  return async tasks => {
    for (const task of tasks) {
      const date = task.due_date;
      const userId =
        date && listMemberIds(task).find(id => findLeave(id, date));
      if (userId) {
        return confirm({
          title: t('projects.planning.onLeaveTitle', {
            name: getUser(userId)?.name,
          }),
          message: t('projects.planning.onLeaveMessage', {
            title: task.title,
            date: formatDate(date, 'withWeekday'),
          }),
          icon: 'airplane-outline',
          tone: 'warning',
          confirmLabel: t('projects.planning.saveAnyway'),
        });
      }
    }
    return true;
  };
}

export function useTaskPlanning(projectId: string) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const confirmLeave = useConfirmLeave();
  const tasks = sortByStage(useProjectTasks(projectId).filter(isOpenTask));
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectedTasks = tasks.filter(task => selectedIds.includes(task.id));

  const isSelected = (subset: Task[]) =>
    subset.every(task => selectedIds.includes(task.id));
  const toggleSelection = (subset: Task[]) => {
    const subsetIds = subset.map(task => task.id);
    const otherIds = selectedIds.filter(id => !subsetIds.includes(id));
    setSelectedIds(isSelected(subset) ? otherIds : [...otherIds, ...subsetIds]);
  };

  /** patches are in the order of selectedTasks. */
  const savePatches = async (
    patches: Partial<Task>[],
    successMessage: string,
  ) => {
    const patchedTasks = selectedTasks.map((task, index) => ({
      ...task,
      ...patches[index],
    }));
    const changes = selectedTasks.map((task, index) =>
      buildUpdate('tasks', task, patches[index]),
    );
    const group = { table: 'projects', id: projectId } as const;
    if (
      (await confirmLeave(patchedTasks)) &&
      (await saveChanges(changes, { group, successMessage }))
    ) {
      setSelectedIds([]);
    }
  };
  const assignTasks = (userId: string) =>
    savePatches(
      selectedTasks.map(() => ({ assignee_id: userId })),
      t('projects.planning.assigned', { count: selectedTasks.length }),
    );
  const rescheduleTasks = (date: LocalDate, keepsGaps: boolean) =>
    savePatches(
      calculateDueDates(selectedTasks, date, keepsGaps).map(due_date => ({
        due_date,
      })),
      t('projects.planning.rescheduled', { count: selectedTasks.length }),
    );
  return {
    tasks,
    selectedTasks,
    isSelected,
    toggleSelection,
    assignTasks,
    rescheduleTasks,
  };
}
