import { getIdBucketKey } from '../../../services/store/buckets';
import { buildInsert, createId, type Edit } from '../../../services/sync';
import type { ImportParams } from '../../../shared/navigation/params/imports';
import { visitInChunks, type ChunkedTask } from './chunkedTasks';
import { CUSTOMER_TABLE, type ImportedCustomer } from './customerTable';
import { ITEM_TABLE, type ImportedItem } from './itemTable';
import type { TableDefinition } from './tableDefinition';

export type ImportTable = ImportParams['Import']['table'];
export type ImportedRow = ImportedCustomer | ImportedItem;

export const IMPORT_TABLES: Record<
  ImportTable,
  TableDefinition<ImportedRow>
> = {
  customers: CUSTOMER_TABLE,
  items: ITEM_TABLE,
};

/**
 * Returns a new ID for each of rows, ordered by storage bucket. A chunk of consecutive rows then
 * changes a few buckets, where random IDs would make each sync rewrite most of the table.
 */
export function* createRowIds(rows: readonly unknown[]): ChunkedTask<string[]> {
  const idsByBucket: Record<string, string[]> = {};
  yield* visitInChunks(rows, () => {
    const id = createId();
    (idsByBucket[getIdBucketKey(id)] ??= []).push(id);
  });
  return Object.values(idsByBucket).flat();
}

/** An item and the receipt of its opening stock are one edit, so an interruption stores both or neither. */
export function buildImportEdit(
  row: ImportedRow,
  id: string,
  receiptNote: string,
): Edit {
  if (!('sku' in row)) {
    return { changes: [buildInsert('customers', { ...row, id })] };
  }
  const { opening_stock: qty, ...item } = row;
  const insert = buildInsert('items', { ...item, id });
  if (qty === '0') {
    return { changes: [insert] };
  }
  const receipt = buildInsert('stock_movements', {
    item_id: id,
    type: 'receive',
    qty,
    note: receiptNote,
  });
  return { changes: [insert, receipt] };
}
