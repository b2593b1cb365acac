import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../../domain/dates';
import {
  buildInsert,
  createId,
  type ChangeDraft,
} from '../../../services/sync';
import { useDeviceServices, useSaveChanges } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';
import { getPhotoFileName, MAX_PHOTO_DIMENSION } from '../utils/photoFiles';
import { getOwnerKey, type PhotoOwner } from '../utils/photoOwners';

export interface SavePhotoOptions {
  checklistItemId?: string;
  /** Queued before the photo rows, in the same edit, such as the owner's insert. */
  precedingChanges?: ChangeDraft[];
  successMessage?: string;
}

/**
 * Returns a function that resizes the images at sourceUris and queues them as photos of owner.
 * If anything fails, it queues nothing, tells the user and resolves to false.
 */
export function useSavePhotos() {
  const { t } = useTranslation();
  const { photoFiles, getTime } = useDeviceServices();
  const saveChanges = useSaveChanges();

  const saveFiles = async (sourceUris: readonly string[], ids: string[]) => {
    try {
      for (const [index, sourceUri] of sourceUris.entries()) {
        await photoFiles.savePendingPhoto(
          sourceUri,
          getPhotoFileName(ids[index]),
          MAX_PHOTO_DIMENSION,
        );
      }
      return true;
    } catch {
      showToast('error', t('photos.saveFailed'));
      return false;
    }
  };

  return async (
    owner: PhotoOwner,
    sourceUris: readonly string[],
    options: SavePhotoOptions = {},
  ): Promise<boolean> => {
    const ids = sourceUris.map(() => createId());
    const uploads = ids.map(id => ({
      photo: { id, owner_type: owner.type, owner_id: owner.id },
      fileName: getPhotoFileName(id),
    }));
    const inserts = uploads.map(({ photo }) =>
      buildInsert(
        'photos',
        {
          ...photo,
          project_id: owner.projectId,
          checklist_item_id: options.checklistItemId,
          taken_at: formatTimestamp(getTime()),
        },
        { deviceTimeFields: ['taken_at'] },
      ),
    );
    const isSaved =
      (await saveFiles(sourceUris, ids)) &&
      (await saveChanges([...(options.precedingChanges ?? []), ...inserts], {
        group: getOwnerKey(owner),
        successMessage: options.successMessage,
        uploads,
      }));
    if (!isSaved) {
      await Promise.allSettled(
        uploads.map(({ fileName }) => photoFiles.deletePendingPhoto(fileName)),
      );
    }
    return isSaved;
  };
}
