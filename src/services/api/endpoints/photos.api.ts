import type { Photo, PhotoSize, PhotoUploadResponse } from '../../../types';
import { downloadBytes, TRANSFER_TIMEOUT_MS, type ApiClient } from '../client';

export function uploadPhoto(
  client: ApiClient,
  photo: Pick<Photo, 'id' | 'owner_type' | 'owner_id'>,
  filePart: object,
): Promise<PhotoUploadResponse> {
  const data = new FormData();
  data.append('id', photo.id);
  data.append('owner_type', photo.owner_type);
  data.append('owner_id', photo.owner_id);
  data.append('file', filePart as Blob);
  return client.request({
    method: 'POST',
    url: '/photos',
    data,
    timeout: TRANSFER_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}

export function downloadPhoto(
  client: ApiClient,
  objectKey: string,
  size?: PhotoSize,
): Promise<Uint8Array> {
  return downloadBytes(
    client,
    `/photos/${encodeURIComponent(objectKey)}`,
    size && { size },
  );
}
