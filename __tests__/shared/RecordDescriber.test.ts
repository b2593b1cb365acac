import { t } from 'i18next';
import '../../src/i18n';
import { Formatter } from '../../src/shared/utils/Formatter';
import {
  describeAnswer,
  getFieldLabel,
  RecordDescriber,
} from '../../src/shared/utils/RecordDescriber';
import { getTableFields } from '../../src/types';

const REFERENCED_ROWS = {
  nora: { name: 'Nora Whitfield' },
  rail: { name: 'Rail' },
  invoice: { number: 'INV-0042' },
};

const { describeRow, formatValue } = new RecordDescriber(
  { getRow: (_, id) => REFERENCED_ROWS[id] },
  new Formatter(
    {
      locale: 'en-US',
      decimalSeparator: '.',
      currency: 'USD',
      timeZone: 'America/Sao_Paulo',
      today: '2027-03-10',
    },
    t,
  ),
  t,
);

test.each([
  [
    'invoices',
    { number: 'INV-0042', customer_id: 'nora' },
    'INV-0042 · Nora Whitfield',
  ],
  ['invoices', { number: null, customer_id: 'nora' }, 'Nora Whitfield'],
  ['invoices', { number: null, customer_id: 'deleted' }, 'Invoice'],
  [
    'payments',
    { amount: '600.00', invoice_id: 'invoice' },
    '$600.00 · INV-0042',
  ],
  ['material_usages', { qty: '12.5', item_id: 'rail' }, '12.5 × Rail'],
  [
    'attendance',
    { employee_id: 'nora', date: '2027-11-20' },
    'Nora Whitfield · Nov 20',
  ],
  [
    'task_notes',
    { body: 'Cracked tile\n\nNorth side' },
    'Cracked tile North side',
  ],
])('%s %j is "%s"', (table, row, expected) => {
  expect(describeRow(table, row)).toBe(expected);
});

test('a long description is cut between characters', () => {
  expect(describeRow('task_notes', { body: '🌞'.repeat(200) })).toBe(
    `${'🌞'.repeat(120)}…`,
  );
});

test('lines are formatted one per line', () => {
  const lines = [
    { desc: 'Rails', qty: '2', price: '40', item_id: 'rail' },
    { desc: 'Discount', qty: '1', price: '-5' },
  ];

  expect(formatValue(getTableFields('invoices').lines, lines)).toBe(
    'Rails · 2 · $40.00\nDiscount · 1 · -$5.00',
  );
});

test.each([
  ['true', 'Done'],
  ['fail', 'Failed'],
  ['M1 1L9 9', 'Signature'],
  ['0b0f6e0c-6a43-4c0e-9d53-0d2d6b1f7a11', 'Photo'],
  ['M10', 'M10'],
])('the checklist answer %s reads "%s"', (answer, expected) => {
  expect(describeAnswer(answer, t)).toBe(expected);
});

test('an unknown field never shows its raw name', () => {
  expect(getFieldLabel('future_field', t)).toBe('Details');
});
