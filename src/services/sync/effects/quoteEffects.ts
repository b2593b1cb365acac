import Big from 'big.js';
import { roundMoney } from '../../../domain/decimals';
import { isQuoteOpen } from '../../../domain/quotes';
import { calculateTotals } from '../../../domain/totals';
import { defineEffect, type QueueEffect } from './defineEffect';

const totalsEffect = defineEffect({
  table: 'quotes',
  requiredTables: [],
  apply(context, _, quote) {
    if (quote) {
      context.putRow('quotes', {
        id: quote.id,
        ...calculateTotals(quote.lines, quote.tax_rate),
      });
    }
  },
});

const decisionEffect = defineEffect({
  table: 'quotes',
  requiredTables: [],
  apply(context, previous, quote) {
    if (quote && quote.status !== previous?.status) {
      context.putRow('quotes', {
        id: quote.id,
        decided_at: isQuoteOpen(quote) ? null : context.change.queued_at,
        lost_reason: quote.status === 'lost' ? quote.lost_reason : null,
      });
    }
  },
});

const variationEffect = defineEffect({
  table: 'quotes',
  requiredTables: ['projects'],
  apply(context, previous, quote) {
    const isNewlyWon = quote?.status === 'won' && previous?.status !== 'won';
    const project =
      isNewlyWon &&
      quote.project_id &&
      context.getRow('projects', quote.project_id);
    if (project) {
      context.putRow('projects', {
        id: project.id,
        contract_value: roundMoney(
          Big(project.contract_value ?? 0).plus(quote.subtotal),
        ),
      });
    }
  },
});

export const quoteEffects: QueueEffect[] = [
  totalsEffect,
  decisionEffect,
  variationEffect,
];
