import { buildRow } from '../support';
import {
  calculateEstimate,
  exceedsSubtotal,
  isAwaitingProject,
  isFollowUpDue,
  splitSubtotal,
} from '../../src/domain/quotes';
import {
  extendStroke,
  measurePath,
  startStroke,
} from '../../src/domain/signatures';
import type { Instalment } from '../../src/types';
import scheduleVectors from '../../testdata/vectors/payment_schedules.json';
import estimateVectors from '../../testdata/vectors/quote_estimates.json';

test.each(estimateVectors)(
  'estimate: $name',
  ({ quote, monthly_kwh, expected }) => {
    expect(calculateEstimate(quote, monthly_kwh)).toEqual(expected);
  },
);

test.each(scheduleVectors.filter(vector => vector.expected))(
  'schedule: $name',
  ({ subtotal, schedule, expected }) => {
    expect(splitSubtotal(subtotal, schedule as Instalment[])).toEqual(expected);
  },
);

test.each(scheduleVectors)(
  'schedule limit: $name',
  ({ subtotal, schedule, expected_error }) => {
    expect(exceedsSubtotal(subtotal, schedule as Instalment[])).toBe(
      expected_error !== null,
    );
  },
);

test.each([
  ['sent', '2027-03-10', true],
  ['sent', '2027-03-11', false],
  ['sent', null, false],
  ['won', '2027-03-09', false],
] as const)(
  'on 2027-03-10, a %s quote with the follow-up date %s is due: %s',
  (status, follow_up_date, expected) => {
    const actual = isFollowUpDue(
      buildRow('quotes', { status, follow_up_date }),
      '2027-03-10',
    );

    expect(actual).toBe(expected);
  },
);

test('only a won, unconverted quote that is no variation awaits a project', () => {
  const expected = buildRow('quotes', { status: 'won' });
  const converted = buildRow('quotes', { status: 'won' });
  const project = buildRow('projects', { quote_id: converted.id });
  const variation = buildRow('quotes', {
    status: 'won',
    project_id: project.id,
  });
  const sent = buildRow('quotes', { status: 'sent' });

  const actual = [expected, converted, variation, sent].filter(quote =>
    isAwaitingProject(quote, new Set([project.quote_id])),
  );

  expect(actual).toEqual([expected]);
});

test('a stroke is M and L commands with one decimal', () => {
  const actual = extendStroke(startStroke({ x: 10.04, y: 1e-7 }), {
    x: -2.56,
    y: 30,
  });

  expect(actual).toBe('M10 0L10 0L-2.6 30');
});

test('the bounds of a signature span all its strokes', () => {
  expect(measurePath('M10 20L40 25M-5 60L0 50')).toEqual({
    x: -5,
    y: 20,
    width: 45,
    height: 40,
  });
});
