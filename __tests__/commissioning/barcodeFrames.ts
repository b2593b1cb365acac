import type { GrayscaleImage } from '../../src/services/device';
// The module patterns come from bwip-js, an encoder that shares no code with the decoder.
import barcodes from '../../testdata/barcodes.json';

export type Barcode = (typeof barcodes)[number];

export const BARCODES = barcodes;

const WIDTH = 960;
const HEIGHT = 1280;
const BAR_HEIGHT = 120;
const LABEL_MARGIN = 50;
const INK = 45;
const PAPER = 215;
const PANEL = 80;
const NOISE_RANGE = 16;

interface Distortion {
  angleDegrees?: number;
  scale?: number;
  /** Moves the label right and down from the centre, in pixels. */
  offset?: number;
  /** The radius of a box blur that is applied twice, in pixels. */
  blurRadius?: number;
}

/** Returns a noisy camera frame of barcode's label on a dark panel, lit from one side. */
export function renderFrame(
  { rows, moduleSize }: Barcode,
  { angleDegrees = 0, scale = 1, offset = 0, blurRadius = 0 }: Distortion = {},
): GrayscaleImage {
  const { abs, floor, cos, sin, PI } = Math;
  const cosine = cos((angleDegrees * PI) / 180) / scale;
  const sine = sin((angleDegrees * PI) / 180) / scale;
  const rowHeight = rows.length === 1 ? BAR_HEIGHT : moduleSize;
  const halfWidth = (rows[0].length * moduleSize) / 2;
  const halfHeight = (rows.length * rowHeight) / 2;
  const getLuminance = (x: number, y: number) => {
    const labelX = x * cosine + y * sine;
    const labelY = y * cosine - x * sine;
    if (
      abs(labelX) > halfWidth + LABEL_MARGIN ||
      abs(labelY) > halfHeight + LABEL_MARGIN
    ) {
      return PANEL;
    }
    const row = rows[floor((labelY + halfHeight) / rowHeight)];
    return row?.[floor((labelX + halfWidth) / moduleSize)] === '1'
      ? INK
      : PAPER;
  };

  let pixels: Uint8ClampedArray = new Uint8ClampedArray(WIDTH * HEIGHT);
  for (let index = 0; index < pixels.length; index++) {
    const x = (index % WIDTH) - WIDTH / 2 - offset;
    const y = floor(index / WIDTH) - HEIGHT / 2 - offset;
    const lighting = 1 + (0.2 * x) / WIDTH;
    pixels[index] =
      (lighting * (getLuminance(x, y) + getLuminance(x + 0.5, y + 0.5))) / 2;
  }
  for (const stride of blurRadius > 0 ? [1, WIDTH, 1, WIDTH] : []) {
    pixels = blurPixels(pixels, stride, blurRadius);
  }
  addNoise(pixels);
  return { width: WIDTH, height: HEIGHT, pixels };
}

function blurPixels(pixels: Uint8ClampedArray, stride: number, radius: number) {
  const blurredPixels = new Uint8ClampedArray(pixels);
  const margin = radius * stride;
  for (let index = margin; index < pixels.length - margin; index++) {
    let sum = 0;
    for (let distance = -margin; distance <= margin; distance += stride) {
      sum += pixels[index + distance];
    }
    blurredPixels[index] = sum / (2 * radius + 1);
  }
  return blurredPixels;
}

/** Uses a seeded Lehmer generator, so that every run sees the same frame. */
function addNoise(pixels: Uint8ClampedArray) {
  let state = 1;
  for (let index = 0; index < pixels.length; index++) {
    state = (state * 48_271) % 2_147_483_647;
    pixels[index] += (state % NOISE_RANGE) - NOISE_RANGE / 2;
  }
}
