import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';

/** The system never empties the documents directory. */
export const PENDING_PHOTO_DIRECTORY = `${DocumentDirectoryPath}/pending-photos`;
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/sunwright`;
export const PHOTO_CACHE_DIRECTORY = `${CACHE_DIRECTORY}/photos`;
export const SHARED_FILE_DIRECTORY = `${CACHE_DIRECTORY}/shared`;

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Moves the file at sourcePath to fileName in directory, replacing any file there. */
export async function moveIntoDirectory(
  sourcePath: string,
  directory: string,
  fileName: string,
): Promise<void> {
  await mkdir(directory);
  await deletePath(`${directory}/${fileName}`);
  await moveFile(sourcePath, `${directory}/${fileName}`);
}

/** Writes bytes to fileName in directory, and returns the file's URI. */
export async function writeIntoDirectory(
  bytes: Uint8Array,
  directory: string,
  fileName: string,
): Promise<string> {
  await mkdir(directory);
  await writeFile(`${directory}/${fileName}`, toBase64(bytes), 'base64');
  return getFileUri(`${directory}/${fileName}`);
}

export function getFileUri(path: string): string {
  return encodeURI(`file://${path}`);
}
