import Big, { type BigSource } from 'big.js';

/** Rounds value to two decimals, half away from zero, in the API's format. */
export function roundMoney(value: BigSource): string {
  const rounded = Big(value).round(2, Big.roundHalfUp);
  return (rounded.eq(0) ? rounded.abs() : rounded).toFixed(2);
}

export function sumDecimals<Item>(
  items: readonly Item[],
  getValue: (item: Item) => BigSource,
): Big {
  return items.reduce((sum, item) => sum.plus(getValue(item)), Big(0));
}

/** Returns value, or 0 if it is negative. */
export function clampToZero(value: Big): Big {
  return value.gt(0) ? value : Big(0);
}
