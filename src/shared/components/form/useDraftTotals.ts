import { useWatch } from 'react-hook-form';
import { calculateTotals, type Totals } from '../../../domain/totals';
import { zPercent } from '../../../types';
import type { AppForm } from '../../hooks';
import {
  getSalesControl,
  listPricedLines,
  type SalesValues,
} from './salesForm';

/** Returns the totals of the lines of form that are valid so far. An invalid tax rate counts as 0. */
export function useDraftTotals<Values extends SalesValues>(
  form: AppForm<Values>,
): Totals & { taxRate: string } {
  const [lines, typedTaxRate] = useWatch({
    control: getSalesControl(form),
    name: ['lines', 'tax_rate'],
  });
  const taxRate = zPercent.safeParse(typedTaxRate).data ?? '0';
  return { ...calculateTotals(listPricedLines(lines), taxRate), taxRate };
}
