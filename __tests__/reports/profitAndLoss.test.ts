import { buildRow } from '../../dev/fakes';
import { calculateProfitAndLoss } from '../../src/features/reports/calculations/profitAndLoss';
import {
  APRIL_FIRST_SECOND,
  buildContext,
  buildInvoice,
  buildMovement,
  buildRows,
  convertToNumbers,
  MARCH,
  MARCH_LAST_SECOND,
} from './support';

const openProject = buildRow('projects', { status: 'active' });
const finishedProject = buildRow('projects', {
  status: 'completed',
  completed_at: '2027-03-20T18:00:00.000000Z',
});
const deposit = buildInvoice({
  project_id: openProject.id,
  issue_date: '2027-03-01',
  subtotal: '4000.00',
});
const LEDGER = buildRows({
  projects: [openProject, finishedProject],
  invoices: [
    deposit,
    buildInvoice({
      project_id: finishedProject.id,
      issue_date: '2027-03-31',
      subtotal: '9000.10',
    }),
    buildInvoice({ issue_date: '2027-02-28', subtotal: '700.00' }),
    buildInvoice({ status: 'draft', subtotal: '50000.00' }),
    buildInvoice({ status: 'void', subtotal: '60000.00' }),
  ],
  credit_notes: [
    buildRow('credit_notes', {
      invoice_id: deposit.id,
      date: '2027-03-10',
      subtotal: '500.00',
    }),
  ],
  stock_movements: [
    buildMovement('receive', '100', '10000.00'),
    buildMovement('issue', '20', '-2000.00', { project_id: openProject.id }),
    buildMovement('return', '3', '300.00', { project_id: openProject.id }),
    buildMovement('issue', '30', '-3000.00', {
      project_id: finishedProject.id,
    }),
    buildMovement('adjust', '2', '-200.00', { direction: 'down' }),
    buildMovement('adjust', '1', '100.00', { direction: 'up' }),
    buildMovement('revalue', '0', '-52.00'),
  ],
  expenses: [
    buildRow('expenses', {
      project_id: openProject.id,
      date: '2027-03-08',
      amount: '250.00',
      tax_amount: '25.00',
    }),
    buildRow('expenses', { date: '2027-03-31', amount: '1200.20' }),
    buildRow('expenses', { date: '2027-04-01', amount: '42.00' }),
  ],
});

test('profit is revenue less materials, stock losses and expenses', () => {
  const actual = convertToNumbers(calculateProfitAndLoss(LEDGER, MARCH).total);

  const expected = {
    revenue: 12500.1, // 4,000 + 9,000.10 - 500
    materials: 4700, // 2,000 - 300 + 3,000
    stockLosses: 152, // 200 - 100 + 52
    expenses: 1450.2, // 250 + 1,200.20
    costs: 6302.2, // 4,700 + 152 + 1,450.20
    profit: 6197.9, // 12,500.10 - 6,302.20
  };
  expect(actual).toMatchObject(expected);
});

test('the unfinished share holds the postings of open projects', () => {
  const actual = convertToNumbers(calculateProfitAndLoss(LEDGER, MARCH).total);

  const expected = {
    unfinishedRevenue: 3500, // 4,000 - 500
    unfinishedCosts: 1950, // 2,000 - 300 + 250
  };
  expect(actual).toMatchObject(expected);
});

test('every month of the range has a line, also without postings', () => {
  const { lines } = calculateProfitAndLoss(
    LEDGER,
    buildContext('2027-01-01', '2027-04-30'),
  );

  const actual = lines.map(line => [line.id, line.profit.toFixed(2)]);
  const expected = [
    ['2027-01-01', '0.00'],
    ['2027-02-01', '700.00'],
    ['2027-03-01', '6197.90'],
    ['2027-04-01', '-42.00'],
  ];
  expect(actual).toEqual(expected);
});

test('a range that starts within a month omits its earlier days', () => {
  const { total } = calculateProfitAndLoss(
    LEDGER,
    buildContext('2027-03-31', '2027-04-01'),
  );

  const expected = '7757.90'; // 9,000.10 - 1,200.20 - 42
  expect(total.profit.toFixed(2)).toBe(expected);
});

test.each([
  [MARCH_LAST_SECOND, 0],
  [APRIL_FIRST_SECOND, 4000],
])(
  'a project completed at %s leaves %d unfinished in March',
  (completedAt, expected) => {
    const rows = buildRows({
      projects: [
        { ...openProject, status: 'completed', completed_at: completedAt },
      ],
      invoices: [deposit],
    });

    const actual = calculateProfitAndLoss(
      rows,
      MARCH,
    ).total.unfinishedRevenue.toNumber();

    expect(actual).toBe(expected);
  },
);
