import { useWatch } from 'react-hook-form';
import { calculateTotals, type Totals } from '../../../domain/totals';
import { listPricedLines } from '../../../shared/components';
import type { AppForm } from '../../../shared/hooks';
import { zPercent } from '../../../types';
import type { QuoteValues } from '../utils/quoteForm';

/** Returns the totals of the form's lines that are valid so far. */
export function useDraftTotals({ control }: AppForm<QuoteValues>): Totals {
  const [lines, taxRate] = useWatch({ control, name: ['lines', 'tax_rate'] });
  return calculateTotals(
    listPricedLines(lines),
    zPercent.safeParse(taxRate).data ?? '0',
  );
}
