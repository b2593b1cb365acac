import { buildRow } from '../../dev/fakes';
import { calculateInventoryValuation } from '../../src/features/reports/calculations/inventoryValuation';
import { calculateProfitAndLoss } from '../../src/features/reports/calculations/profitAndLoss';
import { calculateReceivablesAgeing } from '../../src/features/reports/calculations/receivablesAgeing';
import { calculateTaxSummary } from '../../src/features/reports/calculations/taxSummary';
import type { ReportPeriod } from '../../src/features/reports/utils/ranges';
import type { TableRows } from '../../src/features/reports/utils/tableRows';
import {
  buildContext,
  buildInvoice,
  buildMovement,
  buildRows,
  convertToNumbers,
  MARCH,
} from './support';

function summarizeBooks(rows: TableRows, period: ReportPeriod) {
  const ageing = calculateReceivablesAgeing(rows, period);
  return convertToNumbers({
    ...calculateProfitAndLoss(rows, period).total,
    tax: calculateTaxSummary(rows, period).taxDue,
    receivables: ageing.total.balance,
    collected: ageing.collected,
    stockValue: calculateInventoryValuation(rows, period).total.closing,
  });
}

describe('a July deposit of 6,000 + 10%, with 5,000 + tax credited and refunded in August', () => {
  const deposit = buildInvoice({
    status: 'paid',
    issue_date: '2027-07-05',
    tax_rate: '10',
    subtotal: '6000.00',
    tax: '600.00',
    total: '6600.00',
    paid: '6600.00',
    credited: '5500.00',
    refunded: '5500.00',
  });
  const rows = buildRows({
    invoices: [deposit],
    payments: [
      buildRow('payments', {
        invoice_id: deposit.id,
        date: '2027-07-12',
        amount: '6600.00',
      }),
    ],
    credit_notes: [
      buildRow('credit_notes', {
        invoice_id: deposit.id,
        date: '2027-08-03',
        subtotal: '5000.00',
        tax: '500.00',
        total: '5500.00',
      }),
    ],
    refunds: [
      buildRow('refunds', {
        invoice_id: deposit.id,
        date: '2027-08-04',
        amount: '5500.00',
      }),
    ],
  });

  test('July is unchanged', () => {
    const actual = summarizeBooks(
      rows,
      buildContext('2027-07-01', '2027-07-31'),
    );

    const expected = {
      revenue: 6000,
      tax: 600,
      collected: 6600,
      receivables: 0,
    };
    expect(actual).toMatchObject(expected);
  });

  test('the two months show revenue 1,000, tax 100 and nothing receivable', () => {
    const actual = summarizeBooks(
      rows,
      buildContext('2027-07-01', '2027-08-31'),
    );

    const expected = {
      revenue: 1000,
      tax: 100,
      collected: 1100,
      receivables: 0,
    };
    expect(actual).toMatchObject(expected);
  });
});

describe('a March receipt at a mistyped 1,000, corrected to 100 in April', () => {
  const panel = buildRow('items');
  const stock = { item_id: panel.id };
  const projectStock = { ...stock, project_id: buildRow('projects').id };
  const rows = buildRows({
    items: [panel],
    stock_movements: [
      buildMovement('receive', '100', '10000.00', stock),
      buildMovement('receive', '100', '100000.00', stock),
      buildMovement('issue', '16', '-8800.00', projectStock), // 16 × 550
      // 100 × (100 - 1,000) for the receipt, and 16 × (550 - 100) back from the project.
      buildMovement('correction', '0', '-90000.00', {
        ...stock,
        posted_on: '2027-04-02',
      }),
      buildMovement('correction', '0', '7200.00', {
        ...projectStock,
        posted_on: '2027-04-02',
      }),
    ],
  });
  const bothMonths = buildContext('2027-03-01', '2027-04-30');

  test('materials cost 1,600, the stock is worth 18,400, and there is no stock loss', () => {
    const actual = summarizeBooks(rows, bothMonths);

    const expected = { materials: 1600, stockValue: 18400, stockLosses: 0 };
    expect(actual).toMatchObject(expected);
  });

  test('the corrections restate what came in and went out', () => {
    const actual = convertToNumbers(
      calculateInventoryValuation(rows, bothMonths).total,
    );

    const expected = { incoming: 20000, outgoing: 1600 };
    expect(actual).toMatchObject(expected);
  });

  test('March is unchanged', () => {
    const actual = summarizeBooks(rows, MARCH);

    const expected = { materials: 8800, stockValue: 101200 }; // 184 × 550
    expect(actual).toMatchObject(expected);
  });
});

test('opening invoices of 88,000 are in the ageing, and not in revenue or tax', () => {
  const invoices = [
    buildInvoice({
      opening_number: 'A-17',
      tax_rate: '10',
      subtotal: '50000.00',
      tax: '5000.00',
      total: '55000.00',
    }),
    buildInvoice({
      opening_number: 'A-18',
      tax_rate: '10',
      subtotal: '30000.00',
      tax: '3000.00',
      total: '33000.00',
    }),
  ];

  const actual = summarizeBooks(buildRows({ invoices }), MARCH);

  const expected = { receivables: 88000, revenue: 0, tax: 0 };
  expect(actual).toMatchObject(expected);
});
