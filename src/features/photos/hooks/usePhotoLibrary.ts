import { useTranslation } from 'react-i18next';
import { useConfirm, useDeviceServices } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';

const SELECTION_LIMIT = 20;

/** Returns a function that opens the photo library. It resolves to no URIs if the user cancels or access is denied. */
export function usePhotoLibrary(): () => Promise<string[]> {
  const { t } = useTranslation();
  const { photoLibrary, permissions } = useDeviceServices();
  const confirm = useConfirm();

  const offerSettings = async () => {
    const isConfirmed = await confirm({
      title: t('photos.libraryDenied.title'),
      message: t('photos.libraryDenied.message'),
      icon: 'images-outline',
      confirmLabel: t('photos.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  };

  return async () => {
    const result = await photoLibrary.pickPhotos(SELECTION_LIMIT);
    if (result.status === 'denied') {
      await offerSettings();
    } else if (result.status === 'unavailable') {
      showToast('error', t('photos.libraryUnavailable'));
    }
    return result.status === 'success' ? result.uris : [];
  };
}
