import Big from 'big.js';
import { formatTimestamp } from '../../../src/domain/dates';
import { isOpenTask, isTaskMember } from '../../../src/domain/tasks';
import {
  buildStatusChanges,
  buildTimerEnds,
  buildTimerStart,
  getTaskReference,
} from '../../../src/features/tasks/utils/workChanges';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  type ChangeDraft,
} from '../../../src/services/sync';
import type { Task } from '../../../src/types';
import { createUniqueText, type EditContext } from './EditContext';
import { defineEdit, type EditType } from './editTypes';

export const FIELD_ROLES = [
  'technician',
  'project_manager',
  'sales',
  'store',
  'accountant',
] as const;

export function pickOwnOpenTask(context: EditContext): Promise<Task> {
  return context.pickRow(
    'tasks',
    task => isOpenTask(task) && isTaskMember(task, context.userId),
  );
}

/** Defines work on one of the user's open tasks, which is its group in the queue. */
function defineTaskWork(
  weight: number,
  buildChanges: (
    context: EditContext,
    task: Task,
  ) => Promise<ChangeDraft | ChangeDraft[]>,
): EditType {
  return defineEdit(FIELD_ROLES, weight, async context => {
    const task = await pickOwnOpenTask(context);
    return {
      group: { table: 'tasks', id: task.id },
      changes: [await buildChanges(context, task)].flat(),
    };
  });
}

async function endOwnTimers(context: EditContext) {
  const entries = await context.listRows('time_entries');
  return buildTimerEnds(
    entries.filter(entry => entry.user_id === context.userId),
    context.getDeviceTime(),
  );
}

async function startTask(context: EditContext, task: Task) {
  return [
    ...(await endOwnTimers(context)),
    ...buildStatusChanges(task, 'in_progress'),
    buildTimerStart(task, context.getDeviceTime()),
  ];
}

async function pauseOrCompleteTask(context: EditContext, task: Task) {
  const status = context.random.drawBoolean(0.3) ? 'done' : 'paused';
  return [
    ...(await endOwnTimers(context)),
    ...buildStatusChanges(task, status),
  ];
}

async function insertCheckIn(context: EditContext, task: Task) {
  return buildInsert(
    'check_ins',
    {
      ...getTaskReference(task),
      at: formatTimestamp(context.getDeviceTime()),
      lat: '38.5816',
      lng: '-121.4944',
    },
    { deviceTimeFields: ['at'] },
  );
}

async function insertNote(_context: EditContext, task: Task) {
  return buildInsert('task_notes', {
    ...getTaskReference(task),
    body: createUniqueText(),
  });
}

async function answerChecklistItem(context: EditContext, task: Task) {
  const item = await context.pickPartitionRow(
    'checklist_items',
    task.project_id,
    row => row.task_id === task.id && row.kind === 'text',
  );
  return buildUpdate('checklist_items', item, { answer: createUniqueText() });
}

async function insertUsage(context: EditContext, task: Task) {
  const qty = context.random.drawDecimal(1, 8);
  const item = await context.pickRow('items', row => Big(row.on_hand).gte(qty));
  return buildInsert('material_usages', {
    ...getTaskReference(task),
    item_id: item.id,
    qty,
  });
}

async function deleteUsage(context: EditContext, task: Task) {
  const usage = await context.pickPartitionRow(
    'material_usages',
    task.project_id,
    row => row.task_id === task.id && row.user_id === context.userId,
  );
  return buildDelete('material_usages', usage);
}

async function insertEquipment(context: EditContext, task: Task) {
  const item = await context.pickRow('items');
  return buildInsert('equipment', {
    project_id: task.project_id,
    item_id: item.id,
    serial_number: createUniqueText(),
  });
}

async function correctSerialNumber(context: EditContext, task: Task) {
  const unit = await context.pickPartitionRow('equipment', task.project_id);
  return buildUpdate('equipment', unit, { serial_number: createUniqueText() });
}

async function insertStringTest(context: EditContext, task: Task) {
  return buildInsert('string_tests', {
    project_id: task.project_id,
    label: createUniqueText(),
    module_count: context.random.drawInteger(4, 20),
    polarity_correct: context.random.drawBoolean(0.9),
  });
}

export const FIELD_WORK_EDITS = [
  defineTaskWork(3, startTask),
  defineTaskWork(2, pauseOrCompleteTask),
  defineTaskWork(1.5, insertCheckIn),
  defineTaskWork(1.5, insertNote),
  defineTaskWork(4, answerChecklistItem),
  defineTaskWork(3, insertUsage),
  defineTaskWork(1, deleteUsage),
  defineTaskWork(1, insertEquipment),
  defineTaskWork(1.5, correctSerialNumber),
  defineTaskWork(1, insertStringTest),
];
