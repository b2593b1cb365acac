import { calculateTotals } from '../../../domain/totals';
import type { QueuedChange } from '../../../services/store/queueSlice';
import { zInvoice, type SalesLine } from '../../../types';
import type { Values } from './retryPlan';

const pricingSchema = zInvoice.pick({ lines: true, tax_rate: true });

/** An invoice or quote as it would be issued or signed now. */
export interface TotalReview {
  lines: SalesLine[];
  taxRate: string;
  total: string;
  /** The total that the user saw when they first made the change. */
  previousTotal: string;
}

export function hasTotalPrecondition(change: QueuedChange): boolean {
  return typeof change.base_values?.total === 'string';
}

/**
 * Prices currentRow as the server will hold it when it checks the precondition: after the earlier of changes.
 * Returns undefined if there is no precondition, or no valid lines.
 */
export function buildTotalReview(
  changes: QueuedChange[],
  currentRow: Values | undefined,
): TotalReview | undefined {
  const change = changes.find(hasTotalPrecondition);
  if (!change) {
    return undefined;
  }
  const earlierValues = changes
    .slice(0, changes.indexOf(change))
    .map(({ row }) => row)
    .filter(row => row.id === change.row.id);
  const pricing = pricingSchema.safeParse(
    Object.assign({}, currentRow, ...earlierValues),
  ).data;
  return (
    pricing && {
      lines: pricing.lines,
      taxRate: pricing.tax_rate,
      total: calculateTotals(pricing.lines, pricing.tax_rate).total,
      previousTotal: change.base_values?.total as string,
    }
  );
}

/** Sets the first total precondition among changes to total. */
export function refreshTotalPrecondition(
  changes: QueuedChange[],
  total: string,
): QueuedChange[] {
  const reviewedChange = changes.find(hasTotalPrecondition);
  return changes.map(change =>
    change === reviewedChange
      ? { ...change, base_values: { ...change.base_values, total } }
      : change,
  );
}
