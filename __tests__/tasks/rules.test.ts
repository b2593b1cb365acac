import { isOutOfRange } from '../../src/domain/checklists';
import { isOverdueTask } from '../../src/domain/tasks';
import {
  findOverlappingEntry,
  suggestTimeRange,
} from '../../src/domain/timeEntries';
import { sectionTasks } from '../../src/features/tasks/utils/taskSections';
import {
  convertToTimeRange,
  convertToTypedHours,
} from '../../src/features/tasks/utils/typedHours';
import {
  buildChecklistItem,
  buildTask,
  buildTimeEntry,
  buildTimestamp,
  project,
  TODAY,
} from './factories';

const task = buildTask();
const now = Date.parse(buildTimestamp('16:00'));

function buildRange(startTime: string, endTime: string) {
  return {
    started_at: buildTimestamp(startTime),
    ended_at: buildTimestamp(endTime),
  };
}

test('a task is not overdue on its due date', () => {
  expect(isOverdueTask(task, project, TODAY)).toBe(false);
});

test.each([
  ['active', true],
  ['completed', true],
  ['on_hold', false],
  ['cancelled', false],
] as const)(
  'a day after its due date, a task of a project that is %s is overdue: %s',
  (status, expected) => {
    expect(isOverdueTask(task, { status }, '2027-03-11')).toBe(expected);
  },
);

test.each([
  [{ due_date: '2027-03-09' }, 'overdue'],
  [{ due_date: TODAY }, 'today'],
  [{ due_date: '2027-03-20', status: 'in_progress' }, 'today'],
  [{ due_date: '2027-03-11' }, 'upcoming'],
  [{ due_date: null }, 'undated'],
  [
    { status: 'done', completed_at: buildTimestamp('09:00', '2027-03-03') },
    'recentlyDone',
  ],
  [
    { status: 'done', completed_at: buildTimestamp('09:00', '2027-03-02') },
    undefined,
  ],
  [{ status: 'cancelled' }, undefined],
] as const)('a task with %j is in the section %s', (values, expected) => {
  const items = sectionTasks([buildTask(values)], () => project, {
    today: TODAY,
    timeZone: 'UTC',
  });

  expect(items.at(0)?.section).toBe(expected);
});

test.each([
  ['13.999', true],
  ['14', false],
  ['18.0', false],
  ['100', true],
])('the reading %s is outside 14 to 18: %s', (answer, expected) => {
  const item = buildChecklistItem(task, {
    kind: 'number',
    min_value: '14',
    max_value: '18',
    answer,
  });

  expect(isOutOfRange(item)).toBe(expected);
});

test('adjacent time entries do not overlap', () => {
  const entries = [buildRange('08:00', '10:00'), buildRange('12:00', '13:00')];

  expect(
    findOverlappingEntry(buildRange('10:00', '12:00'), entries),
  ).toBeUndefined();
});

test('a running entry overlaps every later range', () => {
  const expected = buildTimeEntry(task, buildTimestamp('08:00'));

  expect(findOverlappingEntry(buildRange('20:00', '21:00'), [expected])).toBe(
    expected,
  );
});

test('suggested hours run from the check-in until now', () => {
  expect(suggestTimeRange([], buildTimestamp('07:52'), now)).toEqual(
    buildRange('07:52', '16:00'),
  );
});

test('suggested hours fit between an ended entry and a running one', () => {
  const entries = [
    buildRange('08:00', '10:00'),
    buildTimeEntry(task, buildTimestamp('14:00')),
  ];

  expect(suggestTimeRange(entries, buildTimestamp('07:52'), now)).toEqual(
    buildRange('10:00', '14:00'),
  );
});

test('typed hours are read in the time zone given', () => {
  const hours = {
    startDate: TODAY,
    startTime: '08:00',
    endDate: TODAY,
    endTime: '16:00',
  };

  const actual = convertToTimeRange(
    hours,
    'America/Denver',
    buildRange('01:00', '02:00'),
    [],
  );

  expect(actual).toEqual(buildRange('15:00', '23:00'));
});

test('unchanged hours keep their seconds', () => {
  const expected = buildRange('08:00:20', '09:30:45');

  const actual = convertToTimeRange(
    convertToTypedHours(expected, 'UTC'),
    'UTC',
    expected,
    [],
  );

  expect(actual).toEqual(expected);
});

test('a typed start in the minute in which another entry ends begins at that end', () => {
  const range = buildRange('10:00', '11:00');
  const otherEntry = buildTimeEntry(
    task,
    buildTimestamp('08:00'),
    buildTimestamp('10:00:30'),
  );

  const actual = convertToTimeRange(
    convertToTypedHours(range, 'UTC'),
    'UTC',
    range,
    [otherEntry],
  );

  expect(actual.started_at).toBe(otherEntry.ended_at);
});
