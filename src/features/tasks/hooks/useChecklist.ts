import { useMemo } from 'react';
import {
  applyPhotoAnswer,
  isAnsweredOrSkipped,
} from '../../../domain/checklists';
import { groupItems } from '../../../domain/collections';
import { usePartitionRows } from '../../../shared/hooks';
import type { ChecklistItem, Photo, Task } from '../../../types';

export interface ChecklistEntry {
  item: ChecklistItem;
  photos: readonly Photo[];
}

/** Returns the checklist of task in order, with the photos of each item. */
export function useChecklist(
  task: Pick<Task, 'id' | 'project_id'>,
): ChecklistEntry[] {
  const projectItems = usePartitionRows('checklist_items', task.project_id);
  const projectPhotos = usePartitionRows('photos', task.project_id);
  return useMemo(() => {
    const photosByItem = groupItems(
      projectPhotos,
      photo => photo.checklist_item_id,
    );
    return projectItems
      .filter(item => item.task_id === task.id)
      .sort((first, second) => first.sort_index - second.sort_index)
      .map(item => {
        const photos = photosByItem.get(item.id) ?? [];
        return { item: applyPhotoAnswer(item, photos), photos };
      });
  }, [projectItems, projectPhotos, task.id]);
}

export function countChecklistProgress(entries: readonly ChecklistEntry[]) {
  return {
    done: entries.filter(({ item }) => isAnsweredOrSkipped(item)).length,
    count: entries.length,
  };
}
