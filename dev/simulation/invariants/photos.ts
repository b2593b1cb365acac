import { getPhotoFileName } from '../../../src/features/photos/utils/photoFiles';
import type { ApiClient } from '../../../src/services/api/client';
import { downloadPhoto } from '../../../src/services/api/endpoints/photos.api';
import type { Photo } from '../../../src/types';
import type { History } from '../History';
import { buildImageBytes } from '../SimulatedPhotoFiles';
import type { Violation } from './violations';

/** Every photo row has its own image on the server, unless its upload was refused or its delete was queued. */
export async function checkPhotos(
  api: ApiClient,
  photos: Photo[],
  history: History,
): Promise<Violation[]> {
  const violations: Violation[] = [];
  for (const photo of photos) {
    if (photo.object_key) {
      const expected = buildImageBytes(getPhotoFileName(photo.id));
      history.counters.increment('checks', 'images');
      if (!expected.equals(await downloadPhoto(api, photo.object_key))) {
        violations.push({
          invariant: 'photos',
          message: 'The stored image differs from the captured one',
          details: photo,
        });
      }
    } else if (!history.abandonedPhotoIds.has(photo.id)) {
      violations.push({
        invariant: 'photos',
        message: 'The image was never uploaded',
        details: photo,
      });
    }
  }
  return violations;
}
