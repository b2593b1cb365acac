import Big, { type BigSource } from 'big.js';

/** Returns part as a percentage of whole. Any positive part of a zero whole is 100. */
export function calculateFillPercent(part: Big, whole: BigSource): number {
  if (Big(whole).eq(0)) {
    return part.gt(0) ? 100 : 0;
  }
  return part.times(100).div(whole).toNumber();
}
