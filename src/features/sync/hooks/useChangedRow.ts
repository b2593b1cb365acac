import type { QueuedChange } from '../../../services/store/queueSlice';
import { useBucketRow, useRecordDescriber } from '../../../shared/hooks';
import type { Values } from '../utils/retryPlan';

interface ChangedRow {
  /** The row that screens show, unless it was deleted or never accepted. */
  currentRow: Values | undefined;
  /** currentRow with the change's values. */
  editedRow: Values;
  description: string;
}

export function useChangedRow({
  table,
  row,
  bucketKey,
  rowName,
}: QueuedChange): ChangedRow {
  const { describeRow } = useRecordDescriber(table);
  const currentRow = useBucketRow(table, row.id, bucketKey);
  const editedRow = { ...currentRow, ...row };
  return {
    currentRow,
    editedRow,
    description: rowName ?? describeRow(table, editedRow),
  };
}
