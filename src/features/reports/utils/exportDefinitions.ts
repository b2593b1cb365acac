import type { ExportTable } from '../../../shared/navigation/params/reports';
import type { FieldName, Row, TableName } from '../../../types';
import {
  buildFieldEncoder,
  buildSettlementEncoder,
  encodeInvoices,
  encodeMovements,
  encodeOrders,
  type RowEncoder,
} from './exportEncoders';

interface ExportDefinition<Table extends ExportTable> {
  /** The date or timestamp that selects and orders the rows. */
  dateField: FieldName & keyof Row<Table>;
  /** The tables that encodeRows looks rows up in. */
  joinedTables: readonly TableName[];
  includesRow?(row: Row<Table>): boolean;
  encodeRows: RowEncoder<Table>;
}

export const EXPORT_DEFINITIONS: {
  [Table in ExportTable]: ExportDefinition<Table>;
} = {
  customers: {
    dateField: 'created_at',
    joinedTables: [],
    encodeRows: buildFieldEncoder('customers', [
      'name',
      'type',
      'phone',
      'email',
      'site_address',
      'billing_address',
      'roof_type',
      'monthly_kwh',
      'archived_at',
    ]),
  },
  items: {
    dateField: 'created_at',
    joinedTables: [],
    encodeRows: buildFieldEncoder('items', [
      'sku',
      'name',
      'category',
      'unit',
      'unit_cost',
      'sale_price',
      'on_hand',
      'reorder_level',
      'reorder_qty',
      'is_stocked',
      'supplier',
      'warranty_months',
      'archived_at',
    ]),
  },
  stock_movements: {
    dateField: 'posted_on',
    joinedTables: ['items', 'projects', 'purchase_orders', 'users'],
    encodeRows: encodeMovements,
  },
  purchase_orders: {
    dateField: 'created_at',
    joinedTables: ['items'],
    encodeRows: encodeOrders,
  },
  invoices: {
    dateField: 'issue_date',
    joinedTables: ['projects'],
    // Void invoices stay, so that the numbers have no gaps.
    includesRow: invoice => invoice.status !== 'draft',
    encodeRows: encodeInvoices,
  },
  credit_notes: {
    dateField: 'date',
    joinedTables: ['invoices'],
    encodeRows: buildSettlementEncoder('credit_notes', [
      'number',
      'date',
      'subtotal',
      'tax',
      'total',
      'reason',
    ]),
  },
  payments: {
    dateField: 'date',
    joinedTables: ['invoices'],
    encodeRows: buildSettlementEncoder('payments', [
      'date',
      'amount',
      'method',
      'reference',
    ]),
  },
  refunds: {
    dateField: 'date',
    joinedTables: ['invoices'],
    encodeRows: buildSettlementEncoder('refunds', ['date', 'amount', 'method']),
  },
  expenses: {
    dateField: 'date',
    joinedTables: ['projects'],
    encodeRows: buildFieldEncoder('expenses', [
      'date',
      'category',
      'amount',
      'tax_amount',
      'project_id',
      'note',
    ]),
  },
  attendance: {
    dateField: 'date',
    joinedTables: ['employees'],
    encodeRows: buildFieldEncoder('attendance', [
      'date',
      'employee_id',
      'status',
    ]),
  },
};
