import { FakePhotoFiles } from '../fakes/FakePhotoFiles';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Returns an image that is unique to fileName. PNG decoders ignore the bytes after the last chunk. */
export function buildImageBytes(fileName: string): Buffer<ArrayBuffer> {
  return Buffer.concat([ONE_PIXEL_PNG, Buffer.from(fileName)]);
}

/** Photo files that the real server accepts. */
export class SimulatedPhotoFiles extends FakePhotoFiles {
  override async createUploadPart(fileName: string): Promise<Blob> {
    return new Blob([buildImageBytes(fileName)], { type: 'image/png' });
  }
}
