import Big, { type BigSource } from 'big.js';

/** Millions of such values, counted in thousandths, add up to a safe integer. */
const SHORT_DECIMAL = /^-?\d{1,6}(?:\.\d{1,3})?$/;

const ZERO = Big(0);

/** Rounds value to two decimals, half away from zero, in the API's format. */
export function roundMoney(value: BigSource): string {
  const rounded = Big(value).round(2, Big.roundHalfUp);
  return (rounded.eq(0) ? rounded.abs() : rounded).toFixed(2);
}

/** Returns the exact sum. Short decimals are added as integers, because parsing each into a Big is slow. */
export function sumDecimals<Item>(
  items: readonly Item[],
  getValue: (item: Item) => BigSource,
): Big {
  let sum = ZERO;
  let thousandths = 0;
  for (const item of items) {
    const value = getValue(item);
    if (typeof value === 'string' && SHORT_DECIMAL.test(value)) {
      thousandths += Math.round(Number(value) * 1000);
    } else {
      sum = sum.plus(value);
    }
  }
  if (thousandths === 0) {
    return sum;
  }
  const shortSum = Big(`${thousandths}e-3`);
  return sum === ZERO ? shortSum : sum.plus(shortSum);
}

/** Returns value, or 0 if it is negative. */
export function clampToZero(value: Big): Big {
  return value.gt(ZERO) ? value : ZERO;
}
