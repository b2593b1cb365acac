import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncError } from '../../../services/store/queueSelectors';
import type { ChangeEditor } from '../../../services/sync/queueTransitions';
import { useLoadedTables, useSyncClient } from '../../../shared/hooks';
import { hasMovableWork, moveWorkToTask } from '../utils/taskMove';

/** Tells whether error holds work on a deleted task, which only another task can take. */
export function useTaskMove(error: SyncError) {
  const { t } = useTranslation();
  const { replica } = useSyncClient();
  const isMovable = hasMovableWork(error);
  const reader = useLoadedTables(isMovable ? ['tasks'] : []);
  const [needsTask] = useState(
    isMovable && !reader.getRow('tasks', error.group.id),
  );

  /** Without taskId, the returned editor changes nothing. */
  const loadTaskMove = async (taskId: string | null): Promise<ChangeEditor> => {
    const task = taskId ? reader.getRow('tasks', taskId) : undefined;
    if (!task) {
      return changes => changes;
    }
    // If the checklist is unreadable, the answers become notes.
    await Promise.allSettled([
      replica.load('checklist_items', task.project_id),
    ]);
    const checklist = reader
      .listPartition('checklist_items', task.project_id)
      .filter(item => item.task_id === task.id);
    return changes => moveWorkToTask(changes, task, checklist, t);
  };

  return { needsTask, loadTaskMove };
}
