import { calculateBalance, isInvoicePosted } from '../../../domain/invoices';
import { getSignedQuantity } from '../../../domain/stockMovements';
import { calculateLineAmount } from '../../../domain/totals';
import type { ExportTable } from '../../../shared/navigation/params/reports';
import type {
  FieldName,
  Invoice,
  OrderLine,
  PurchaseOrder,
  Row,
  StockMovement,
} from '../../../types';
import { encodeTable, type Column } from './csv';
import {
  buildFieldColumns,
  joinColumns,
  type ExportContext,
} from './exportColumns';

export type RowEncoder<Table extends ExportTable> = (
  rows: readonly Row<Table>[],
  context: ExportContext,
) => string[][];

type ExportedOrderLine = OrderLine & { order: PurchaseOrder };

export function buildFieldEncoder<Table extends ExportTable>(
  table: Table,
  fields: readonly FieldName<Table>[],
): RowEncoder<Table> {
  return (rows, context) =>
    encodeTable(buildFieldColumns(table, fields, context), rows);
}

/** Follows fields with the number and the recipient of each row's invoice. */
export function buildSettlementEncoder<
  Table extends 'credit_notes' | 'payments' | 'refunds',
>(table: Table, fields: readonly FieldName<Table>[]): RowEncoder<Table> {
  return (rows, context) => {
    const invoiceColumns: Column<Invoice>[] = [
      {
        label: context.t('fields.invoice_id'),
        kind: 'text',
        getValue: invoice => invoice.number,
      },
      ...buildFieldColumns('invoices', ['bill_to_name'], context),
    ];
    const columns = [
      ...buildFieldColumns(table, fields, context),
      ...joinColumns(invoiceColumns, (row: Row<Table>) =>
        context.getRow('invoices', row.invoice_id),
      ),
    ];
    return encodeTable(columns, rows);
  };
}

function buildItemColumns(
  context: ExportContext,
): Column<{ item_id: string }>[] {
  return joinColumns(
    buildFieldColumns('items', ['sku', 'name', 'unit'], context),
    line => context.getRow('items', line.item_id),
  );
}

export const encodeMovements: RowEncoder<'stock_movements'> = (
  movements,
  context,
) => {
  const columns: Column<StockMovement>[] = [
    ...buildFieldColumns('stock_movements', ['posted_on', 'type'], context),
    ...buildItemColumns(context),
    {
      label: context.t('fields.qty'),
      kind: 'number',
      getValue: getSignedQuantity,
    },
    ...buildFieldColumns(
      'stock_movements',
      [
        'unit_cost',
        'value_delta',
        'project_id',
        'purchase_order_id',
        'user_id',
        'note',
      ],
      context,
    ),
  ];
  return encodeTable(columns, movements);
};

/** Writes one row per order line. */
export const encodeOrders: RowEncoder<'purchase_orders'> = (
  orders,
  context,
) => {
  const { t } = context;
  const columns: Column<ExportedOrderLine>[] = [
    ...joinColumns(
      buildFieldColumns(
        'purchase_orders',
        [
          'number',
          'created_at',
          'supplier',
          'status',
          'expected_date',
          'tax_rate',
        ],
        context,
      ),
      (line: ExportedOrderLine) => line.order,
    ),
    ...buildItemColumns(context),
    { label: t('fields.qty'), kind: 'number', getValue: line => line.qty },
    {
      label: t('fields.received_qty'),
      kind: 'number',
      getValue: line => line.received_qty,
    },
    {
      label: t('fields.unit_cost'),
      kind: 'number',
      getValue: line => line.unit_cost,
    },
    {
      label: t('fields.amount'),
      kind: 'amount',
      getValue: line =>
        calculateLineAmount({ qty: line.qty, price: line.unit_cost }),
    },
  ];
  return encodeTable(
    columns,
    orders.flatMap(order => order.lines.map(line => ({ ...line, order }))),
  );
};

export const encodeInvoices: RowEncoder<'invoices'> = (invoices, context) => {
  const columns: Column<Invoice>[] = [
    ...buildFieldColumns(
      'invoices',
      [
        'number',
        'opening_number',
        'status',
        'issue_date',
        'due_date',
        'bill_to_name',
        'billing_address',
        'project_id',
        'subtotal',
        'tax_rate',
        'tax',
        'total',
        'credited',
        'paid',
        'refunded',
      ],
      context,
    ),
    {
      label: context.t('reports.receivablesAgeing.balance'),
      kind: 'amount',
      getValue: invoice =>
        isInvoicePosted(invoice) ? calculateBalance(invoice) : 0,
    },
  ];
  return encodeTable(columns, invoices);
};
