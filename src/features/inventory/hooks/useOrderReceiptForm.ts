import { useTranslation } from 'react-i18next';
import { sumDecimals } from '../../../domain/decimals';
import {
  isOrderOpen,
  sumOutstandingQuantity,
} from '../../../domain/purchaseOrders';
import { buildInsert, buildUpdate } from '../../../services/sync';
import { useAppForm, useSaveAndClose } from '../../../shared/hooks';
import type { PurchaseOrder } from '../../../types';
import {
  buildQuantityLinesSchema,
  listEnteredLines,
  type QuantityLines,
} from '../utils/formValidation';

/** Returns one line for each item that order still expects. */
function listOutstandingLines(order: PurchaseOrder) {
  const itemIds = [...new Set(order.lines.map(line => line.item_id))];
  return listEnteredLines({
    lines: itemIds.map(item_id => ({
      item_id,
      qty: sumOutstandingQuantity(order, item_id).toFixed(),
    })),
  });
}

export function useOrderReceiptForm(order: PurchaseOrder) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const findLineError = (itemId: string, qty: string) => {
    if (!isOrderOpen(order)) {
      return 'order_not_open';
    }
    return sumOutstandingQuantity(order, itemId).lt(qty)
      ? 'receipt_exceeds_order'
      : undefined;
  };
  const form = useAppForm(buildQuantityLinesSchema(t, findLineError), {
    lines: listOutstandingLines(order),
  });

  const saveReceipt = async (values: QuantityLines) => {
    const lines = listEnteredLines(values);
    const sumQuantities = (summedLines: typeof lines) =>
      sumDecimals(summedLines, line => line.qty);
    // A status change receives the rest exactly once, even if two devices make it offline.
    const changes = sumQuantities(lines).eq(
      sumQuantities(listOutstandingLines(order)),
    )
      ? [buildUpdate('purchase_orders', order, { status: 'received' })]
      : lines.map(line =>
          buildInsert('stock_movements', {
            ...line,
            type: 'receive',
            purchase_order_id: order.id,
          }),
        );
    await saveAndClose(changes, {
      group: { table: 'purchase_orders', id: order.id },
      successMessage: t('inventory.movement.saved'),
    });
  };
  return { form, saveReceipt };
}
