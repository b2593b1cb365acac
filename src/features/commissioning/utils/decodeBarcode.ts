// Metro evaluates an import at its first use. Nothing here uses ZXing at module level, so it loads with the first frame.
import {
  BinaryBitmap,
  Code128Reader,
  Code39Reader,
  DataMatrixReader,
  HybridBinarizer,
  QRCodeReader,
  RGBLuminanceSource,
  type Reader,
} from '@zxing/library';
import type { GrayscaleImage } from '../../../services/device';
import { sampleCenter, sampleLine, type ScanLine } from './sampleImage';

/** The longer side of a frame, in pixels. The sizes below are chosen for it. */
export const FRAME_DIMENSION = 1280;

const ANGLE_STEP_DEGREES = 10;

/** A fan through the centre, then level and upright lines beside it for a label that is slightly off centre. */
const SCAN_LINES: readonly ScanLine[] = [
  ...Array.from({ length: 180 / ANGLE_STEP_DEGREES }, (_, index) => ({
    angleDegrees: index * ANGLE_STEP_DEGREES,
    offset: 0,
  })),
  ...[-70, 70].flatMap(offset =>
    [0, 90].map(angleDegrees => ({ angleDegrees, offset })),
  ),
];
const CONFIRMATION_DISTANCE = 3;

const SQUARE_SIZE = 360;
/** A stride of 2 covers a code that fills the target, and 1 resolves a small one. */
const SQUARE_STRIDES = [2, 1];

/**
 * Returns the text of the Code 128, Code 39, QR or Data Matrix code at frame's centre, or null.
 * Hermes has no JIT, so it reads a fixed number of pixels and never the whole frame.
 */
export function decodeBarcode(frame: GrayscaleImage): string | null {
  return decodeLinearCode(frame) ?? decodeMatrixCode(frame);
}

function decodeLinearCode(frame: GrayscaleImage): string | null {
  const readers = [new Code128Reader(), new Code39Reader()];
  for (const { angleDegrees, offset } of SCAN_LINES) {
    const readLine = (shift: number) =>
      readText(
        sampleLine(frame, { angleDegrees, offset: offset + shift }),
        readers,
      );
    const text = readLine(0);
    // Code 39 has no checksum, so a parallel line must agree.
    if (
      text &&
      (text === readLine(CONFIRMATION_DISTANCE) ||
        text === readLine(-CONFIRMATION_DISTANCE))
    ) {
      return text;
    }
  }
  return null;
}

function decodeMatrixCode(frame: GrayscaleImage): string | null {
  const readers = [new QRCodeReader(), new DataMatrixReader()];
  for (const stride of SQUARE_STRIDES) {
    const text = readText(sampleCenter(frame, SQUARE_SIZE, stride), readers);
    if (text) {
      return text;
    }
  }
  return null;
}

function readText(
  { pixels, width, height }: GrayscaleImage,
  readers: readonly Reader[],
): string | null {
  const bitmap = new BinaryBitmap(
    new HybridBinarizer(new RGBLuminanceSource(pixels, width, height)),
  );
  for (const reader of readers) {
    try {
      return reader.decode(bitmap).getText();
    } catch {
      // ZXing throws when the image holds no code of the reader's format.
    }
  }
  return null;
}
