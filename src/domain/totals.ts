import Big from 'big.js';
import type { SalesLine } from '../types';
import { roundMoney, sumDecimals } from './decimals';

type PricedLine = Pick<SalesLine, 'qty' | 'price'>;

export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

export function calculateLineAmount(line: PricedLine): string {
  return roundMoney(Big(line.qty).times(line.price));
}

export function calculatePercentOf(amount: string, percent: string): string {
  return roundMoney(Big(amount).times(percent).div(100));
}

/** Adds the rounded line amounts and computes tax once, on the subtotal. */
export function calculateTotals(
  lines: readonly PricedLine[],
  taxRate: string,
): Totals {
  const subtotal = roundMoney(sumDecimals(lines, calculateLineAmount));
  const tax = calculatePercentOf(subtotal, taxRate);
  return { subtotal, tax, total: roundMoney(Big(subtotal).plus(tax)) };
}

/** Discount lines may not outweigh the others. */
export function hasNegativeTotal(lines: readonly PricedLine[]): boolean {
  return sumDecimals(lines, calculateLineAmount).lt(0);
}
