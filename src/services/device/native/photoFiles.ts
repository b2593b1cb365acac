import { exists, readDir } from '@dr.pogodin/react-native-fs';
import type { PhotoFileService } from '..';
import {
  CACHE_DIRECTORY,
  deletePath,
  getFileUri,
  moveIntoDirectory,
  PENDING_PHOTO_DIRECTORY,
  PHOTO_CACHE_DIRECTORY,
  writeIntoDirectory,
} from './directories';
import { resizeImage } from './resizeImage';

const JPEG_QUALITY = 80;
const MAX_CACHE_BYTE_COUNT = 200 * 1024 * 1024;
/** Listing the cache is slow, so it is trimmed at the first addition and then at this interval. */
const ADDITIONS_PER_TRIM = 25;

let cacheAdditionCount = 0;

/** Deletes the oldest cached photos beyond the size limit. */
async function trimCache(): Promise<void> {
  cacheAdditionCount += 1;
  if (cacheAdditionCount % ADDITIONS_PER_TRIM !== 1) {
    return;
  }
  const files = await readDir(PHOTO_CACHE_DIRECTORY);
  let byteCount = 0;
  for (const file of files.sort(
    (first, second) => Number(second.mtime) - Number(first.mtime),
  )) {
    byteCount += file.size;
    if (byteCount > MAX_CACHE_BYTE_COUNT) {
      await deletePath(file.path);
    }
  }
}

const getPendingPath = (fileName: string) =>
  `${PENDING_PHOTO_DIRECTORY}/${fileName}`;

export const photoFiles: PhotoFileService = {
  async savePendingPhoto(sourceUri, fileName, maxDimension) {
    await moveIntoDirectory(
      await resizeImage(sourceUri, maxDimension, JPEG_QUALITY),
      PENDING_PHOTO_DIRECTORY,
      fileName,
    );
  },
  createUploadPart: async fileName => ({
    uri: getFileUri(getPendingPath(fileName)),
    name: fileName,
    type: 'image/jpeg',
  }),
  async movePendingPhotoToCache(fileName) {
    await moveIntoDirectory(
      getPendingPath(fileName),
      PHOTO_CACHE_DIRECTORY,
      fileName,
    );
    await trimCache();
  },
  deletePendingPhoto: fileName => deletePath(getPendingPath(fileName)),
  async findPhotoUri(fileName) {
    for (const path of [
      getPendingPath(fileName),
      `${PHOTO_CACHE_DIRECTORY}/${fileName}`,
    ]) {
      if (await exists(path)) {
        return getFileUri(path);
      }
    }
    return null;
  },
  async cachePhoto(fileName, bytes) {
    const uri = await writeIntoDirectory(
      bytes,
      PHOTO_CACHE_DIRECTORY,
      fileName,
    );
    await trimCache();
    return uri;
  },
  clearCache: () => deletePath(CACHE_DIRECTORY),
};
