import Big from 'big.js';
import i18next from 'i18next';
import { buildRow } from '../../dev/fakes';
import type { ReportRows } from '../../src/features/reports/utils/reportInputs';
import '../../src/i18n';
import { Formatter } from '../../src/shared/utils/Formatter';
import { zTableName, type Invoice, type StockMovement } from '../../src/types';

/** UTC-7, and UTC-6 from 2027-03-14 to 2027-11-07. */
export const TIME_ZONE = 'America/Denver';

export function buildRows(rows: Partial<ReportRows>) {
  const emptyTables = zTableName.options.map(table => [table, []]);
  return {
    ...Object.fromEntries(emptyTables),
    confirmedItems: [],
    ...rows,
  } as ReportRows;
}

export function buildContext(start: string, end: string, today = '2027-12-15') {
  const t = i18next.getFixedT('en');
  const formatter = new Formatter(
    {
      locale: 'en-US',
      decimalSeparator: '.',
      currency: 'USD',
      timeZone: TIME_ZONE,
      today,
    },
    t,
  );
  return { range: { start, end }, today, timeZone: TIME_ZONE, t, formatter };
}

export const MARCH = buildContext('2027-03-01', '2027-03-31');

/** The instants on each side of March's boundaries in TIME_ZONE. */
export const FEBRUARY_LAST_SECOND = '2027-03-01T06:59:59.000000Z';
export const MARCH_FIRST_SECOND = '2027-03-01T07:00:00.000000Z';
export const MARCH_LAST_SECOND = '2027-04-01T05:59:59.000000Z';
export const APRIL_FIRST_SECOND = '2027-04-01T06:00:00.000000Z';
export const BOUNDARY_INSTANTS = [
  FEBRUARY_LAST_SECOND,
  MARCH_FIRST_SECOND,
  MARCH_LAST_SECOND,
  APRIL_FIRST_SECOND,
];

export function buildInvoice(values: Partial<Invoice>) {
  return buildRow('invoices', {
    status: 'issued',
    issue_date: '2027-03-05',
    ...values,
  });
}

export function buildMovement(
  type: StockMovement['type'],
  qty: string,
  valueDelta: string,
  values: Partial<StockMovement> = {},
) {
  return buildRow('stock_movements', {
    type,
    qty,
    value_delta: valueDelta,
    posted_on: '2027-03-05',
    ...values,
  });
}

/** Returns figures with each Big as a number, for comparison with literals. */
export function convertToNumbers(figures: object) {
  return Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [
      name,
      value instanceof Big ? Number(value.toFixed()) : value,
    ]),
  );
}

export function readCsvLines(bytes: Uint8Array) {
  return Buffer.from(bytes)
    .toString('utf8')
    .slice(1)
    .split('\r\n')
    .slice(0, -1);
}
