import {
  defineEffect,
  type EffectContext,
  type QueueEffect,
} from './defineEffect';

function promoteLead(context: EffectContext, customerId: string): void {
  if (context.getRow('customers', customerId)?.type === 'lead') {
    context.putRow('customers', { id: customerId, type: 'customer' });
  }
}

const wonQuoteEffect = defineEffect({
  table: 'quotes',
  requiredTables: ['customers'],
  apply(context, previous, quote) {
    if (quote?.status === 'won' && previous?.status !== 'won') {
      promoteLead(context, quote.customer_id);
    }
  },
});

const newProjectEffect = defineEffect({
  table: 'projects',
  requiredTables: ['customers'],
  apply(context, previous, project) {
    if (project && project.customer_id !== previous?.customer_id) {
      promoteLead(context, project.customer_id);
    }
  },
});

const siteVisitEffect = defineEffect({
  table: 'tasks',
  requiredTables: ['tickets'],
  apply(context, previous, task) {
    if (
      !previous &&
      task?.ticket_id &&
      context.getRow('tickets', task.ticket_id)?.project_id === null
    ) {
      context.putRow('tickets', {
        id: task.ticket_id,
        project_id: task.project_id,
      });
    }
  },
});

const CASCADING_TABLES = ['tickets', 'quotes'] as const;

const deletionEffect = defineEffect({
  table: 'customers',
  requiredTables: [...CASCADING_TABLES],
  apply(context, previous, customer) {
    if (customer) {
      return;
    }
    for (const table of CASCADING_TABLES) {
      context
        .listRows(table)
        .filter(row => row.customer_id === previous?.id)
        .forEach(row => context.deleteRow(table, row.id));
    }
  },
});

export const customerEffects: QueueEffect[] = [
  wonQuoteEffect,
  newProjectEffect,
  siteVisitEffect,
  deletionEffect,
];
