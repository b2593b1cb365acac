import { useMemo } from 'react';
import { usePartitionRows } from '../../../shared/hooks';
import type { Photo } from '../../../types';
import type { PhotoOwner } from '../utils/photoOwners';

/** Returns the photos that belong to owner itself, oldest first. */
export function useOwnerPhotos(owner: PhotoOwner): readonly Photo[] {
  const photos = usePartitionRows('photos', owner.projectId ?? owner.id);
  return useMemo(
    () => photos.filter(photo => photo.owner_id === owner.id),
    [photos, owner.id],
  );
}
