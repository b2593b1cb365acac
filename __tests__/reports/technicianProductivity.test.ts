import { buildRow } from '../../dev/fakes';
import { calculateTechnicianProductivity } from '../../src/features/reports/calculations/technicianProductivity';
import type { Task, User } from '../../src/types';
import {
  BOUNDARY_INSTANTS,
  buildRows,
  convertToNumbers,
  MARCH,
  MARCH_FIRST_SECOND,
  MARCH_LAST_SECOND,
} from './support';

const diego = buildRow('users', {
  name: 'Diego',
  role: 'technician',
  active: true,
});
const amara = buildRow('users', {
  name: 'Amara',
  role: 'technician',
  active: true,
});
const manager = buildRow('users', { role: 'project_manager', active: true });

/** The task is completed on 10 March at 16:00, company time. */
function buildTask(values: Partial<Task>) {
  return buildRow('tasks', {
    status: 'done',
    assignee_id: diego.id,
    completed_at: '2027-03-10T23:00:00.000000Z',
    ...values,
  });
}

function buildTimeEntry(
  user: User,
  task: Task,
  startTime: string,
  endTime: string | null,
) {
  return buildRow('time_entries', {
    user_id: user.id,
    task_id: task.id,
    started_at: `2027-03-10T${startTime}:00.000000Z`,
    ended_at: endTime && `2027-03-10T${endTime}:00.000000Z`,
  });
}

const sharedTask = buildTask({ crew_ids: [amara.id], due_date: '2027-03-10' });
const lateTask = buildTask({ due_date: '2027-03-09' });
const openTask = buildTask({ status: 'paused', completed_at: null });
const LEDGER = buildRows({
  users: [amara, diego, manager],
  tasks: [
    sharedTask,
    lateTask,
    openTask,
    buildTask({ due_date: null }),
    buildTask({ assignee_id: manager.id }),
  ],
  time_entries: [
    buildTimeEntry(diego, openTask, '14:00', '15:00'),
    buildTimeEntry(diego, lateTask, '15:00', '16:15'),
    buildTimeEntry(diego, sharedTask, '17:00', '23:00'),
    buildTimeEntry(amara, sharedTask, '18:30', null),
  ],
  check_ins: [
    buildRow('check_ins', { user_id: diego.id, task_id: sharedTask.id }),
    buildRow('check_ins', { user_id: diego.id, task_id: lateTask.id }),
    buildRow('check_ins', { user_id: diego.id, task_id: openTask.id }),
    buildRow('check_ins', { user_id: amara.id, task_id: sharedTask.id }),
  ],
});

test('each technician has their own work on their completed tasks', () => {
  const actual = calculateTechnicianProductivity(LEDGER, MARCH).lines.map(
    convertToNumbers,
  );

  const expected = [
    {
      id: diego.id,
      taskCount: 3,
      hours: 7.25, // 1.25 + 6
      onTimePercent: 50, // 1 of the 2 tasks with a due date
      checkInCount: 2,
    },
    {
      id: amara.id,
      taskCount: 1,
      hours: 4.5, // The running timer ends with the task: 18:30 to 23:00.
      onTimePercent: 100,
      checkInCount: 1,
    },
  ];
  expect(actual).toMatchObject(expected);
});

test('the total counts a shared task once', () => {
  const actual = convertToNumbers(
    calculateTechnicianProductivity(LEDGER, MARCH).total,
  );

  const expected = {
    taskCount: 3,
    hours: 11.75,
    onTimePercent: 50,
    checkInCount: 3,
  };
  expect(actual).toEqual(expected);
});

test("tasks belong to the month of their completion in the company's time zone", () => {
  const tasks = BOUNDARY_INSTANTS.map(instant =>
    buildTask({ completed_at: instant }),
  );

  const [line] = calculateTechnicianProductivity(
    buildRows({ users: [diego], tasks }),
    MARCH,
  ).lines;

  const actual = line.tasks.map(task => task.completed_at);
  expect(actual).toEqual([MARCH_FIRST_SECOND, MARCH_LAST_SECOND]);
});

test.each([
  ['2027-03-31', MARCH_LAST_SECOND, 100],
  ['2027-02-28', MARCH_FIRST_SECOND, 0],
])(
  'a task due on %s and completed at %s is %d%% on time',
  (dueDate, completedAt, expected) => {
    const rows = buildRows({
      users: [diego],
      tasks: [buildTask({ due_date: dueDate, completed_at: completedAt })],
    });

    const actual = calculateTechnicianProductivity(
      rows,
      MARCH,
    ).total.onTimePercent?.toNumber();

    expect(actual).toBe(expected);
  },
);

test('a deactivated technician has a line only with a task in the range', () => {
  const rows = buildRows({
    users: [diego, amara].map(user => ({ ...user, active: false })),
    tasks: [lateTask],
  });

  const actual = calculateTechnicianProductivity(rows, MARCH).lines.map(
    line => line.user.name,
  );

  expect(actual).toEqual(['Diego']);
});
