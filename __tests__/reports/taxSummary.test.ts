import { buildRow } from '../../dev/fakes';
import { calculateTaxSummary } from '../../src/features/reports/calculations/taxSummary';
import {
  buildContext,
  buildInvoice,
  buildMovement,
  buildRows,
  convertToNumbers,
  MARCH,
} from './support';

const februaryInvoice = buildInvoice({
  issue_date: '2027-02-28',
  tax_rate: '9.975',
  subtotal: '8180.00',
  tax: '815.96',
});
const taxedOrder = buildRow('purchase_orders', { tax_rate: '20' });
const untaxedOrder = buildRow('purchase_orders');
const LEDGER = buildRows({
  invoices: [
    februaryInvoice,
    buildInvoice({ tax_rate: '10', subtotal: '6000.00', tax: '600.00' }),
    buildInvoice({ tax_rate: '10.000', subtotal: '20.10', tax: '2.01' }),
    buildInvoice({ tax_rate: '0', subtotal: '9000.00', tax: '0.00' }),
    buildInvoice({
      status: 'void',
      tax_rate: '10',
      subtotal: '500.00',
      tax: '50.00',
    }),
  ],
  credit_notes: [
    buildRow('credit_notes', {
      invoice_id: februaryInvoice.id,
      date: '2027-03-01',
      subtotal: '1000.00',
      tax: '99.75',
    }),
  ],
  expenses: [
    buildRow('expenses', {
      date: '2027-03-31',
      amount: '250.00',
      tax_amount: '25.00',
    }),
    buildRow('expenses', { date: '2027-03-31', amount: '3000.00' }),
  ],
  purchase_orders: [taxedOrder, untaxedOrder],
  stock_movements: [
    buildMovement('receive', '6', '600.00', {
      purchase_order_id: taxedOrder.id,
    }),
    buildMovement('receive', '4', '400.00', {
      purchase_order_id: taxedOrder.id,
      posted_on: '2027-04-01',
    }),
    buildMovement('correction', '0', '-60.00', {
      purchase_order_id: taxedOrder.id,
      posted_on: '2027-04-02',
    }),
    buildMovement('receive', '1', '900.00', {
      purchase_order_id: untaxedOrder.id,
    }),
    buildMovement('receive', '1', '800.00'),
  ],
});

test('sales and credits are split by rate, and followed by the tax paid', () => {
  const actual = calculateTaxSummary(LEDGER, MARCH).lines.map(convertToNumbers);

  const expected = [
    { kind: 'sales', rate: '10', netAmount: 6020.1, tax: 602.01 }, // 600 + 2.01
    { kind: 'sales', rate: '0', netAmount: 9000, tax: 0 },
    { kind: 'credits', rate: '9.975', netAmount: -1000, tax: -99.75 },
    { kind: 'expenses', netAmount: -250, tax: -25 },
    { kind: 'purchases', netAmount: -600, tax: -120 }, // 20% of 600
  ];
  expect(actual).toMatchObject(expected);
});

test('the tax due is the tax charged less credits and tax paid', () => {
  const actual = calculateTaxSummary(LEDGER, MARCH).taxDue.toFixed(2);

  const expected = '357.26'; // 602.01 - 99.75 - 25 - 120
  expect(actual).toBe(expected);
});

test("an order's tax counts with each receipt and correction", () => {
  const actual = calculateTaxSummary(
    LEDGER,
    buildContext('2027-04-01', '2027-04-30'),
  ).taxDue.toFixed(2);

  const expected = '-68.00'; // 20% of (400 - 60)
  expect(actual).toBe(expected);
});
