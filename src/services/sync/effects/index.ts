import { groupItems } from '../../../domain/collections';
import type { TableName } from '../../../types';
import type { QueueEffect } from './defineEffect';
import { accountingEffects } from './accountingEffects';
import { commissioningEffects } from './commissioningEffects';
import { customerEffects } from './customerEffects';
import { hrEffects } from './hrEffects';
import { inventoryEffects } from './inventoryEffects';
import { projectEffects } from './projectEffects';
import { quoteEffects } from './quoteEffects';
import { taskEffects } from './taskEffects';

const effectsByTable = groupItems(
  [
    ...accountingEffects,
    ...commissioningEffects,
    ...customerEffects,
    ...hrEffects,
    ...inventoryEffects,
    ...taskEffects,
    ...projectEffects, // They read the status and labour_cost that taskEffects set.
    ...quoteEffects,
  ],
  effect => effect.table,
);

export function getEffects(table: TableName): readonly QueueEffect[] {
  return effectsByTable.get(table) ?? [];
}
