import { useTranslation } from 'react-i18next';
import { isAnsweredOrSkipped } from '../../../domain/checklists';
import { getReopenedStatus, isOpenTask } from '../../../domain/tasks';
import { buildDelete } from '../../../services/sync';
import { buildDeleteAction, type MenuAction } from '../../../shared/components';
import {
  useConfirm,
  useDeleteAndClose,
  usePartitionRows,
  useRowsBy,
  type Confirmation,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Task } from '../../../types';
import { getTaskPhotoOwner, useOwnerPhotos } from '../../photos';
import { buildStatusChanges } from '../utils/workChanges';
import { useChecklist } from './useChecklist';
import { useSaveTaskChanges } from './useSaveTaskChanges';

function useHasFieldWork(task: Task): boolean {
  const isOnTask = (row: { task_id: string }) => row.task_id === task.id;
  const records = [
    useRowsBy('check_ins', 'task_id', task.id),
    useRowsBy('time_entries', 'task_id', task.id),
    usePartitionRows('task_notes', task.project_id).filter(isOnTask),
    usePartitionRows('material_usages', task.project_id).filter(isOnTask),
    useOwnerPhotos(getTaskPhotoOwner(task)),
    useChecklist(task).filter(({ item }) => isAnsweredOrSkipped(item)),
  ];
  return records.some(rows => rows.length > 0);
}

/** Returns a manager's actions on task: edit, cancel or reopen, and delete. */
export function useTaskMenu(task: Task): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const deleteAndClose = useDeleteAndClose();
  const saveChanges = useSaveTaskChanges(task.id);
  const hasFieldWork = useHasFieldWork(task);
  const isOpen = isOpenTask(task);

  const cancelIfConfirmed = async (confirmation: Confirmation) => {
    if (await confirm({ tone: 'warning', ...confirmation })) {
      await saveChanges(
        buildStatusChanges(task, 'cancelled'),
        t('tasks.menu.cancelled'),
      );
    }
  };
  const cancelLabels = {
    confirmLabel: t('tasks.menu.cancel'),
    cancelLabel: t('tasks.menu.keep'),
  };

  const cancelTask = () =>
    cancelIfConfirmed({
      title: t('tasks.menu.cancelTitle', { name: task.title }),
      message: t('tasks.menu.cancelMessage'),
      icon: 'close-circle-outline',
      ...cancelLabels,
    });

  const reopenTask = () =>
    saveChanges(
      buildStatusChanges(task, getReopenedStatus(task)),
      t('tasks.menu.reopened'),
    );

  const refuseDelete = () =>
    cancelIfConfirmed({
      title: t('common.cannotDeleteTitle', { name: task.title }),
      message: t(isOpen ? 'errors.task_in_use' : 'tasks.menu.hasFieldWork'),
      icon: 'construct-outline',
      ...(isOpen && cancelLabels),
    });

  const deleteTask = () =>
    deleteAndClose(buildDelete('tasks', task), task.title);

  return [
    {
      label: t('tasks.form.editTitle'),
      icon: 'create-outline',
      onPress: () =>
        navigation.navigate('TaskForm', {
          projectId: task.project_id,
          taskId: task.id,
        }),
    },
    isOpen
      ? {
          label: t('tasks.menu.cancel'),
          icon: 'close-circle-outline',
          onPress: cancelTask,
        }
      : {
          label: t('tasks.menu.reopen'),
          icon: 'arrow-undo-outline',
          onPress: reopenTask,
        },
    buildDeleteAction(hasFieldWork ? refuseDelete : deleteTask, t),
  ];
}
