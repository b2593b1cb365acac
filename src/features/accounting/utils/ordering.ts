import { compareNewestFirst, compareText } from '../../../domain/ordering';
import type { Invoice, LocalDate, Timestamp } from '../../../types';

export interface DatedRow {
  date: LocalDate;
  created_at: Timestamp;
}

export function compareLatestDateFirst(
  first: DatedRow,
  second: DatedRow,
): number {
  return (
    compareText(second.date, first.date) || compareNewestFirst(first, second)
  );
}

/** Returns null for a draft, whose issue_date is only a preset. */
export function getIssuedDate(invoice: Invoice): LocalDate | null {
  return invoice.status === 'draft' ? null : invoice.issue_date;
}

/** Puts drafts first, and then the most recently issued. */
export function compareInvoices(first: Invoice, second: Invoice): number {
  return (
    compareText(getIssuedDate(second), getIssuedDate(first)) ||
    compareText(second.number, first.number) ||
    compareNewestFirst(first, second)
  );
}

/** Merges two lists that are sorted by compareLatestDateFirst, in linear time. */
export function mergeByDate<Row extends DatedRow>(
  first: readonly Row[],
  second: readonly Row[],
): Row[] {
  const merged: Row[] = [];
  let secondIndex = 0;
  for (const row of first) {
    while (
      secondIndex < second.length &&
      compareLatestDateFirst(second[secondIndex], row) < 0
    ) {
      merged.push(second[secondIndex++]);
    }
    merged.push(row);
  }
  return merged.concat(second.slice(secondIndex));
}
