import type { GrayscaleImage } from '../../../services/device';

const BLACK = 0;
const WHITE = 255;
const BLOCK_SIZE = 24;
/** A smaller range of luminance is noise on a plain surface. */
const MIN_CONTRAST = 40;
const SHARPEN_RADIUS = 3;
const SHARPEN_GAIN = 1;

/** The whole pixels from one sample of a grid to the next in its row. Equal values turn the grid by 45°. */
export interface GridStep {
  stepX: number;
  stepY: number;
}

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

/**
 * Turns a row from sampleLine black and white. Each sample is sharpened against blur and compared with the middle
 * of the range around it, because ZXing's one threshold per row is misled by the dark panel beside a label.
 */
export function binarizeLine(line: GrayscaleImage): GrayscaleImage {
  const { width, pixels } = line;
  const binaryPixels = new Uint8ClampedArray(width).fill(WHITE);
  for (let start = SHARPEN_RADIUS; start < width; start += BLOCK_SIZE) {
    const end = Math.min(start + BLOCK_SIZE, width - SHARPEN_RADIUS);
    const neighborhood = pixels.subarray(
      Math.max(0, start - BLOCK_SIZE),
      end + BLOCK_SIZE,
    );
    const darkest = Math.min(...neighborhood);
    const lightest = Math.max(...neighborhood);
    if (lightest - darkest < MIN_CONTRAST) {
      continue;
    }
    for (let x = start; x < end; x++) {
      const neighborMean =
        (pixels[x - SHARPEN_RADIUS] + pixels[x + SHARPEN_RADIUS]) / 2;
      const sharpened = pixels[x] + SHARPEN_GAIN * (pixels[x] - neighborMean);
      binaryPixels[x] = sharpened < (darkest + lightest) / 2 ? BLACK : WHITE;
    }
  }
  return { ...line, pixels: binaryPixels };
}

/** Returns a square of at most maxSize samples a side from image's centre. */
export function sampleSquare(
  { width, height, pixels }: GrayscaleImage,
  maxSize: number,
  { stepX, stepY }: GridStep,
): GrayscaleImage {
  const halfSize = Math.floor(
    Math.min(maxSize, (Math.min(width, height) - 1) / (stepX + stepY)) / 2,
  );
  const size = 2 * halfSize;
  const centerIndex = Math.floor(height / 2) * width + Math.floor(width / 2);
  const columnStride = stepY * width + stepX;
  const rowStride = stepX * width - stepY;
  const samples = new Uint8ClampedArray(size * size);
  let sampleCount = 0;
  for (let row = -halfSize; row < halfSize; row++) {
    const rowIndex = centerIndex + row * rowStride;
    for (let column = -halfSize; column < halfSize; column++) {
      samples[sampleCount++] = pixels[rowIndex + column * columnStride];
    }
  }
  return { width: size, height: size, pixels: samples };
}
