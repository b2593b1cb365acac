import { useEffect, useState } from 'react';
import {
  useDeviceServices,
  useIsOffline,
  useSyncClient,
} from '../../../shared/hooks';
import type { Photo, PhotoSize } from '../../../types';
import { loadPhotoUri } from '../utils/photoFiles';

export type PhotoSource =
  | { status: 'ready'; uri: string }
  | { status: 'loading' | 'notUploaded' | 'failed' };

/** Loads the image of photo. A missing image is tried again on reconnect, on upload and on retryLoad. */
export function usePhotoSource({ id, object_key }: Photo, size?: PhotoSize) {
  const { api } = useSyncClient();
  const { photoFiles } = useDeviceServices();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ id: string; source: PhotoSource }>();
  // A recycled list cell still holds the result of its previous photo.
  const source: PhotoSource =
    result?.id === id ? result.source : { status: 'loading' };
  const isReady = source.status === 'ready';

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    let isCurrent = true;
    const setSource = (newSource: PhotoSource) =>
      isCurrent && setResult({ id, source: newSource });
    loadPhotoUri(api, photoFiles, { id, object_key }, size).then(
      uri =>
        setSource(uri ? { status: 'ready', uri } : { status: 'notUploaded' }),
      () => setSource({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, photoFiles, id, object_key, size, isReady, isOffline, attemptCount]);

  const retryLoad = () => {
    setResult(undefined);
    setAttemptCount(attemptCount + 1);
  };
  // A file moves when it has uploaded and can leave the cache, so the first unreadable URI is looked up again.
  const handleImageError = () =>
    attemptCount === 0
      ? retryLoad()
      : setResult({ id, source: { status: 'failed' } });
  return { source, retryLoad, handleImageError };
}
