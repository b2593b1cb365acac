import {
  calculateBalance,
  calculateCreditTotals,
  calculatePostedStatus,
} from '../../src/domain/invoices';
import { calculateTotals, type Totals } from '../../src/domain/totals';
import creditVectors from '../../testdata/vectors/credit_notes.json';
import statusVectors from '../../testdata/vectors/invoice_statuses.json';
import totalsVectors from '../../testdata/vectors/invoice_totals.json';

test.each(totalsVectors)('totals: $name', ({ lines, tax_rate, expected }) => {
  expect(calculateTotals(lines, tax_rate)).toEqual(expected);
});

test.each(statusVectors)('status: $name', ({ invoice, expected }) => {
  const actual = {
    balance: calculateBalance(invoice).toFixed(2),
    status: calculatePostedStatus(invoice),
  };
  expect(actual).toEqual(expected);
});

test.each(creditVectors)(
  'credit notes: $name',
  ({ invoice_subtotal, tax_rate, expected }) => {
    const invoice = {
      tax_rate,
      ...calculateTotals([{ qty: '1', price: invoice_subtotal }], tax_rate),
    };
    const actual: Totals[] = [];
    for (const { subtotal } of expected) {
      actual.push(calculateCreditTotals(invoice, actual, subtotal));
    }
    expect(actual).toEqual(expected);
  },
);
