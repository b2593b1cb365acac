import Big, { type BigSource } from 'big.js';

/** Millions of such values, counted in thousandths, add up to a safe integer. */
const SHORT_DECIMAL = /^-?\d{1,6}(?:\.\d{1,3})?$/;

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
  let sum = Big(0);
  let thousandths = 0;
  for (const item of items) {
    const value = getValue(item);
    if (typeof value === 'string' && SHORT_DECIMAL.test(value)) {
      thousandths += Math.round(Number(value) * 1000);
    } else {
      sum = sum.plus(value);
    }
  }
  return thousandths === 0 ? sum : sum.plus(`${thousandths}e-3`);
}

/** Returns value, or 0 if it is negative. */
export function clampToZero(value: Big): Big {
  return value.gt(0) ? value : Big(0);
}
