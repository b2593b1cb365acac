import { createId } from '../../src/services/sync';
import type { ChecklistItem, Task } from '../../src/types';
import { buildRow } from '../support';

export const TODAY = '2027-03-10';
export const technicianId = createId();
export const project = buildRow('projects', {
  name: 'Whitfield residence',
  site_address: '418 Juniper Lane',
  status: 'active',
});

export function buildTimestamp(time: string, date = TODAY) {
  return `${date}T${time.padEnd(8, ':00')}.000000Z`;
}

export function buildTask(values: Partial<Task> = {}) {
  return buildRow('tasks', {
    project_id: project.id,
    title: 'Mount panels',
    stage: 'installation',
    assignee_id: technicianId,
    due_date: TODAY,
    ...values,
  });
}

export function buildTimeEntry(
  task: Task,
  startedAt: string,
  endedAt: string | null = null,
) {
  return buildRow('time_entries', {
    task_id: task.id,
    project_id: task.project_id,
    user_id: technicianId,
    started_at: startedAt,
    ended_at: endedAt,
  });
}

export function buildChecklistItem(task: Task, values: Partial<ChecklistItem>) {
  return buildRow('checklist_items', {
    task_id: task.id,
    project_id: task.project_id,
    required: true,
    ...values,
  });
}
