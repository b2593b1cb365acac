import ImageResizer from '@bam.tech/react-native-image-resizer';

/** Writes an upright JPEG of at most maxDimension pixels, with no metadata, to the cache, and returns its path. */
export async function resizeImage(
  uri: string,
  maxDimension: number,
  quality: number,
): Promise<string> {
  const { path } = await ImageResizer.createResizedImage(
    uri,
    maxDimension,
    maxDimension,
    'JPEG',
    quality,
    0,
    null,
    false,
    { onlyScaleDown: true },
  );
  return path;
}
