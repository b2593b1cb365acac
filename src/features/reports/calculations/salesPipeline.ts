import type Big from 'big.js';
import { groupItems } from '../../../domain/collections';
import { sumDecimals } from '../../../domain/decimals';
import { sumSubtotals } from '../../../domain/invoices';
import { isQuoteOpen } from '../../../domain/quotes';
import {
  zQuoteStatus,
  type Customer,
  type Quote,
  type QuoteStatus,
} from '../../../types';
import {
  getInstantRange,
  isInInstantRange,
  type ReportPeriod,
} from '../utils/ranges';
import type { TableRows } from '../utils/tableRows';
import { calculateShare, sumFields } from './aggregates';

export const PIPELINE_TABLES = ['customers', 'quotes'] as const;

export const PIPELINE_FIELDS = ['count', 'kwp', 'value'] as const;

export type PipelineField = (typeof PIPELINE_FIELDS)[number];

interface QuoteStatusLine {
  id: QuoteStatus;
  /** Variations are in quotes and value, but not in count or kwp. */
  quotes: Quote[];
  count: number;
  kwp: Big;
  value: Big;
}

export interface SalesPipeline {
  leads: Customer[];
  lines: QuoteStatusLine[];
  total: Record<PipelineField, Big>;
  openValue: Big;
  /** Null until a quote is won or lost. */
  winRate: Big | null;
}

export function calculateSalesPipeline(
  rows: TableRows<(typeof PIPELINE_TABLES)[number]>,
  { range, timeZone }: ReportPeriod,
): SalesPipeline {
  const instants = getInstantRange(range, timeZone);
  const isCreatedInRange = (row: Customer | Quote) =>
    isInInstantRange(row.created_at, instants);
  const createdQuotes = rows.quotes.filter(isCreatedInRange);
  const quotesByStatus = groupItems(createdQuotes, quote => quote.status);
  const lines = zQuoteStatus.options.map(id => {
    const quotes = quotesByStatus.get(id) ?? [];
    const originalQuotes = quotes.filter(quote => quote.project_id === null);
    return {
      id,
      quotes,
      count: originalQuotes.length,
      kwp: sumDecimals(originalQuotes, quote => quote.system_kwp ?? 0),
      value: sumSubtotals(quotes),
    };
  });
  const getCount = (status: QuoteStatus) =>
    lines.find(line => line.id === status)?.count ?? 0;
  return {
    leads: rows.customers.filter(
      customer => customer.type === 'lead' && isCreatedInRange(customer),
    ),
    lines,
    total: sumFields(lines, PIPELINE_FIELDS),
    openValue: sumSubtotals(createdQuotes.filter(isQuoteOpen)),
    winRate: calculateShare(
      getCount('won'),
      getCount('won') + getCount('lost'),
    ),
  };
}
