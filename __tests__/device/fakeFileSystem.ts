/** The part of react-native-fs that the adapters use, over a map of files by path. */
export const files = new Map();

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

const removeScheme = path => path.replace('file://', '');
const listPaths = path =>
  [...files.keys()].filter(other =>
    `${other}/`.startsWith(`${removeScheme(path)}/`),
  );

export const mkdir = async () => undefined;
export const exists = async path => listPaths(path).length > 0;
export const unlink = async path =>
  listPaths(path).forEach(other => files.delete(other));
export const stat = async path => files.get(removeScheme(path));
export const readFile = async path => files.get(removeScheme(path)).content;
export const readDir = async directory =>
  listPaths(directory).map(path => ({ path, ...files.get(path) }));
export const writeFile = async (path, content) =>
  files.set(path, { content, size: content.length, mtime: new Date() });

export async function moveFile(sourcePath, targetPath) {
  files.set(targetPath, files.get(sourcePath));
  files.delete(sourcePath);
}
