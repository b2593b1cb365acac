import { buildRow } from '../../dev/fakes';
import { calculateProjectStatus } from '../../src/features/reports/calculations/projectStatus';
import type { Project } from '../../src/types';
import {
  APRIL_FIRST_SECOND,
  buildContext,
  buildInvoice,
  buildRows,
  convertToNumbers,
  FEBRUARY_LAST_SECOND,
  MARCH_FIRST_SECOND,
  MARCH_LAST_SECOND,
} from './support';

const PERIOD = buildContext('2027-03-01', '2027-03-31', '2027-04-10');

function buildProject(values: Partial<Project>) {
  return buildRow('projects', {
    status: 'active',
    stage: 'installation',
    start_date: '2027-02-01',
    ...values,
  });
}

const late = buildProject({
  name: 'Late',
  system_kwp: '7.92',
  target_date: '2027-03-29',
  budget: '9000.00',
  contract_value: '15000.00',
  material_cost: '7000.00',
  labour_cost: '1800.50',
});
const uncontracted = buildProject({
  name: 'Uncontracted',
  system_kwp: '4.4',
  budget: '3000.00',
  material_cost: '1000.00',
});
const cancelled = buildProject({
  name: 'Cancelled',
  status: 'cancelled',
  system_kwp: '10',
  target_date: '2027-03-15',
  contract_value: '20000.00',
  labour_cost: '450.00',
});
const deposit = buildInvoice({ project_id: late.id, subtotal: '4500.00' });
const LEDGER = buildRows({
  projects: [cancelled, uncontracted, late],
  invoices: [
    deposit,
    buildInvoice({ project_id: uncontracted.id, subtotal: '2500.00' }),
    buildInvoice({
      project_id: uncontracted.id,
      status: 'draft',
      subtotal: '900.00',
    }),
    buildInvoice({ project_id: cancelled.id, subtotal: '300.00' }),
  ],
  credit_notes: [
    buildRow('credit_notes', { invoice_id: deposit.id, subtotal: '500.00' }),
  ],
  expenses: [
    buildRow('expenses', { project_id: late.id, amount: '350.00' }),
    buildRow('expenses', { amount: '1200.00' }),
  ],
});

test('each project has its delay, cost and margin, the latest first', () => {
  const actual = calculateProjectStatus(LEDGER, PERIOD).projectLines.map(
    convertToNumbers,
  );

  const expected = [
    {
      id: late.id,
      daysLate: 12, // 29 March to 10 April
      cost: 9150.5, // 7,000 + 1,800.50 + 350
      isOverBudget: true,
      margin: 5349.5, // 15,000 - 500 - 9,150.50
    },
    { id: uncontracted.id, cost: 1000, isOverBudget: false, margin: 1500 }, // 2,500 - 1,000
    { id: cancelled.id, daysLate: 0, cost: 450, margin: -150 }, // 300 - 450
  ];
  expect(actual).toMatchObject(expected);
});

test('the totals add up the projects', () => {
  const actual = convertToNumbers(calculateProjectStatus(LEDGER, PERIOD).total);

  const expected = {
    kwp: 22.32, // 7.92 + 4.4 + 10
    budget: 12000, // 9,000 + 3,000
    cost: 10600.5, // 9,150.50 + 1,000 + 450
    expectedRevenue: 17300, // 14,500 + 2,500 + 300
    margin: 6699.5,
  };
  expect(actual).toEqual(expected);
});

test('open projects are counted by stage, and closed ones by status', () => {
  const { stageLines } = calculateProjectStatus(LEDGER, PERIOD);

  const actual = stageLines.map(line => [
    line.id,
    line.projectLines.length,
    line.kwp.toFixed(),
  ]);
  const expected = [
    ['installation', 2, '12.32'],
    ['cancelled', 1, '10'],
  ];
  expect(actual).toEqual(expected);
});

test.each<[string, boolean, Partial<Project>]>([
  ['starts on its last day', true, { start_date: '2027-03-31' }],
  ['starts after it', false, { start_date: '2027-04-01' }],
  ['is still open past a February target', true, { target_date: '2027-02-20' }],
  [
    'was cancelled with a February target',
    false,
    { status: 'cancelled', target_date: '2027-02-20' },
  ],
  [
    'was completed just before it',
    false,
    { status: 'completed', completed_at: FEBRUARY_LAST_SECOND },
  ],
  [
    'was completed in its first second',
    true,
    { status: 'completed', completed_at: MARCH_FIRST_SECOND },
  ],
  [
    'has no dates and was created in its last second',
    true,
    { start_date: null, created_at: MARCH_LAST_SECOND },
  ],
  [
    'has no dates and was created just after it',
    false,
    { start_date: null, created_at: APRIL_FIRST_SECOND },
  ],
])('March includes a project that %s: %s', (_, expected, values) => {
  const rows = buildRows({ projects: [buildProject(values)] });

  const actual = calculateProjectStatus(rows, PERIOD).projectLines.length === 1;

  expect(actual).toBe(expected);
});
