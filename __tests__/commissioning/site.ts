import { createId } from '../../src/services/sync';
import type { Equipment, Role } from '../../src/types';
import { buildRow, type RowsByTable } from '../support';
import { renderApp } from '../support/renderApp';

const userId = createId();

export const project = buildRow('projects', {
  name: 'Whitfield residence',
  site_address: '418 Juniper Lane',
});
export const panel = buildRow('items', {
  name: '440 W panel',
  category: 'panel',
  warranty_months: 300,
});
export const inverter = buildRow('items', {
  name: '6 kW inverter',
  category: 'inverter',
  warranty_months: 120,
});
export const task = buildRow('tasks', {
  project_id: project.id,
  assignee_id: userId,
});
export const taskParams = { projectId: project.id, taskId: task.id };

export function buildUnit(values: Partial<Equipment>) {
  return buildRow('equipment', {
    project_id: project.id,
    item_id: panel.id,
    ...values,
  });
}

/** Renders the app for the assignee of task, in a project that is allocated two panels and an inverter. */
export function renderSite(rows: RowsByTable = {}, role: Role = 'technician') {
  return renderApp({
    role,
    user: { id: userId },
    rows: {
      projects: [project],
      items: [panel, inverter],
      tasks: [task],
      project_materials: [
        buildRow('project_materials', {
          project_id: project.id,
          item_id: inverter.id,
          allocated_qty: '1',
        }),
        buildRow('project_materials', {
          project_id: project.id,
          item_id: panel.id,
          allocated_qty: '2',
        }),
      ],
      ...rows,
    },
  });
}
