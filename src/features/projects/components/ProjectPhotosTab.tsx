import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab, RecordList, type Action } from '../../../shared/components';
import { usePartitionRows, usePermissions } from '../../../shared/hooks';
import {
  AddPhotosCamera,
  getProjectPhotoOwner,
  PhotoGrid,
  useGridColumnCount,
} from '../../photos';
import { useHasOwnTask, useProjectTasks } from '../hooks/useProjectTasks';
import { buildPhotoRows } from '../utils/photoRows';
import type { ProjectTabProps } from '../utils/projectTabs';

export function ProjectPhotosTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const photos = usePartitionRows('photos', project.id);
  const tasks = useProjectTasks(project.id);
  const hasOwnTask = useHasOwnTask(project.id);
  const canAdd = usePermissions().can('update', 'projects') || hasOwnTask;
  const columnCount = useGridColumnCount();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const rows = useMemo(
    () => buildPhotoRows(photos, columnCount),
    [photos, columnCount],
  );
  const gallery = rows.flatMap(row => row.photos);
  const addAction: Action = {
    label: t('photos.add'),
    icon: 'camera-outline',
    onPress: () => setIsCameraOpen(true),
  };
  return (
    <>
      <RecordList
        layout="cards"
        items={rows}
        getSectionTitle={row =>
          tasks.find(task => task.id === row.ownerId)?.title ??
          t(
            row.ownerId === project.id
              ? 'enums.PhotoOwnerType.project'
              : 'projects.photos.otherTasks',
          )
        }
        renderItem={row => <PhotoGrid photos={row.photos} gallery={gallery} />}
        emptyState={{
          icon: 'images-outline',
          title: t('projects.photos.emptyTitle'),
          message: t('projects.photos.emptyMessage'),
          action: canAdd ? addAction : undefined,
        }}
      />
      {canAdd && photos.length > 0 && <Fab {...addAction} />}
      {isCameraOpen && (
        <AddPhotosCamera
          owner={getProjectPhotoOwner(project.id)}
          title={project.name}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
