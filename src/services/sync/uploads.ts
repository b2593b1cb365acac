import { uploadPhoto } from '../api/endpoints/photos.api';
import { hasErrorCode, RequestError } from '../api/RequestError';
import { listUnsentChanges, type PendingUpload } from '../store/queueSlice';
import { updateQueue, type SyncContext } from './SyncContext';

/**
 * Uploads the files whose rows the server has accepted, and calls onUploaded after each.
 * A file that fails goes to the end of the list, so that it cannot block the others.
 */
export async function uploadPendingPhotos(
  context: SyncContext,
  onUploaded: () => void,
): Promise<void> {
  for (
    let upload = findReadyUpload(context);
    upload;
    upload = findReadyUpload(context)
  ) {
    await sendUpload(context, upload);
    onUploaded();
  }
}

function findReadyUpload({ store }: SyncContext): PendingUpload | undefined {
  const { queue } = store.getState();
  if (queue.uploads.length === 0) {
    return undefined;
  }
  const unacceptedChanges = [
    ...listUnsentChanges(queue),
    ...queue.rejectedChanges.map(({ change }) => change),
  ];
  const unacceptedRowIds = new Set(
    unacceptedChanges.map(change => change.row.id),
  );
  return queue.uploads.find(
    upload => !upload.rejectionCode && !unacceptedRowIds.has(upload.photo.id),
  );
}

async function sendUpload(
  context: SyncContext,
  upload: PendingUpload,
): Promise<void> {
  const { photoFiles } = context.services;
  const replaceUpload = (replacements: PendingUpload[]) =>
    updateQueue(context, queue => ({
      ...queue,
      uploads: queue.uploads.flatMap(other =>
        other.photo.id === upload.photo.id ? replacements : other,
      ),
    }));
  try {
    if (!(await photoFiles.findPhotoUri(upload.fileName))) {
      throw new RequestError('invalid_image');
    }
    await uploadPhoto(
      context.api,
      upload.photo,
      await photoFiles.createUploadPart(upload.fileName),
    );
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'validation_failed',
        'invalid_image',
        'payload_too_large',
        'forbidden',
        'not_found',
      )
    ) {
      return replaceUpload([{ ...upload, rejectionCode: error.code }]);
    }
    await moveUploadToEnd(context, upload.photo.id);
    throw error;
  }
  await replaceUpload([]);
  await photoFiles.movePendingPhotoToCache(upload.fileName);
}

function moveUploadToEnd(context: SyncContext, photoId: string): Promise<void> {
  return updateQueue(context, queue => ({
    ...queue,
    uploads: [
      ...queue.uploads.filter(upload => upload.photo.id !== photoId),
      ...queue.uploads.filter(upload => upload.photo.id === photoId),
    ],
  }));
}
