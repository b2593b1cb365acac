import { buildRoster } from '../../src/domain/attendance';
import { validateLeaveRange } from '../../src/domain/leave';
import { getMonthRange } from '../../src/domain/periods';
import { listMonthWeeks } from '../../src/features/hr/utils/calendar';
import { sortBySection } from '../../src/features/hr/utils/leaveSections';
import type { LeaveRequest } from '../../src/types';
import vectors from '../../testdata/vectors/leave_ranges.json';
import { buildRow } from '../support';

test.each(vectors)('leave range: $name', ({ range, existing, expected }) => {
  expect(validateLeaveRange(range, existing as LeaveRequest[])).toBe(expected);
});

test('leave is listed as pending, upcoming, past, then rejected', () => {
  const expected = [
    buildRow('leave_requests', {
      status: 'pending',
      from: '2027-06-01',
      to: '2027-06-02',
    }),
    buildRow('leave_requests', {
      status: 'approved',
      from: '2027-03-08',
      to: '2027-03-10',
    }),
    buildRow('leave_requests', {
      status: 'approved',
      from: '2027-04-01',
      to: '2027-04-02',
    }),
    buildRow('leave_requests', {
      status: 'approved',
      from: '2027-02-01',
      to: '2027-02-02',
    }),
    buildRow('leave_requests', {
      status: 'approved',
      from: '2027-01-01',
      to: '2027-01-02',
    }),
    buildRow('leave_requests', {
      status: 'rejected',
      from: '2027-05-01',
      to: '2027-05-02',
    }),
  ];
  expect(sortBySection([...expected].reverse(), '2027-03-10')).toEqual(
    expected,
  );
});

describe('buildRoster', () => {
  const archived = buildRow('employees', {
    archived_at: '2027-03-01T09:00:00.000000Z',
  });

  test('lists an employee from their join date', () => {
    const employees = [buildRow('employees', { join_date: '2027-03-10' })];
    expect(buildRoster(employees, [], '2027-03-09')).toHaveLength(0);
    expect(buildRoster(employees, [], '2027-03-10')).toHaveLength(1);
  });

  test('lists an archived employee only on a day that has their attendance', () => {
    const attendance = buildRow('attendance', {
      employee_id: archived.id,
      date: '2027-02-01',
    });
    expect(buildRoster([archived], [], '2027-02-02')).toHaveLength(0);
    expect(buildRoster([archived], [attendance], '2027-02-01')).toHaveLength(1);
  });
});

test.each([
  ['2027-02-14', { first: '2027-02-01', last: '2027-02-28', dayCount: 28 }],
  ['2027-08-14', { first: '2027-07-26', last: '2027-09-05', dayCount: 42 }],
])('the calendar of %s covers its month in whole weeks', (date, expected) => {
  const dates = listMonthWeeks(getMonthRange(date)).flat();
  const actual = {
    first: dates[0],
    last: dates[dates.length - 1],
    dayCount: dates.length,
  };
  expect(actual).toEqual(expected);
});
