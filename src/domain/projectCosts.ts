import Big from 'big.js';
import type { Expense, Project } from '../types';
import { clampToZero, sumDecimals } from './decimals';
import {
  calculateNetPaid,
  calculateRevenue,
  sumSubtotals,
  type RevenueDocuments,
} from './invoices';

export interface ProjectCosts {
  materials: Big;
  labour: Big;
  expenses: Big;
  total: Big;
  /** Negative when over budget, and null without a budget. */
  remainingBudget: Big | null;
}

/** Every amount but paid excludes tax. */
export interface ProjectBilling {
  /** Revenue so far: invoices less credit notes. */
  invoiced: Big;
  /** Payments less refunds. */
  paid: Big;
  /** contract_value less credit notes, or invoiced if the project is cancelled or has no contract. */
  expectedRevenue: Big;
  unbilled: Big;
}

/** expenses are those of project. */
export function calculateProjectCosts(
  project: Project,
  expenses: readonly Expense[],
): ProjectCosts {
  const materials = Big(project.material_cost ?? 0);
  const labour = Big(project.labour_cost ?? 0);
  const expenseTotal = sumDecimals(expenses, expense => expense.amount);
  const total = materials.plus(labour).plus(expenseTotal);
  return {
    materials,
    labour,
    expenses: expenseTotal,
    total,
    remainingBudget: project.budget ? Big(project.budget).minus(total) : null,
  };
}

/** documents are the invoices of project and their credit notes. */
export function calculateExpectedRevenue(
  project: Project,
  documents: RevenueDocuments,
): Big {
  return project.contract_value && project.status !== 'cancelled'
    ? Big(project.contract_value).minus(sumSubtotals(documents.creditNotes))
    : calculateRevenue(documents);
}

/** documents are the invoices of project and their credit notes. */
export function calculateProjectBilling(
  project: Project,
  documents: RevenueDocuments,
): ProjectBilling {
  const invoiced = calculateRevenue(documents);
  const expectedRevenue = calculateExpectedRevenue(project, documents);
  return {
    invoiced,
    paid: sumDecimals(documents.invoices, calculateNetPaid),
    expectedRevenue,
    unbilled: clampToZero(expectedRevenue.minus(invoiced)),
  };
}

export function calculateMarginAmount(
  expectedRevenue: Big,
  costs: ProjectCosts,
): Big {
  return expectedRevenue.minus(costs.total);
}

/** percent is null when no revenue is expected. */
export function calculateMargin(
  billing: ProjectBilling,
  costs: ProjectCosts,
): { amount: Big; percent: Big | null } {
  const { expectedRevenue } = billing;
  const amount = calculateMarginAmount(expectedRevenue, costs);
  return {
    amount,
    percent: expectedRevenue.gt(0)
      ? amount.times(100).div(expectedRevenue)
      : null,
  };
}
