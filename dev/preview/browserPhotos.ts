import { clear, createStore, del, get, set } from 'idb-keyval';
import type { ImageService, PhotoFileService } from '../../src/services/device';

const pendingPhotos = createStore('pending-photos', 'files');
const cachedPhotos = createStore('cached-photos', 'files');

async function drawScaledImage(
  uri: string,
  maxDimension: number,
): Promise<OffscreenCanvasRenderingContext2D> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const context = canvas.getContext('2d')!;
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return context;
}

export const browserPhotoFiles: PhotoFileService = {
  async savePendingPhoto(sourceUri, fileName, maxDimension) {
    const { canvas } = await drawScaledImage(sourceUri, maxDimension);
    await set(
      fileName,
      await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }),
      pendingPhotos,
    );
  },
  createUploadPart: async fileName =>
    (await get<Blob>(fileName, pendingPhotos))!,
  async movePendingPhotoToCache(fileName) {
    await set(fileName, await get(fileName, pendingPhotos), cachedPhotos);
    await del(fileName, pendingPhotos);
  },
  deletePendingPhoto: fileName => del(fileName, pendingPhotos),
  async findPhotoUri(fileName) {
    const blob =
      (await get<Blob>(fileName, pendingPhotos)) ??
      (await get<Blob>(fileName, cachedPhotos));
    return blob ? URL.createObjectURL(blob) : null;
  },
  async cachePhoto(fileName, bytes) {
    const blob = new Blob([bytes.slice()]);
    await set(fileName, blob, cachedPhotos);
    return URL.createObjectURL(blob);
  },
  clearCache: () => clear(cachedPhotos),
};

export const browserImages: ImageService = {
  async consumeAsGrayscale(uri, maxDimension) {
    const context = await drawScaledImage(uri, maxDimension);
    const { data, width, height } = context.getImageData(
      0,
      0,
      context.canvas.width,
      context.canvas.height,
    );
    const greenChannel = data.filter((_, index) => index % 4 === 1);
    return { width, height, pixels: greenChannel };
  },
};
