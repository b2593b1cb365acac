import { mergeStatus } from '../../../domain/tasks';
import { calculateLabourCost } from '../../../domain/timeEntries';
import { zTaskStatus } from '../../../types';
import { defineEffect, type QueueEffect } from './defineEffect';

/** A queued transition can lose to one that a pull has brought in since. */
const statusEffect = defineEffect({
  table: 'tasks',
  requiredTables: [],
  apply(context, previous, task) {
    if (!previous || !task || previous.status === task.status) {
      return;
    }
    const { base_values: baseValues, queued_at: changeTime } = context.change;
    const baseStatus = zTaskStatus
      .catch(previous.status)
      .parse(baseValues?.status);
    if (mergeStatus(baseStatus, previous.status, task.status) !== task.status) {
      context.putRow('tasks', { id: task.id, status: previous.status });
      return;
    }
    const isStarted = task.status === 'in_progress' || task.status === 'done';
    context.putRow('tasks', {
      id: task.id,
      started_at: task.started_at ?? (isStarted ? changeTime : null),
      completed_at: task.status === 'done' ? changeTime : null,
    });
  },
});

const defaultSiteEffect = defineEffect({
  table: 'tasks',
  requiredTables: ['projects'],
  apply(context, previous, task) {
    if (task && !previous && task.site === null) {
      const project = context.getRow('projects', task.project_id);
      context.putRow('tasks', {
        id: task.id,
        site: project?.site_address ?? null,
      });
    }
  },
});

const projectDeletionEffect = defineEffect({
  table: 'projects',
  requiredTables: ['tasks'],
  apply(context, previous, project) {
    if (previous && !project) {
      context
        .listRows('tasks')
        .filter(task => task.project_id === previous.id)
        .forEach(task => context.deleteRow('tasks', task.id));
    }
  },
});

/** Estimates with the current labour_rate. The server keeps the rate at which an entry was first stored. */
const labourCostEffect = defineEffect({
  table: 'time_entries',
  requiredTables: ['companies'],
  apply(context, _previous, entry) {
    const company = context.getRow('companies', context.account.companyId);
    if (entry && company?.labour_rate !== undefined) {
      context.putRow('time_entries', {
        id: entry.id,
        labour_cost: calculateLabourCost(entry, company.labour_rate),
      });
    }
  },
});

export const taskEffects: QueueEffect[] = [
  statusEffect,
  defaultSiteEffect,
  projectDeletionEffect,
  labourCostEffect,
];
