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
import {
  sampleLine,
  sampleSquare,
  binarizeLine,
  type GridStep,
  type ScanLine,
} from './sampleImage';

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

const SQUARE_SIZE = 300;
/** A coarse grid and a fine one, then turned ones: ZXing finds a Data Matrix on a small label only when it is nearly level. */
const GRID_STEPS: readonly GridStep[] = [
  { stepX: 2, stepY: 0 },
  { stepX: 1, stepY: 0 },
  { stepX: 2, stepY: 1 },
  { stepX: 1, stepY: 1 },
  { stepX: 1, stepY: 2 },
];

/**
 * Returns the text of the Code 128, Code 39, QR or Data Matrix code at frame's centre, or null.
 * Hermes has no JIT, so it reads a fixed number of pixels, and awaits yieldThread between passes.
 */
export async function decodeBarcode(
  frame: GrayscaleImage,
  yieldThread?: () => Promise<void>,
): Promise<string | null> {
  let text = decodeLinearCode(frame);
  for (const step of GRID_STEPS) {
    if (text) {
      break;
    }
    await yieldThread?.();
    text = readText(sampleSquare(frame, SQUARE_SIZE, step), [
      new QRCodeReader(),
      new DataMatrixReader(),
    ]);
  }
  return text;
}

function decodeLinearCode(frame: GrayscaleImage): string | null {
  const readers = [new Code128Reader(), new Code39Reader()];
  for (const { angleDegrees, offset } of SCAN_LINES) {
    const readLine = (shift: number) =>
      readText(
        binarizeLine(
          sampleLine(frame, { angleDegrees, offset: offset + shift }),
        ),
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
