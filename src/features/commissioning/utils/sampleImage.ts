import type { GrayscaleImage } from '../../../services/device';

/** A straight line across an image. */
export interface ScanLine {
  angleDegrees: number;
  /** The distance from the image's centre, in pixels. */
  offset: number;
}

/** Returns the pixels along line as an image of one row, interpolated so that a slanted line keeps bar widths. */
export function sampleLine(
  { width, height, pixels }: GrayscaleImage,
  { angleDegrees, offset }: ScanLine,
): GrayscaleImage {
  const stepX = Math.cos((angleDegrees * Math.PI) / 180);
  const stepY = Math.sin((angleDegrees * Math.PI) / 180);
  const middleX = width / 2 - offset * stepY;
  const middleY = height / 2 + offset * stepX;
  const maxLength = Math.max(width, height);
  const samples = new Uint8ClampedArray(maxLength);
  let sampleCount = 0;
  for (let step = -maxLength / 2; step < maxLength / 2; step++) {
    const x = middleX + step * stepX;
    const y = middleY + step * stepY;
    if (x >= 0 && y >= 0 && x < width - 1 && y < height - 1) {
      const fractionX = x % 1;
      const fractionY = y % 1;
      const upperIndex = (y - fractionY) * width + (x - fractionX);
      const lowerIndex = upperIndex + width;
      const upper =
        pixels[upperIndex] * (1 - fractionX) +
        pixels[upperIndex + 1] * fractionX;
      const lower =
        pixels[lowerIndex] * (1 - fractionX) +
        pixels[lowerIndex + 1] * fractionX;
      samples[sampleCount++] = upper * (1 - fractionY) + lower * fractionY;
    }
  }
  return {
    width: sampleCount,
    height: 1,
    pixels: samples.subarray(0, sampleCount),
  };
}

/** Returns a square of at most maxSize pixels a side from image's centre, keeping one pixel in stride each way. */
export function sampleCenter(
  { width, height, pixels }: GrayscaleImage,
  maxSize: number,
  stride: number,
): GrayscaleImage {
  const size = Math.min(maxSize, Math.floor(Math.min(width, height) / stride));
  const left = Math.floor((width - size * stride) / 2);
  const top = Math.floor((height - size * stride) / 2);
  const samples = new Uint8ClampedArray(size * size);
  for (let y = 0; y < size; y++) {
    const rowStart = (top + y * stride) * width + left;
    for (let x = 0; x < size; x++) {
      samples[y * size + x] = pixels[rowStart + x * stride];
    }
  }
  return { width: size, height: size, pixels: samples };
}
