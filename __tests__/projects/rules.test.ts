import { countTask, deriveProgressFields } from '../../src/domain/progress';
import { buildProjectName, countDaysLate } from '../../src/domain/projects';
import {
  calculateDueDates,
  sortByStage,
} from '../../src/features/projects/utils/taskPlanning';
import type { Task } from '../../src/types';
import nameVectors from '../../testdata/vectors/project_names.json';
import progressVectors from '../../testdata/vectors/project_progress.json';
import { buildRow } from '../support';

test.each(progressVectors)('progress: $name', ({ tasks, expected }) => {
  const counts = (tasks as Task[]).reduce(
    (sum, task) => countTask(sum, task, 1),
    {},
  );
  expect(deriveProgressFields(counts)).toEqual(expected);
});

test.each(nameVectors)('$name', ({ customer_name, system_kwp, expected }) => {
  expect(buildProjectName(customer_name, system_kwp)).toBe(expected);
});

test('finished stages are listed after the open ones', () => {
  const tasks = [
    buildRow('tasks', { stage: 'survey', status: 'done' }),
    buildRow('tasks', { stage: 'inspection' }),
    buildRow('tasks', { stage: 'permit' }),
  ];
  const actual = sortByStage(tasks).map(task => task.stage);
  expect(actual).toEqual(['permit', 'inspection', 'survey']);
});

describe('countDaysLate', () => {
  const project = buildRow('projects', {
    status: 'active',
    target_date: '2027-03-06',
  });

  test('is 0 on the target date', () => {
    expect(countDaysLate(project, '2027-03-06', 'UTC')).toBe(0);
  });

  test('counts from the target date to today', () => {
    expect(countDaysLate(project, '2027-03-10', 'UTC')).toBe(4);
  });

  test("stops at the day of completion in the company's time zone", () => {
    const completedProject = {
      ...project,
      completed_at: '2027-03-08T02:00:00.000000Z',
    };
    expect(
      countDaysLate(completedProject, '2027-03-10', 'America/Denver'),
    ).toBe(1);
  });

  test('is 0 for a cancelled project', () => {
    expect(
      countDaysLate({ ...project, status: 'cancelled' }, '2027-03-10', 'UTC'),
    ).toBe(0);
  });
});

describe('calculateDueDates', () => {
  const tasks = ['2027-03-12', '2027-03-10', null].map(due_date =>
    buildRow('tasks', { due_date }),
  );

  test('keeps the gaps between dated tasks', () => {
    const expected = ['2027-04-02', '2027-03-31', '2027-03-31'];
    expect(calculateDueDates(tasks, '2027-03-31', true)).toEqual(expected);
  });

  test('moves every task to the date when gaps are not kept', () => {
    const expected = ['2027-03-31', '2027-03-31', '2027-03-31'];
    expect(calculateDueDates(tasks, '2027-03-31', false)).toEqual(expected);
  });
});
