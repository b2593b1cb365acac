import Big from 'big.js';
import fc from 'fast-check';
import { sumDecimals } from '../../src/domain/decimals';

const decimals = fc
  .tuple(
    fc.oneof(fc.integer({ min: -1e9, max: 1e9 }), fc.maxSafeInteger()),
    fc.nat(6),
  )
  .map(([digits, scale]) => Big(`${digits}e-${scale}`).toFixed(scale));

test('a sum of decimals of any size and scale is exact', () => {
  fc.assert(
    fc.property(fc.array(decimals), values => {
      const expected = values.reduce((sum, value) => sum.plus(value), Big(0));

      const actual = sumDecimals(values, value => value);

      expect(actual.toFixed()).toBe(expected.toFixed());
    }),
    { numRuns: 1000 },
  );
});
