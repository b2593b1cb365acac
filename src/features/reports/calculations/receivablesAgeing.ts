import Big, { type BigSource } from 'big.js';
import { groupItems, indexById } from '../../../domain/collections';
import { countDaysBetween } from '../../../domain/dates';
import { sumDecimals } from '../../../domain/decimals';
import {
  calculateBalance,
  filterRevenueDocuments,
  isInvoicePosted,
  isReceivable,
} from '../../../domain/invoices';
import { isInRange, type DateRange } from '../../../domain/periods';
import type { Invoice, LocalDate } from '../../../types';
import { getBalanceDate, type ReportPeriod } from '../utils/ranges';
import type { TableRows } from '../utils/tableRows';
import { sumAmounts, sumFields } from './aggregates';

export const AGEING_TABLES = [
  'invoices',
  'credit_notes',
  'payments',
  'refunds',
  'customers',
] as const;

export const AGE_BUCKETS = [
  'notDue',
  'days1To30',
  'days31To60',
  'days61To90',
  'over90Days',
] as const;

export const AGEING_FIELDS = [...AGE_BUCKETS, 'overdue', 'balance'] as const;

const DAYS_PER_BUCKET = 30;

export type AgeingField = (typeof AGEING_FIELDS)[number];

type AgeBucket = (typeof AGE_BUCKETS)[number];
type InputRows = TableRows<(typeof AGEING_TABLES)[number]>;

interface Receivable {
  invoice: Invoice;
  /** The balance at the range's end. It is negative, and not due, when a refund is owed. */
  amount: Big;
  daysOverdue: number;
}

export interface CustomerLine extends Record<AgeingField, Big> {
  id: string;
  name: string;
  maxDaysOverdue: number;
  receivables: Receivable[];
}

export interface ReceivablesAgeing extends Record<
  'invoiced' | 'credited' | 'collected',
  Big
> {
  /** Largest balance first. */
  lines: CustomerLine[];
  total: Record<AgeingField, Big>;
}

function getAgeBucket({ daysOverdue }: Receivable): AgeBucket {
  return AGE_BUCKETS[Math.ceil(daysOverdue / DAYS_PER_BUCKET)] ?? 'over90Days';
}

/** Returns, by invoice ID, how much the transactions dated after date reduced the balance. */
function sumSettlementsAfter(
  rows: InputRows,
  date: LocalDate,
): Map<string, Big> {
  const sums = new Map<string, Big>();
  const addAmount = (invoiceId: string, amount: BigSource) =>
    sums.set(invoiceId, Big(amount).plus(sums.get(invoiceId) ?? 0));
  const isLater = (row: { date: LocalDate }) => row.date > date;
  for (const payment of rows.payments.filter(isLater)) {
    addAmount(payment.invoice_id, payment.amount);
  }
  for (const note of rows.credit_notes.filter(isLater)) {
    addAmount(note.invoice_id, note.total);
  }
  for (const refund of rows.refunds.filter(isLater)) {
    addAmount(refund.invoice_id, Big(refund.amount).neg());
  }
  return sums;
}

function listReceivables(rows: InputRows, period: ReportPeriod): Receivable[] {
  const rangeEnd = period.range.end;
  const ageDate = getBalanceDate(period);
  const laterSettlements = sumSettlementsAfter(rows, rangeEnd);
  const receivables: Receivable[] = [];
  const candidates = rows.invoices.filter(
    invoice => isReceivable(invoice) || laterSettlements.has(invoice.id),
  );
  for (const invoice of candidates) {
    if (
      !isInvoicePosted(invoice) ||
      (invoice.issue_date ?? ageDate) > rangeEnd
    ) {
      continue;
    }
    const balance = calculateBalance(invoice);
    const amount = laterSettlements.get(invoice.id)?.plus(balance) ?? balance;
    if (!amount.eq(0)) {
      const dayCount = countDaysBetween(invoice.due_date ?? ageDate, ageDate);
      receivables.push({
        invoice,
        amount,
        daysOverdue: amount.gt(0) ? Math.max(0, dayCount) : 0,
      });
    }
  }
  return receivables;
}

function sumByAge(
  receivables: readonly Receivable[],
): Record<AgeingField, Big> {
  const buckets = groupItems(receivables, getAgeBucket);
  const sumBucket = (bucket: AgeBucket) =>
    sumAmounts(buckets.get(bucket) ?? []);
  const balance = sumAmounts(receivables);
  const notDue = sumBucket('notDue');
  return {
    notDue,
    days1To30: sumBucket('days1To30'),
    days31To60: sumBucket('days31To60'),
    days61To90: sumBucket('days61To90'),
    over90Days: sumBucket('over90Days'),
    overdue: balance.minus(notDue),
    balance,
  };
}

function sumActivity(rows: InputRows, range: DateRange) {
  const { invoices, creditNotes } = filterRevenueDocuments(
    { invoices: rows.invoices, creditNotes: rows.credit_notes },
    range,
  );
  const isDatedInRange = (row: { date: LocalDate }) =>
    isInRange(row.date, range);
  return {
    invoiced: sumDecimals(invoices, invoice => invoice.total),
    credited: sumDecimals(creditNotes, note => note.total),
    collected: sumAmounts(rows.payments.filter(isDatedInRange)).minus(
      sumAmounts(rows.refunds.filter(isDatedInRange)),
    ),
  };
}

export function calculateReceivablesAgeing(
  rows: InputRows,
  period: ReportPeriod,
): ReceivablesAgeing {
  const customers = indexById(rows.customers);
  const byCustomerId = groupItems(
    listReceivables(rows, period),
    ({ invoice }) => invoice.customer_id,
  );
  const lines = [...byCustomerId]
    .map(([id, receivables]) => ({
      id,
      name: customers.get(id)?.name ?? '',
      maxDaysOverdue: Math.max(
        ...receivables.map(({ daysOverdue }) => daysOverdue),
      ),
      receivables,
      ...sumByAge(receivables),
    }))
    .sort((first, second) => second.balance.cmp(first.balance));
  return {
    lines,
    total: sumFields(lines, AGEING_FIELDS),
    ...sumActivity(rows, period.range),
  };
}
