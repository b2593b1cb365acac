import type Big from 'big.js';
import { groupItems } from '../../../domain/collections';
import {
  calculateRevenue,
  filterRevenueDocuments,
  type RevenueDocuments,
} from '../../../domain/invoices';
import { isInRange } from '../../../domain/periods';
import { isOpenProject } from '../../../domain/projects';
import { isStockLoss } from '../../../domain/stockMovements';
import type { Expense, LocalDate, StockMovement } from '../../../types';
import {
  getDayEnd,
  getMonthKey,
  listMonthStarts,
  type ReportPeriod,
} from '../utils/ranges';
import type { TableRows } from '../utils/tableRows';
import { sumAmounts, sumFields, sumValueDeltas } from './aggregates';

export const PROFIT_AND_LOSS_TABLES = [
  'invoices',
  'credit_notes',
  'stock_movements',
  'expenses',
  'projects',
] as const;

export const PROFIT_FIELDS = [
  'revenue',
  'materials',
  'stockLosses',
  'expenses',
  'costs',
  'profit',
  'unfinishedRevenue',
  'unfinishedCosts',
] as const;

export type ProfitField = (typeof PROFIT_FIELDS)[number];

type InputRows = TableRows<(typeof PROFIT_AND_LOSS_TABLES)[number]>;

/** The rows that are revenue or cost. */
interface Postings extends RevenueDocuments {
  movements: readonly StockMovement[];
  expenses: readonly Expense[];
}

export interface MonthLine extends Record<ProfitField, Big> {
  /** The first day of the month. */
  id: LocalDate;
  postings: Postings;
}

/** A receipt and its own correction have no project, and only exchange money for stock. */
function isCostMovement(movement: StockMovement): boolean {
  return (
    isStockLoss(movement) ||
    (movement.project_id !== null && movement.type !== 'receive')
  );
}

function sumPostings(postings: Postings) {
  const { movements } = postings;
  const revenue = calculateRevenue(postings);
  const materials = sumValueDeltas(
    movements.filter(movement => !isStockLoss(movement)),
  ).neg();
  const stockLosses = sumValueDeltas(movements.filter(isStockLoss)).neg();
  const expenses = sumAmounts(postings.expenses);
  const costs = materials.plus(stockLosses).plus(expenses);
  return {
    revenue,
    materials,
    stockLosses,
    expenses,
    costs,
    profit: revenue.minus(costs),
  };
}

/** Returns a lookup of the range's postings by YYYY-MM. */
function groupPostingsByMonth(
  rows: InputRows,
  { range }: ReportPeriod,
): (monthKey: string) => Postings {
  const documents = filterRevenueDocuments(
    { invoices: rows.invoices, creditNotes: rows.credit_notes },
    range,
  );
  const invoices = groupItems(
    documents.invoices,
    invoice => invoice.issue_date && getMonthKey(invoice.issue_date),
  );
  const creditNotes = groupItems(documents.creditNotes, note =>
    getMonthKey(note.date),
  );
  const movements = groupItems(
    rows.stock_movements.filter(
      movement =>
        isInRange(movement.posted_on, range) && isCostMovement(movement),
    ),
    movement => getMonthKey(movement.posted_on),
  );
  const expenses = groupItems(
    rows.expenses.filter(expense => isInRange(expense.date, range)),
    expense => getMonthKey(expense.date),
  );
  return monthKey => ({
    invoices: invoices.get(monthKey) ?? [],
    creditNotes: creditNotes.get(monthKey) ?? [],
    movements: movements.get(monthKey) ?? [],
    expenses: expenses.get(monthKey) ?? [],
  });
}

/** Returns a filter that keeps the postings of the projects that were unfinished at the range's end. */
function buildUnfinishedFilter(
  rows: InputRows,
  { range, timeZone }: ReportPeriod,
): (postings: Postings) => Postings {
  const rangeEnd = getDayEnd(range.end, timeZone);
  const projectIds = new Set<string | null>(
    rows.projects
      .filter(
        project =>
          isOpenProject(project) ||
          (project.completed_at !== null && project.completed_at >= rangeEnd),
      )
      .map(project => project.id),
  );
  const isUnfinished = (row: { project_id: string | null }) =>
    projectIds.has(row.project_id);
  const invoiceIds = new Set(
    rows.invoices.filter(isUnfinished).map(invoice => invoice.id),
  );
  return postings => ({
    invoices: postings.invoices.filter(isUnfinished),
    creditNotes: postings.creditNotes.filter(note =>
      invoiceIds.has(note.invoice_id),
    ),
    movements: postings.movements.filter(isUnfinished),
    expenses: postings.expenses.filter(isUnfinished),
  });
}

/** lines holds every month of the range, oldest first. */
export function calculateProfitAndLoss(
  rows: InputRows,
  period: ReportPeriod,
): { lines: MonthLine[]; total: Record<ProfitField, Big> } {
  const getPostings = groupPostingsByMonth(rows, period);
  const filterUnfinished = buildUnfinishedFilter(rows, period);
  const lines = listMonthStarts(period.range).map(id => {
    const postings = getPostings(getMonthKey(id));
    const unfinished = sumPostings(filterUnfinished(postings));
    return {
      id,
      postings,
      ...sumPostings(postings),
      unfinishedRevenue: unfinished.revenue,
      unfinishedCosts: unfinished.costs,
    };
  });
  return { lines, total: sumFields(lines, PROFIT_FIELDS) };
}
