import { readFile, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickResult, DocumentService } from '..';
import { deletePath } from './directories';

async function readPickedFile(
  uri: string,
  fileName: string,
  maxByteCount: number,
): Promise<DocumentPickResult> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.csv' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`The picked file could not be copied: ${copy.copyError}`);
  }
  const path = decodeURI(copy.localUri);
  try {
    // A provider may not report the size before the copy.
    if ((await stat(path)).size > maxByteCount) {
      return { status: 'too_large' };
    }
    return {
      status: 'success',
      fileName,
      bytes: fromBase64(await readFile(path, 'base64')),
    };
  } finally {
    await deletePath(path);
  }
}

export const documents: DocumentService = {
  async pickCsvFile(maxByteCount) {
    try {
      // Providers label CSV files with many types, so a narrower filter would hide some.
      const [{ uri, name, size }] = await pick({ type: [types.allFiles] });
      return (size ?? 0) > maxByteCount
        ? { status: 'too_large' }
        : await readPickedFile(uri, name ?? '', maxByteCount);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
