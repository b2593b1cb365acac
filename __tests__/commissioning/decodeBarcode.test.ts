import { decodeBarcode } from '../../src/features/commissioning/utils/decodeBarcode';
import { BARCODES, renderFrame } from './barcodeFrames';

// Hermes has no TextDecoder, which ZXing uses where it exists.
beforeAll(() => {
  Reflect.deleteProperty(globalThis, 'TextDecoder');
});

describe.each(BARCODES)('$format', barcode => {
  test.each([0, 5, 25, 45, 65, 90, 180, 265])(
    'decodes a label rotated by %d degrees',
    async angleDegrees => {
      expect(await decodeBarcode(renderFrame(barcode, { angleDegrees }))).toBe(
        barcode.text,
      );
    },
  );

  test.each([0, 20])(
    'decodes a blurred label rotated by %d degrees',
    async angleDegrees => {
      const blurRadius = Math.round(barcode.moduleSize / 3);

      expect(
        await decodeBarcode(renderFrame(barcode, { angleDegrees, blurRadius })),
      ).toBe(barcode.text);
    },
  );

  test('decodes a distant label', async () => {
    expect(await decodeBarcode(renderFrame(barcode, { scale: 0.6 }))).toBe(
      barcode.text,
    );
  });

  test('decodes a label that is off centre', async () => {
    expect(await decodeBarcode(renderFrame(barcode, { offset: 65 }))).toBe(
      barcode.text,
    );
  });

  test.each([2, 3, 8])(
    'returns no wrong text at a blur radius of %d',
    async blurRadius => {
      expect([barcode.text, null]).toContain(
        await decodeBarcode(renderFrame(barcode, { blurRadius })),
      );
    },
  );
});

test('a blank label has no text', async () => {
  const blankLabel = { ...BARCODES[0], rows: ['0'.repeat(150)] };

  expect(await decodeBarcode(renderFrame(blankLabel))).toBeNull();
});

test('a frame of one pixel has no text', async () => {
  expect(
    await decodeBarcode({
      width: 1,
      height: 1,
      pixels: new Uint8ClampedArray(1),
    }),
  ).toBeNull();
});
