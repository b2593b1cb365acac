import { z, type ZodType } from 'zod';
import { zId, zSignature, zSyncedRows } from '../../../types';
import type { RetryEntry, Values } from './retryPlan';

export type RetryValues = {
  /** The task that receives a deleted task's work. */
  taskId: string | null;
  /** The editable values by change ID. */
  changes: Record<string, Values>;
};

/** Validates the editable fields of entries as their tables' schemas do. */
export function buildRetrySchema(
  entries: RetryEntry[],
  isTaskRequired: boolean,
): ZodType<RetryValues, Values> {
  const changeSchemas = entries.map(entry => {
    const { change, editableFields } = entry;
    const shape: Record<string, ZodType> = {
      ...zSyncedRows.shape[change.table].shape,
      ...(needsNewSignature(entry) && { signature: zSignature }),
    };
    return [
      change.id,
      z.object(
        Object.fromEntries(editableFields.map(field => [field, shape[field]])),
      ),
    ] as const;
  });
  return z.object({
    taskId: isTaskRequired ? zId : zId.nullable(),
    changes: z.object(Object.fromEntries(changeSchemas)),
  });
}

/** Returns what the user typed. A refused field that the change did not set starts from currentRow. */
export function getTypedValues(
  { change, editableFields }: RetryEntry,
  currentRow: Values | undefined,
): Values {
  const values = { ...currentRow, ...change.row } as Values;
  return Object.fromEntries(
    editableFields.map(field => [field, values[field] ?? null]),
  );
}

/** A signature accepts one total, so it is not carried over to another. */
export function needsNewSignature({ change, code }: RetryEntry): boolean {
  return code === 'total_changed' && Boolean(change.row.signature);
}
