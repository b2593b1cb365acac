import { useSavePhotos, type SavePhotoOptions } from '../hooks/useSavePhotos';
import type { PhotoOwner } from '../utils/photoOwners';
import { PhotoCamera, type PhotoCameraProps } from './PhotoCamera';

interface AddPhotosCameraProps
  extends
    Pick<SavePhotoOptions, 'checklistItemId'>,
    Omit<PhotoCameraProps, 'onAdd'> {
  owner: PhotoOwner;
}

/** A PhotoCamera that queues each shot at once as a photo of owner. */
export function AddPhotosCamera({
  owner,
  title,
  onClose,
  ...saveOptions
}: AddPhotosCameraProps) {
  const savePhotos = useSavePhotos();
  return (
    <PhotoCamera
      title={title}
      onAdd={uris => savePhotos(owner, uris, saveOptions)}
      onClose={onClose}
    />
  );
}
