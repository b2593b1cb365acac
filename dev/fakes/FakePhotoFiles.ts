import type { PhotoFileService } from '../../src/services/device';

export class FakePhotoFiles implements PhotoFileService {
  /** iOS moves this directory when the app is updated. */
  documentsDirectory = 'file:///documents';
  readonly cachedFileNames = new Set<string>();

  constructor(readonly pendingFileNames = new Set<string>()) {}

  async savePendingPhoto(_sourceUri: string, fileName: string): Promise<void> {
    this.pendingFileNames.add(fileName);
  }

  async createUploadPart(fileName: string): Promise<Blob> {
    return new Blob([fileName]);
  }

  async movePendingPhotoToCache(fileName: string): Promise<void> {
    this.pendingFileNames.delete(fileName);
    this.cachedFileNames.add(fileName);
  }

  async deletePendingPhoto(fileName: string): Promise<void> {
    this.pendingFileNames.delete(fileName);
  }

  async findPhotoUri(fileName: string): Promise<string | null> {
    if (this.pendingFileNames.has(fileName)) {
      return `${this.documentsDirectory}/${fileName}`;
    }
    return this.cachedFileNames.has(fileName) ? getCacheUri(fileName) : null;
  }

  async cachePhoto(fileName: string): Promise<string> {
    this.cachedFileNames.add(fileName);
    return getCacheUri(fileName);
  }

  async clearCache(): Promise<void> {
    this.cachedFileNames.clear();
  }
}

function getCacheUri(fileName: string): string {
  return `file:///cache/${fileName}`;
}
