import Big, { type BigSource } from 'big.js';
import { groupItems, indexById } from '../../../domain/collections';
import { filterRevenueDocuments } from '../../../domain/invoices';
import { isInRange, type DateRange } from '../../../domain/periods';
import { calculateReceiptTax } from '../../../domain/purchaseOrders';
import type { LocalDate } from '../../../types';
import type { ReportPeriod } from '../utils/ranges';
import type { TableRows } from '../utils/tableRows';
import { sumFields } from './aggregates';

export const TAX_TABLES = [
  'invoices',
  'credit_notes',
  'expenses',
  'stock_movements',
  'purchase_orders',
] as const;

export const TAX_KINDS = ['sales', 'credits', 'expenses', 'purchases'] as const;

export type TaxKind = (typeof TAX_KINDS)[number];

type InputRows = TableRows<(typeof TAX_TABLES)[number]>;

/** One row's contribution. Its amounts are negative if it reduces the tax to pay. */
interface TaxEntry {
  id: string;
  date: LocalDate | null;
  netAmount: BigSource;
  tax: BigSource;
}

export interface TaxLine {
  id: string;
  kind: TaxKind;
  /** Null for expenses and purchases, which are not split by rate. */
  rate: string | null;
  netAmount: Big;
  tax: Big;
  entries: TaxEntry[];
}

function buildLine(
  kind: TaxKind,
  rate: string | null,
  entries: TaxEntry[],
): TaxLine {
  return {
    id: `${kind}/${rate}`,
    kind,
    rate,
    entries,
    ...sumFields(entries, ['netAmount', 'tax']),
  };
}

/** Returns one line per rate, highest first. */
function buildRateLines(
  kind: TaxKind,
  entries: (TaxEntry & { rate: string })[],
): TaxLine[] {
  return [...groupItems(entries, entry => Number(entry.rate))]
    .sort(([firstRate], [secondRate]) => secondRate - firstRate)
    .map(([rate, rateEntries]) => buildLine(kind, String(rate), rateEntries));
}

function listSalesLines(rows: InputRows, range: DateRange): TaxLine[] {
  const { invoices, creditNotes } = filterRevenueDocuments(
    { invoices: rows.invoices, creditNotes: rows.credit_notes },
    range,
  );
  const invoicesById = indexById(rows.invoices);
  const sales = invoices.map(invoice => ({
    id: invoice.id,
    date: invoice.issue_date,
    rate: invoice.tax_rate,
    netAmount: invoice.subtotal,
    tax: invoice.tax,
  }));
  const credits = creditNotes.map(note => ({
    id: note.id,
    date: note.date,
    rate: invoicesById.get(note.invoice_id)?.tax_rate ?? '0',
    netAmount: Big(note.subtotal).neg(),
    tax: Big(note.tax).neg(),
  }));
  return [
    ...buildRateLines('sales', sales),
    ...buildRateLines('credits', credits),
  ];
}

function listExpenseEntries(rows: InputRows, range: DateRange): TaxEntry[] {
  return rows.expenses.flatMap(({ id, date, amount, tax_amount }) =>
    tax_amount !== null && isInRange(date, range)
      ? { id, date, netAmount: Big(amount).neg(), tax: Big(tax_amount).neg() }
      : [],
  );
}

function listPurchaseEntries(rows: InputRows, range: DateRange): TaxEntry[] {
  const taxedOrders = indexById(
    rows.purchase_orders.filter(order => order.tax_rate !== null),
  );
  return rows.stock_movements
    .filter(movement => isInRange(movement.posted_on, range))
    .flatMap(movement => {
      const order = taxedOrders.get(movement.purchase_order_id ?? '');
      if (!order) {
        return [];
      }
      return {
        id: movement.id,
        date: movement.posted_on,
        netAmount: Big(movement.value_delta ?? 0).neg(),
        tax: Big(calculateReceiptTax(movement, order)).neg(),
      };
    });
}

/** taxDue is the sum of the lines' tax. It is negative when tax can be reclaimed. */
export function calculateTaxSummary(
  rows: InputRows,
  { range }: ReportPeriod,
): { lines: TaxLine[]; taxDue: Big } {
  const lines = [
    ...listSalesLines(rows, range),
    buildLine('expenses', null, listExpenseEntries(rows, range)),
    buildLine('purchases', null, listPurchaseEntries(rows, range)),
  ].filter(line => line.entries.length > 0);
  return { lines, taxDue: sumFields(lines, ['tax']).tax };
}
