import type {
  DocumentService,
  PhotoLibraryService,
  ShareService,
} from '../../src/services/device';

function pickFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserPhotoLibrary: PhotoLibraryService = {
  async pickPhotos(selectionLimit) {
    const files = await pickFiles('image/*', selectionLimit > 1);
    const uris = files
      .slice(0, selectionLimit)
      .map(file => URL.createObjectURL(file));
    return uris.length > 0
      ? { status: 'success', uris }
      : { status: 'cancelled' };
  },
};

export const browserDocuments: DocumentService = {
  async pickCsvFile(maxByteCount) {
    const [file] = await pickFiles('.csv,.tsv,.txt', false);
    if (!file || file.size > maxByteCount) {
      return { status: file ? 'too_large' : 'cancelled' };
    }
    return {
      status: 'success',
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
  },
};

/** Downloads the file in place of opening a share sheet. */
export const browserShare: ShareService = {
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },
};
