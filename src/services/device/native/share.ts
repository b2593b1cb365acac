import Share from 'react-native-share';
import type { ShareService } from '..';
import { SHARED_FILE_DIRECTORY, writeIntoDirectory } from './directories';

export const share: ShareService = {
  // The file stays in the cache, because the receiving app may read it after the sheet has closed.
  async shareFile({ fileName, mimeType, bytes }) {
    const url = await writeIntoDirectory(
      bytes,
      SHARED_FILE_DIRECTORY,
      fileName,
    );
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
};
