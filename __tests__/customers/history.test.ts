import {
  buildHistory,
  type CustomerRows,
} from '../../src/features/customers/utils/history';
import { buildRow } from '../support';

const NO_ROWS = {
  customers: [],
  quotes: [],
  projects: [],
  tickets: [],
  tasks: [],
  invoices: [],
  payments: [],
  credit_notes: [],
  refunds: [],
};

function listEntries(rows: Partial<CustomerRows>, timeZone = 'UTC') {
  return buildHistory({ ...NO_ROWS, ...rows }, timeZone).map(
    entry => `${entry.date} ${entry.table}`,
  );
}

test('entries are ordered by their own dates, newest first', () => {
  const actual = listEntries({
    quotes: [buildRow('quotes', { decided_at: '2027-01-05T09:00:00.000000Z' })],
    tickets: [
      buildRow('tickets', { created_at: '2027-02-10T09:00:00.000000Z' }),
    ],
    invoices: [buildRow('invoices', { issue_date: '2027-02-01' })],
    payments: [buildRow('payments', { date: '2027-02-20' })],
  });
  const expected = [
    '2027-02-20 payments',
    '2027-02-10 tickets',
    '2027-02-01 invoices',
    '2027-01-05 quotes',
  ];
  expect(actual).toEqual(expected);
});

test('a completed project has an entry for each end', () => {
  const project = buildRow('projects', {
    created_at: '2027-01-05T09:00:00.000000Z',
    completed_at: '2027-03-01T09:00:00.000000Z',
  });
  expect(listEntries({ projects: [project] })).toEqual([
    '2027-03-01 projects',
    '2027-01-05 projects',
  ]);
});

test("the company's time zone dates an instant and leaves a date unchanged", () => {
  const rows = {
    tickets: [
      buildRow('tickets', { created_at: '2027-11-21T01:00:00.000000Z' }),
    ],
    payments: [buildRow('payments', { date: '2027-11-20' })],
  };
  expect(listEntries(rows, 'America/Sao_Paulo')).toEqual([
    '2027-11-20 tickets',
    '2027-11-20 payments',
  ]);
});
