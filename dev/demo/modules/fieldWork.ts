import type { SceneName } from '../images/scenes';
import { drawSignature } from '../images/signature';
import { CURRENT_INSTALL_NAME, MOUNTED_PANEL_COUNT } from '../jobs';
import type { Editor, Timeline } from '../Timeline';
import { listKit, type ItemIds, type KitLine } from './catalog';
import { PhotoQueue } from './photos';
import {
  getProject,
  getTask,
  SITE_HOURS,
  type DemoProject,
  type DemoTask,
} from './projects';

interface FieldContext {
  timeline: Timeline;
  photos: PhotoQueue;
  itemIds: ItemIds;
}

/** By checklist label. Any other photo item shows the electrical equipment. */
const SCENES: Partial<Record<string, SceneName>> = {
  'Building with street number': 'house',
  'Roof before work': 'roof',
  'Attachment with its flashing': 'rails',
  'Rails and earthing before panels': 'rails',
  'Panel label': 'label',
  'Inverter label': 'label',
  'Cables under the array': 'panels',
  'Each finished array': 'solarHouse',
  'Monitoring showing production': 'monitoring',
};

/** The answers to number and text items, by label. */
const TYPED_ANSWERS: Partial<Record<string, string>> = {
  'Main breaker rating': '200',
  'Shade and obstructions':
    'One vent pipe. Light shade from the west after 4 pm.',
  'Permit number': 'PV-20418',
  'Clamp torque': '16',
};

function answerChecklist(
  { photos }: FieldContext,
  editor: Editor,
  project: DemoProject,
  { id: taskId, checklist }: DemoTask,
): void {
  for (const { id, kind, label } of checklist) {
    if (kind === 'photo') {
      photos.addPhoto(
        editor,
        { owner_type: 'task', owner_id: taskId, checklist_item_id: id },
        SCENES[label] ?? 'inverter',
      );
    } else {
      const answers = {
        check: 'true',
        pass_fail: 'pass',
        signature: drawSignature(project.customerName),
        number: TYPED_ANSWERS[label],
        text: TYPED_ANSWERS[label],
      };
      editor.updateRow('checklist_items', id, { answer: answers[kind] });
    }
  }
}

/** Checks in and logs the time until departure. As device times, overlapping entries are clamped by the server. */
function recordVisit(
  arrival: Editor,
  task: DemoTask,
  departure?: Editor,
): void {
  arrival.insertRow('check_ins', {
    task_id: task.id,
    at: arrival.at,
    lat: '40.0415',
    lng: '-105.2812',
  });
  const entryId = arrival.insertRow(
    'time_entries',
    { task_id: task.id, started_at: arrival.at },
    ['started_at'],
  );
  departure?.updateRow('time_entries', entryId, { ended_at: departure.at }, [
    'ended_at',
  ]);
}

function recordUsage(
  { itemIds }: FieldContext,
  editor: Editor,
  task: DemoTask,
  lines: KitLine[],
): void {
  for (const [sku, qty] of lines) {
    editor.insertRow('material_usages', {
      task_id: task.id,
      item_id: itemIds[sku],
      qty: String(qty),
    });
  }
}

function completeTask(
  context: FieldContext,
  project: DemoProject,
  task: DemoTask,
): void {
  const { timeline } = context;
  const siteHours = SITE_HOURS[task.title];
  const [startTime, endTime] = siteHours ?? ['10:15', '11:40'];
  const [assignee] = task.members;
  const editor = timeline.editAs(assignee, task.day, endTime);
  timeline
    .editAs(assignee, task.day, startTime)
    .updateRow('tasks', task.id, { status: 'in_progress' });
  if (siteHours) {
    task.members.forEach(member =>
      recordVisit(
        timeline.editAs(member, task.day, startTime),
        task,
        timeline.editAs(member, task.day, endTime),
      ),
    );
  }
  if (task.title === 'Inverter and AC wiring') {
    recordUsage(context, editor, task, listKit(project));
  }
  answerChecklist(context, editor, project, task);
  editor.updateRow('tasks', task.id, { status: 'done' });
}

function startCurrentInstall(
  context: FieldContext,
  project: DemoProject,
): void {
  const task = getTask(project, 'Panels and DC wiring');
  const arrival = context.timeline.editAs(task.members[0], 0, '07:52');
  arrival.updateRow('tasks', task.id, { status: 'in_progress' });
  recordVisit(arrival, task);
  const editor = context.timeline.editAs(task.members[0], 0, '09:25');
  answerChecklist(context, editor, project, {
    ...task,
    checklist: task.checklist.slice(0, 3),
  });
  recordUsage(context, editor, task, [
    ['PNL-440', MOUNTED_PANEL_COUNT],
    ['MNT-MC', 20],
  ]);
  editor.insertRow('task_notes', {
    task_id: task.id,
    body: 'South array is up. Replaced two cracked tiles from the customer’s spares.',
  });
}

function failInspection(timeline: Timeline, project: DemoProject): void {
  const task = getTask(project, 'Authority inspection');
  const arrival = timeline.editAs(task.members[0], task.day, '11:30');
  const departure = timeline.editAs(task.members[0], task.day, '12:20');
  arrival.updateRow('tasks', task.id, { status: 'in_progress' });
  recordVisit(arrival, task, departure);
  departure.updateRow('checklist_items', task.checklist[0].id, {
    answer: 'fail',
  });
  departure.insertRow('task_notes', {
    task_id: task.id,
    body: 'The inspector wants a shutdown label at the meter before signing off.',
  });
  departure.updateRow('tasks', task.id, { status: 'paused' });
}

export async function seedFieldWork(
  timeline: Timeline,
  projects: DemoProject[],
  itemIds: ItemIds,
): Promise<void> {
  const context = { timeline, itemIds, photos: new PhotoQueue(timeline) };
  for (const project of projects) {
    project.tasks
      .filter(task => task.isDone)
      .forEach(task => completeTask(context, project, task));
  }
  startCurrentInstall(context, getProject(projects, CURRENT_INSTALL_NAME));
  failInspection(timeline, getProject(projects, 'Foothill Dental'));
  await timeline.flush();
  await context.photos.uploadImages();
}
