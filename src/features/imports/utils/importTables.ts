import { buildInsert, type Edit } from '../../../services/sync';
import type { ImportParams } from '../../../shared/navigation/params/imports';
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

/** An item and the receipt of its opening stock are one edit, so an interruption stores both or neither. */
export function buildImportEdit(row: ImportedRow, receiptNote: string): Edit {
  if (!('sku' in row)) {
    return { changes: [buildInsert('customers', row)] };
  }
  const { opening_stock: qty, ...item } = row;
  const insert = buildInsert('items', item);
  if (qty === '0') {
    return { changes: [insert] };
  }
  const receipt = buildInsert('stock_movements', {
    item_id: insert.row.id,
    type: 'receive',
    qty,
    note: receiptNote,
  });
  return { changes: [insert, receipt] };
}
