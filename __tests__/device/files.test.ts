import ImageResizer from '@bam.tech/react-native-image-resizer';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { loadImage } from 'react-native-nitro-image';
import Share from 'react-native-share';
import { documents } from '../../src/services/device/native/documents';
import { images } from '../../src/services/device/native/images';
import { photoFiles } from '../../src/services/device/native/photoFiles';
import { share } from '../../src/services/device/native/share';
import { files } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const MEGABYTE = 1024 * 1024;

beforeEach(() => {
  files.clear();
  ImageResizer.createResizedImage.mockImplementation(async () => {
    files.set('/caches/resized.jpg', { size: 1 });
    return { path: '/caches/resized.jpg' };
  });
});

describe('photo files', () => {
  test('the cache drops its oldest photos beyond 200 MB', async () => {
    files.set('/caches/sunwright/photos/old.jpg', {
      size: 150 * MEGABYTE,
      mtime: new Date(1),
    });
    files.set('/caches/sunwright/photos/recent.jpg', {
      size: 150 * MEGABYTE,
      mtime: new Date(2),
    });

    await photoFiles.cachePhoto('new.jpg', Uint8Array.of(1));

    expect([...files.keys()]).toEqual([
      '/caches/sunwright/photos/recent.jpg',
      '/caches/sunwright/photos/new.jpg',
    ]);
  });

  test('a pending photo survives emptying the cache', async () => {
    await photoFiles.savePendingPhoto('file:///capture.jpg', 'a.jpg', 1600);

    await photoFiles.clearCache();

    expect(await photoFiles.findPhotoUri('a.jpg')).toBe(
      'file:///documents/pending-photos/a.jpg',
    );
  });

  test('a photo is never enlarged', async () => {
    await photoFiles.savePendingPhoto('file:///capture.jpg', 'a.jpg', 1600);

    expect(ImageResizer.createResizedImage.mock.lastCall).toContainEqual({
      onlyScaleDown: true,
    });
  });

  test('an uploaded photo moves to the cache', async () => {
    await photoFiles.savePendingPhoto('file:///capture.jpg', 'a.jpg', 1600);

    await photoFiles.movePendingPhotoToCache('a.jpg');

    expect([...files.keys()]).toEqual(['/caches/sunwright/photos/a.jpg']);
  });
});

describe('scan frames', () => {
  function stubPixels(pixelFormat, bytes) {
    const pixelData = {
      width: 2,
      height: 1,
      pixelFormat,
      buffer: Uint8Array.from(bytes).buffer,
    };
    loadImage.mockResolvedValueOnce({
      toRawPixelDataAsync: async () => pixelData,
    });
  }

  test.each([
    ['BGRA', [0, 7, 0, 0, 0, 9, 0, 0]],
    ['XRGB', [0, 0, 7, 0, 0, 0, 9, 0]],
    ['RGB', [0, 7, 0, 0, 9, 0]],
  ])('take the green channel of %s', async (pixelFormat, bytes) => {
    stubPixels(pixelFormat, bytes);

    const { pixels } = await images.consumeAsGrayscale(
      'file:///capture.jpg',
      1000,
    );

    expect([...pixels]).toEqual([7, 9]);
  });

  test('leave no file behind', async () => {
    files.set('/capture.jpg', { size: 1 });
    stubPixels('RGB', [0, 0, 0, 0, 0, 0]);

    await images.consumeAsGrayscale('file:///capture.jpg', 1000);

    expect(files.size).toBe(0);
  });
});

test('sharing passes an encoded file URI and tolerates dismissal', async () => {
  await share.shareFile({
    fileName: 'Tax summary.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(65),
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/sunwright/shared/Tax%20summary.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

describe('picking a CSV file', () => {
  function stubPickedFile(reportedSize, size) {
    files.set('/caches/import.csv', { size, content: 'QUI=' });
    pick.mockResolvedValue([
      { uri: 'content://list', name: 'list.csv', size: reportedSize },
    ]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///caches/import.csv' },
    ]);
  }

  test('returns its bytes', async () => {
    stubPickedFile(2, 2);

    const { bytes } = await documents.pickCsvFile(10);

    expect([...bytes]).toEqual([65, 66]);
  });

  test.each([11, null])(
    'refuses a file over the limit whose reported size is %s',
    async reportedSize => {
      stubPickedFile(reportedSize, 11);

      expect(await documents.pickCsvFile(10)).toEqual({ status: 'too_large' });
    },
  );

  test('reports a dismissed picker as cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documents.pickCsvFile(10)).toEqual({ status: 'cancelled' });
  });
});
