import { countTask, deriveProgressFields } from '../../../domain/progress';
import { buildProjectName } from '../../../domain/projects';
import type { TaskStatus } from '../../../types';
import { defineEffect, type QueueEffect } from './defineEffect';

const STARTED_STATUSES: TaskStatus[] = ['in_progress', 'paused', 'done'];

const progressEffect = defineEffect({
  table: 'tasks',
  requiredTables: ['projects'],
  apply(context, previous, current) {
    const task = current ?? previous;
    const project = task && context.getRow('projects', task.project_id);
    const isUnchanged =
      previous?.status === current?.status &&
      previous?.stage === current?.stage;
    if (!project || task.ticket_id !== null || isUnchanged) {
      return;
    }
    const otherTaskCounts = countTask(project.stage_counts, previous, -1);
    const isStarted = current && STARTED_STATUSES.includes(current.status);
    context.putRow('projects', {
      id: project.id,
      ...deriveProgressFields(countTask(otherTaskCounts, current, 1)),
      status:
        project.status === 'planned' && isStarted ? 'active' : project.status,
    });
  },
});

const defaultsEffect = defineEffect({
  table: 'projects',
  requiredTables: ['customers'],
  apply(context, previous, project) {
    const customer =
      project && context.getRow('customers', project.customer_id);
    if (customer && !previous) {
      context.putRow('projects', {
        id: project.id,
        name:
          project.name ?? buildProjectName(customer.name, project.system_kwp),
        site_address: project.site_address ?? customer.site_address,
      });
    }
  },
});

const completionEffect = defineEffect({
  table: 'projects',
  requiredTables: [],
  apply(context, previous, project) {
    if (project && project.status !== previous?.status) {
      context.putRow('projects', {
        id: project.id,
        ...(project.status === 'completed'
          ? { completed_at: context.change.queued_at }
          : { completed_at: null, override_reason: null }),
      });
    }
  },
});

export const projectEffects: QueueEffect[] = [
  progressEffect,
  defaultsEffect,
  completionEffect,
];
