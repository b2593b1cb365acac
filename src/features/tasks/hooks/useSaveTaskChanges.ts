import type { ChangeDraft } from '../../../services/sync';
import { useSaveChanges } from '../../../shared/hooks';

/** Returns a function that queues changes in the task's group, so that all work on it counts as one pending change. */
export function useSaveTaskChanges(taskId: string) {
  const saveChanges = useSaveChanges();
  return (changes: ChangeDraft[], successMessage?: string): Promise<boolean> =>
    saveChanges(changes, {
      group: { table: 'tasks', id: taskId },
      successMessage,
    });
}
