import {
  calculateReceivables,
  calculateRevenue,
  filterRevenueDocuments,
  isInvoiceOverdue,
  type RevenueDocuments,
} from '../../src/domain/invoices';
import { getMonthRange, getPreviousMonthRange } from '../../src/domain/periods';
import {
  calculateMargin,
  calculateProjectBilling,
  calculateProjectCosts,
} from '../../src/domain/projectCosts';
import { buildRow } from '../support';
import { buildCreditNote, buildDraft, buildInvoice } from './factories';

function calculateMonthRevenue(documents: RevenueDocuments, date: string) {
  return calculateRevenue(
    filterRevenueDocuments(documents, getMonthRange(date)),
  ).toFixed(2);
}

test('a month range ends on the last day of the month', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    start: '2028-02-01',
    end: '2028-02-29',
  });
  expect(getPreviousMonthRange('2027-01-31')).toEqual({
    start: '2026-12-01',
    end: '2026-12-31',
  });
});

test('an invoice is overdue from the day after its due date', () => {
  const invoice = buildInvoice('1000');
  expect(isInvoiceOverdue(invoice, '2027-03-15')).toBe(false);
  expect(isInvoiceOverdue(invoice, '2027-03-16')).toBe(true);
});

test('drafts and void invoices are neither revenue nor receivable', () => {
  const invoices = [
    buildDraft('1000', { issue_date: '2027-03-01' }),
    buildInvoice('1000', { status: 'void' }),
  ];
  expect(calculateReceivables(invoices, '2027-03-10').total.toFixed(2)).toBe(
    '0.00',
  );
  expect(
    calculateMonthRevenue({ invoices, creditNotes: [] }, '2027-03-10'),
  ).toBe('0.00');
});

test('an opening invoice is receivable but not revenue', () => {
  const invoices = [
    buildInvoice('88000', { opening_number: 'OLD-17', tax_rate: '0' }),
  ];
  expect(calculateReceivables(invoices, '2027-03-10').total.toFixed(2)).toBe(
    '88000.00',
  );
  expect(
    calculateMonthRevenue({ invoices, creditNotes: [] }, '2027-03-10'),
  ).toBe('0.00');
});

test('a credit note reduces the revenue of its own month', () => {
  const invoice = buildInvoice('6000', { issue_date: '2026-07-31' });
  const documents = {
    invoices: [invoice],
    creditNotes: [buildCreditNote(invoice, '5000', { date: '2026-08-01' })],
  };
  expect(calculateMonthRevenue(documents, '2026-07-01')).toBe('6000.00');
  expect(calculateMonthRevenue(documents, '2026-08-01')).toBe('-5000.00');
});

describe('a project with costs of 6,000, invoices of 3,000 and credits of 500', () => {
  const project = buildRow('projects', {
    budget: '5500.00',
    contract_value: '10000.00',
    material_cost: '4000.00',
    labour_cost: '1500.00',
  });
  const costs = calculateProjectCosts(project, [
    buildRow('expenses', { amount: '500.00', tax_amount: '50.00' }),
  ]);
  const invoice = buildInvoice('3000');
  const documents = {
    invoices: [invoice, buildDraft('900')],
    creditNotes: [buildCreditNote(invoice, '500')],
  };

  test('is over a budget of 5,500 by 500', () => {
    expect(costs.remainingBudget?.toFixed(2)).toBe('-500.00');
  });

  test('does not count the credited amount as unbilled', () => {
    expect(
      calculateProjectBilling(project, documents).unbilled.toFixed(2),
    ).toBe('7000.00');
  });

  test.each([
    ['the credited contract', {}, '3500.00'],
    ['revenue once cancelled', { status: 'cancelled' }, '-3500.00'],
    ['revenue without a contract', { contract_value: null }, '-3500.00'],
  ] as const)('takes its margin from %s', (_, values, expected) => {
    const billing = calculateProjectBilling(
      { ...project, ...values },
      documents,
    );
    expect(calculateMargin(billing, costs).amount.toFixed(2)).toBe(expected);
  });
});
