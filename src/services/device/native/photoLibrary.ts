import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibraryService } from '..';

/** The system's picker shares only the chosen photos, so the app asks for no library permission. */
export const photoLibrary: PhotoLibraryService = {
  async pickPhotos(selectionLimit) {
    const { errorCode, assets = [] } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
    });
    if (errorCode) {
      return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
    }
    const uris = assets.flatMap(asset => asset.uri ?? []);
    return uris.length > 0
      ? { status: 'success', uris }
      : { status: 'cancelled' };
  },
};
