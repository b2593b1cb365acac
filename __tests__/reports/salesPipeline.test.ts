import { buildRow } from '../../dev/fakes';
import { calculateSalesPipeline } from '../../src/features/reports/calculations/salesPipeline';
import type { Quote } from '../../src/types';
import {
  BOUNDARY_INSTANTS,
  buildRows,
  convertToNumbers,
  MARCH,
  MARCH_FIRST_SECOND,
  MARCH_LAST_SECOND,
} from './support';

function buildQuote(
  status: Quote['status'],
  kwp: string | null,
  subtotal: string,
  values: Partial<Quote> = {},
) {
  return buildRow('quotes', {
    status,
    system_kwp: kwp,
    subtotal,
    created_at: MARCH_FIRST_SECOND,
    ...values,
  });
}

const LEDGER = buildRows({
  quotes: [
    buildQuote('draft', null, '900.00'),
    buildQuote('sent', '6.6', '12000.50'),
    buildQuote('won', '7.92', '15000.00'),
    buildQuote('won', '4.4', '9000.00'),
    buildQuote('won', '0.88', '1400.00', {
      project_id: buildRow('projects').id,
    }),
    buildQuote('lost', '20', '31000.00'),
  ],
});

test('quotes are summed by status, and a variation adds only its value', () => {
  const actual = calculateSalesPipeline(LEDGER, MARCH).lines.map(
    convertToNumbers,
  );

  const expected = [
    { id: 'draft', count: 1, kwp: 0, value: 900 },
    { id: 'sent', count: 1, kwp: 6.6, value: 12000.5 },
    { id: 'won', count: 2, kwp: 12.32, value: 25400 }, // 7.92 + 4.4; 15,000 + 9,000 + 1,400
    { id: 'lost', count: 1, kwp: 20, value: 31000 },
  ];
  expect(actual).toMatchObject(expected);
});

test('the open value is that of draft and sent quotes', () => {
  const actual = calculateSalesPipeline(LEDGER, MARCH).openValue.toFixed(2);

  const expected = '12900.50'; // 900 + 12,000.50
  expect(actual).toBe(expected);
});

test('the win rate is won over won and lost, without variations', () => {
  const actual = calculateSalesPipeline(LEDGER, MARCH).winRate?.toFixed();

  const expected = '66.7'; // 2 ÷ (2 + 1)
  expect(actual).toBe(expected);
});

test('there is no win rate until a quote is decided', () => {
  const rows = buildRows({ quotes: [buildQuote('sent', '5', '100.00')] });

  expect(calculateSalesPipeline(rows, MARCH).winRate).toBeNull();
});

test("quotes belong to the month of their creation in the company's time zone", () => {
  const quotes = BOUNDARY_INSTANTS.map(instant =>
    buildQuote('draft', '5', '100.00', { created_at: instant }),
  );

  const [drafts] = calculateSalesPipeline(buildRows({ quotes }), MARCH).lines;

  const actual = drafts.quotes.map(quote => quote.created_at);
  expect(actual).toEqual([MARCH_FIRST_SECOND, MARCH_LAST_SECOND]);
});

test('leads are those created in the range that are not customers yet', () => {
  const customers = [
    ...BOUNDARY_INSTANTS.map(instant =>
      buildRow('customers', { type: 'lead', created_at: instant }),
    ),
    buildRow('customers', { type: 'customer', created_at: MARCH_FIRST_SECOND }),
  ];

  const actual = calculateSalesPipeline(
    buildRows({ customers }),
    MARCH,
  ).leads.map(lead => lead.created_at);

  expect(actual).toEqual([MARCH_FIRST_SECOND, MARCH_LAST_SECOND]);
});
