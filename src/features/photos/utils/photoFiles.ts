import type { ApiClient } from '../../../services/api/client';
import { downloadPhoto } from '../../../services/api/endpoints/photos.api';
import type { PhotoFileService } from '../../../services/device';
import type { Photo, PhotoSize } from '../../../types';

export const MAX_PHOTO_DIMENSION = 1600;

/** Without a size, names the full image. */
export function getPhotoFileName(photoId: string, size?: PhotoSize): string {
  return size ? `${photoId}.${size}.jpg` : `${photoId}.jpg`;
}

/**
 * Returns the image URI of photo from this phone's files, downloading and caching it if needed.
 * Returns null while the file is still on its author's phone. Rejects if the download fails.
 */
export async function loadPhotoUri(
  api: ApiClient,
  photoFiles: PhotoFileService,
  photo: Pick<Photo, 'id' | 'object_key'>,
  size?: PhotoSize,
): Promise<string | null> {
  const fileName = getPhotoFileName(photo.id, size);
  const localUri =
    (await photoFiles.findPhotoUri(fileName)) ??
    (size ? await photoFiles.findPhotoUri(getPhotoFileName(photo.id)) : null);
  if (localUri || !photo.object_key) {
    return localUri;
  }
  return photoFiles.cachePhoto(
    fileName,
    await downloadPhoto(api, photo.object_key, size),
  );
}
