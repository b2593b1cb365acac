import Big, { type BigSource } from 'big.js';
import { sumDecimals } from '../../../domain/decimals';

/** Returns the sum of each of fields over lines. A null value counts as 0. */
export function sumFields<Field extends string>(
  lines: readonly Record<NoInfer<Field>, BigSource | null>[],
  fields: readonly Field[],
): Record<Field, Big> {
  const entries = fields.map(field => [
    field,
    sumDecimals(lines, line => line[field] ?? 0),
  ]);
  return Object.fromEntries(entries);
}

/** Returns part as a percentage of whole, to one decimal, or null unless whole is positive. */
export function calculateShare(part: BigSource, whole: BigSource): Big | null {
  return Big(whole).gt(0) ? Big(part).times(100).div(whole).round(1) : null;
}

export function sumValueDeltas(
  movements: readonly { value_delta?: string }[],
): Big {
  return sumDecimals(movements, movement => movement.value_delta ?? 0);
}

export function sumAmounts(rows: readonly { amount: BigSource }[]): Big {
  return sumDecimals(rows, row => row.amount);
}
