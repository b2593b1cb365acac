import Big from 'big.js';
import { roundMoney } from '../../../domain/decimals';
import { countTask, deriveProgressFields } from '../../../domain/progress';
import { buildProjectName } from '../../../domain/projects';
import { isOpenTask } from '../../../domain/tasks';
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

const cancellationEffect = defineEffect({
  table: 'projects',
  requiredTables: ['tasks'],
  apply(context, previous, project) {
    if (project?.status !== 'cancelled' || previous?.status === 'cancelled') {
      return;
    }
    let counts = project.stage_counts;
    for (const task of context.listRows('tasks')) {
      if (task.project_id === project.id && isOpenTask(task)) {
        counts = countTask(counts, task, -1);
        context.putRow('tasks', { id: task.id, status: 'cancelled' });
      }
    }
    context.putRow('projects', {
      id: project.id,
      ...deriveProgressFields(counts),
    });
  },
});

const labourCostEffect = defineEffect({
  table: 'time_entries',
  requiredTables: ['projects'],
  apply(context, previous, current) {
    const projectId = (current ?? previous)?.project_id;
    const project = projectId
      ? context.getRow('projects', projectId)
      : undefined;
    if (project?.labour_cost !== undefined) {
      const cost = Big(project.labour_cost)
        .minus(previous?.labour_cost ?? 0)
        .plus(current?.labour_cost ?? 0);
      context.putRow('projects', {
        id: project.id,
        labour_cost: roundMoney(cost),
      });
    }
  },
});

export const projectEffects: QueueEffect[] = [
  progressEffect,
  defaultsEffect,
  completionEffect,
  cancellationEffect,
  labourCostEffect,
];
