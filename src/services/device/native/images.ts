import { loadImage, type RawPixelData } from 'react-native-nitro-image';
import type { GrayscaleImage, ImageService } from '..';
import { deletePath } from './directories';
import { resizeImage } from './resizeImage';

const JPEG_QUALITY = 95;

/** Green carries most of the luminance, and one channel is quick to copy without a JIT. */
function extractGreenChannel({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): GrayscaleImage {
  const channelIndex = pixelFormat.indexOf('G');
  if (channelIndex < 0) {
    throw new Error(`Pixel format ${pixelFormat} has no green channel`);
  }
  const bytesPerPixel = pixelFormat.length;
  const bytes = new Uint8Array(buffer);
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = bytes[index * bytesPerPixel + channelIndex];
  }
  return { width, height, pixels };
}

export const images: ImageService = {
  async consumeAsGrayscale(uri, maxDimension) {
    // The resizer applies the EXIF rotation, which nitro-image ignores.
    const filePath = await resizeImage(uri, maxDimension, JPEG_QUALITY).finally(
      () => deletePath(decodeURI(uri)),
    );
    try {
      const image = await loadImage({ filePath });
      return extractGreenChannel(await image.toRawPixelDataAsync());
    } finally {
      await deletePath(filePath);
    }
  },
};
