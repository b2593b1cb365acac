import { crc32, deflateSync } from 'node:zlib';

export const IMAGE_WIDTH = 800;
export const IMAGE_HEIGHT = 600;

const BYTES_PER_PIXEL = 3;
/** Each PNG scanline starts with its filter type, which stays 0 (none). */
const BYTES_PER_ROW = 1 + IMAGE_WIDTH * BYTES_PER_PIXEL;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Bit depth 8, RGB, default compression and filtering, no interlacing. */
const PNG_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

export type Box = [left: number, top: number, width: number, height: number];

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** Draws flat shapes, which must lie inside the image. A color is #rrggbb. */
export class Bitmap {
  private readonly scanlines = Buffer.alloc(BYTES_PER_ROW * IMAGE_HEIGHT);

  /** topInset narrows the top edge on both sides, which gives a trapezoid. */
  fillBox(color: string, [left, top, width, height]: Box, topInset = 0): void {
    for (let row = 0; row < height; row++) {
      const inset = topInset * (1 - row / height);
      this.fillSpan(color, top + row, left + inset, left + width - inset);
    }
  }

  fillCircle(
    color: string,
    centerX: number,
    centerY: number,
    radius: number,
  ): void {
    for (let offset = -radius; offset <= radius; offset++) {
      const halfWidth = Math.sqrt(radius ** 2 - offset ** 2);
      this.fillSpan(
        color,
        centerY + offset,
        centerX - halfWidth,
        centerX + halfWidth,
      );
    }
  }

  encodePng(): Buffer {
    return Buffer.concat([
      PNG_SIGNATURE,
      encodeChunk(
        'IHDR',
        encodeUint32(IMAGE_WIDTH),
        encodeUint32(IMAGE_HEIGHT),
        PNG_FORMAT,
      ),
      encodeChunk('IDAT', deflateSync(this.scanlines)),
      encodeChunk('IEND'),
    ]);
  }

  private fillSpan(
    color: string,
    y: number,
    startX: number,
    endX: number,
  ): void {
    const getOffset = (x: number) =>
      y * BYTES_PER_ROW + 1 + Math.round(x) * BYTES_PER_PIXEL;
    this.scanlines.fill(
      color.slice(1),
      getOffset(startX),
      getOffset(endX),
      'hex',
    );
  }
}
