import type { z } from 'zod';
import { buildOrderLine } from '../../../domain/reorder';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useRowsBy,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zPurchaseOrder, type Item, type OrderLine } from '../../../types';
import { isPositiveQuantity } from '../utils/formValidation';

const orderSchema = zPurchaseOrder.pick({
  supplier: true,
  expected_date: true,
  tax_rate: true,
  lines: true,
});

export type OrderValues = z.output<typeof orderSchema>;

export function buildDefaultLine(item: Item): OrderLine {
  return buildOrderLine(
    item,
    isPositiveQuantity(item.reorder_qty) ? item.reorder_qty : '1',
  );
}

export function usePurchaseOrderForm(params: StackParams['PurchaseOrderForm']) {
  const saveAndClose = useSaveAndClose();
  const order = useRowSnapshot('purchase_orders', params?.purchaseOrderId);
  const initialItem = useRowSnapshot('items', params?.itemId);
  const receipts = useRowsBy('stock_movements', 'purchase_order_id', order?.id);
  const form = useAppForm(orderSchema, {
    supplier: initialItem?.supplier ?? null,
    expected_date: null,
    tax_rate: null,
    lines: initialItem ? [buildDefaultLine(initialItem)] : [],
    ...order,
  });
  const saveOrder = async (values: OrderValues) => {
    const change = order
      ? buildUpdate('purchase_orders', order, values)
      : buildInsert('purchase_orders', values);
    await saveAndClose([change], {
      nextRoute: order
        ? undefined
        : {
            name: 'PurchaseOrderDetail',
            params: { purchaseOrderId: change.row.id },
          },
    });
  };
  return {
    form,
    saveOrder,
    isNew: !order,
    canEditLines: !order || order.status === 'draft',
    canEditTaxRate: receipts.length === 0,
  };
}
