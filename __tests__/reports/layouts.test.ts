import { REPORT_DEFINITIONS } from '../../src/features/reports/definitions';
import {
  calculateAxisScale,
  formatAxisValue,
} from '../../src/features/reports/utils/chartLayout';
import { calculateTableLayout } from '../../src/features/reports/utils/tableLayout';
import { buildContext, buildInvoice, buildRows, MARCH } from './support';

const { formatter, t } = MARCH;

test.each([
  [[], 1, 1, 0],
  [[0.4], 1, 1, 0],
  [[3], 1, 3, 0],
  [[148_000, 103_000], 50_000, 3, 0],
  [[6000, -5000], 5000, 2, 1],
  [[-42], 20, 1, 3],
])(
  'the axis of %j has steps of %d, %d above zero and %d below',
  (values, stepValue, sectionCountAbove, sectionCountBelow) => {
    expect(calculateAxisScale(values)).toEqual({
      stepValue,
      sectionCountAbove,
      sectionCountBelow,
    });
  },
);

test.each([
  [500, '500'],
  [-1500, '-1.5k'],
  [150_000, '150k'],
  [2_000_000, '2M'],
])('the axis shows %d as %s', (value, expected) => {
  expect(formatAxisValue(value, formatter, t)).toBe(expected);
});

test.each([
  ['2027-01-01', 12, 'January 2027'],
  ['2025-01-01', 12, 'Q1 2025'],
  ['2023-01-01', 5, '2023'],
])(
  'the profit chart from %s through 2027 has %d points, from %s',
  (start, pointCount, firstLabel) => {
    const { points } = REPORT_DEFINITIONS.profitAndLoss.buildView(
      buildRows({}),
      buildContext(start, '2027-12-31'),
    ).chart;

    expect([points.length, points[0].label]).toEqual([pointCount, firstLabel]);
  },
);

describe('a table with amounts of eight digits', () => {
  const rows = buildRows({
    invoices: [buildInvoice({ subtotal: '12345678.90' })],
  });
  const [table] = REPORT_DEFINITIONS.profitAndLoss.buildView(
    rows,
    MARCH,
  ).tables;

  test.each([
    [324, 'inline'],
    [254, 'stacked'],
  ])('in %d dp, the arrangement is %s', (width, expected) => {
    const actual = calculateTableLayout(table, {
      width,
      fontSize: 13,
      formatter,
    }).arrangement;

    expect(actual).toBe(expected);
  });

  test('with large text in 254 dp, the cells wrap in pairs', () => {
    const actual = calculateTableLayout(table, {
      width: 254,
      fontSize: 17,
      formatter,
    }).cellWidths;

    expect(actual).toEqual([127, 127, 127]);
  });
});
