import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { indexById } from '../../../domain/collections';
import { buildDelete } from '../../../services/sync';
import {
  useCloseScreen,
  useConfirmDelete,
  usePartitionRows,
  usePermissions,
  useSaveChanges,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import type { Photo } from '../../../types';
import { canDeletePhoto, getOwnerKey } from '../utils/photoOwners';

export function usePhotoViewer({
  partitionId,
  photoIds,
  initialIndex,
}: StackParams['PhotoViewer']) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const permissions = usePermissions();
  const confirmDelete = useConfirmDelete();
  const saveChanges = useSaveChanges();
  const partition = usePartitionRows('photos', partitionId);
  const photos = useMemo(() => {
    const photosById = indexById(partition);
    return photoIds.flatMap(id => photosById.get(id) ?? []);
  }, [partition, photoIds]);
  const [scrolledIndex, setIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(scrolledIndex, photos.length - 1));

  const deletePhoto = async (photo: Photo) => {
    const isDeleted =
      (await confirmDelete(t('photos.deleteName'))) &&
      (await saveChanges([buildDelete('photos', photo)], {
        group: getOwnerKey({ type: photo.owner_type, id: photo.owner_id }),
        successMessage: t('common.deleted'),
      }));
    if (isDeleted && photos.length === 1) {
      closeScreen();
    }
  };
  const canDelete = (photo: Photo) => canDeletePhoto(photo, permissions);
  return { photos, index, setIndex, canDelete, deletePhoto };
}
