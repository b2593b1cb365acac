import { buildRow } from '../../dev/fakes';
import { calculateReceivables } from '../../src/domain/invoices';
import {
  AGE_BUCKETS,
  calculateReceivablesAgeing,
} from '../../src/features/reports/calculations/receivablesAgeing';
import {
  buildContext,
  buildInvoice,
  buildRows,
  convertToNumbers,
  MARCH,
} from './support';

const nora = buildRow('customers', { name: 'Nora' });
const bakery = buildRow('customers', { name: 'Bakery' });
const partPaid = buildInvoice({
  customer_id: nora.id,
  status: 'part_paid',
  due_date: '2027-03-19',
  total: '1100.00',
  paid: '600.00',
});
const settledInApril = buildInvoice({
  customer_id: bakery.id,
  status: 'paid',
  issue_date: '2027-01-05',
  due_date: '2027-01-19',
  total: '2200.00',
  paid: '2200.00',
  credited: '220.00',
  refunded: '220.00',
});
const overpaid = buildInvoice({
  customer_id: nora.id,
  status: 'paid',
  due_date: '2027-03-06',
  total: '330.00',
  paid: '330.00',
  credited: '110.00',
  refunded: '30.00',
});
const LEDGER = buildRows({
  customers: [nora, bakery],
  invoices: [
    partPaid,
    settledInApril,
    overpaid,
    buildInvoice({
      customer_id: bakery.id,
      issue_date: '2027-04-01',
      due_date: '2027-04-25',
      total: '5000.00',
    }),
    buildInvoice({ customer_id: nora.id, status: 'void', total: '70000.00' }),
    buildInvoice({ customer_id: nora.id, status: 'draft', total: '80000.00' }),
  ],
  payments: [
    buildRow('payments', {
      invoice_id: partPaid.id,
      date: '2027-03-31',
      amount: '600.00',
    }),
    buildRow('payments', {
      invoice_id: overpaid.id,
      date: '2027-03-06',
      amount: '330.00',
    }),
    buildRow('payments', {
      invoice_id: settledInApril.id,
      date: '2027-04-01',
      amount: '2200.00',
    }),
  ],
  credit_notes: [
    buildRow('credit_notes', {
      invoice_id: overpaid.id,
      date: '2027-03-07',
      total: '110.00',
    }),
    buildRow('credit_notes', {
      invoice_id: settledInApril.id,
      date: '2027-04-02',
      total: '220.00',
    }),
  ],
  refunds: [
    buildRow('refunds', {
      invoice_id: overpaid.id,
      date: '2027-03-08',
      amount: '30.00',
    }),
    buildRow('refunds', {
      invoice_id: settledInApril.id,
      date: '2027-04-03',
      amount: '220.00',
    }),
  ],
});

test("balances are those of the range's end, largest first", () => {
  const actual = calculateReceivablesAgeing(LEDGER, MARCH).lines.map(
    convertToNumbers,
  );

  const expected = [
    // 19 January to 31 March is 12 + 28 + 31 days.
    { name: 'Bakery', days61To90: 2200, balance: 2200, maxDaysOverdue: 71 },
    // 1,100 - 600 is overdue, and 330 - 110 - 330 + 30 is owed back.
    {
      name: 'Nora',
      notDue: -80,
      days1To30: 500,
      balance: 420,
      maxDaysOverdue: 12,
    },
  ];
  expect(actual).toMatchObject(expected);
});

test('invoiced, credited and collected cover the range alone', () => {
  const actual = convertToNumbers(calculateReceivablesAgeing(LEDGER, MARCH));

  const expected = {
    invoiced: 1430, // 1,100 + 330
    credited: 110,
    collected: 900, // 600 + 330 - 30
  };
  expect(actual).toMatchObject(expected);
});

test("this month's total and overdue part equal those of the receivables tile", () => {
  const today = '2027-04-10';
  const { total } = calculateReceivablesAgeing(
    LEDGER,
    buildContext('2027-04-01', '2027-04-30', today),
  );

  const expected = { total: 5420, overdue: 500 }; // 500 - 80 + 5,000
  expect(
    convertToNumbers({ total: total.balance, overdue: total.overdue }),
  ).toEqual(expected);
  expect(
    convertToNumbers(calculateReceivables(LEDGER.invoices, today)),
  ).toEqual(expected);
});

test('the ageing for March includes an unpaid February invoice', () => {
  const invoices = [
    buildInvoice({
      issue_date: '2027-02-10',
      due_date: '2027-02-24',
      total: '1100.00',
    }),
  ];

  const actual = calculateReceivablesAgeing(
    buildRows({ invoices }),
    MARCH,
  ).total.balance.toFixed(2);

  expect(actual).toBe('1100.00');
});

test.each([
  [0, 'notDue', '2027-03-31'],
  [1, 'days1To30', '2027-03-30'],
  [30, 'days1To30', '2027-03-01'],
  [31, 'days31To60', '2027-02-28'],
  [60, 'days31To60', '2027-01-30'],
  [61, 'days61To90', '2027-01-29'],
  [90, 'days61To90', '2026-12-31'],
  [91, 'over90Days', '2026-12-30'],
  [365, 'over90Days', '2026-03-31'],
])('an invoice %d days past its due date is in %s', (_, expected, dueDate) => {
  const invoices = [
    buildInvoice({
      issue_date: '2026-03-01',
      due_date: dueDate,
      total: '1.00',
    }),
  ];
  const { total } = calculateReceivablesAgeing(buildRows({ invoices }), MARCH);

  const actual = AGE_BUCKETS.filter(bucket => total[bucket].gt(0));
  expect(actual).toEqual([expected]);
});
