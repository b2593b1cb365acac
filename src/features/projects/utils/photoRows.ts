import { groupItems, splitIntoChunks } from '../../../domain/collections';
import type { Photo } from '../../../types';

/** One line of a project's gallery. */
export interface PhotoRow {
  id: string;
  ownerId: string;
  photos: Photo[];
}

/** Groups photos by owner, in the order of each owner's first photo, in lines of columnCount. */
export function buildPhotoRows(
  photos: readonly Photo[],
  columnCount: number,
): PhotoRow[] {
  return [...groupItems(photos, photo => photo.owner_id)].flatMap(
    ([ownerId, ownerPhotos]) =>
      splitIntoChunks(ownerPhotos, columnCount).map(rowPhotos => ({
        id: rowPhotos[0].id,
        ownerId,
        photos: rowPhotos,
      })),
  );
}
