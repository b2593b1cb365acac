import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { sumOutstandingQuantity } from '../../../domain/purchaseOrders';
import {
  exceedsStock,
  getCorrectedReceipt,
} from '../../../domain/stockMovements';
import { buildInsert } from '../../../services/sync';
import {
  useAppForm,
  useRow,
  useRowsBy,
  useSaveAndClose,
} from '../../../shared/hooks';
import {
  zReceiptCorrection,
  type ErrorCode,
  type Item,
  type StockMovement,
} from '../../../types';
import { isValidQuantity } from '../utils/formValidation';

const correctionSchema = zReceiptCorrection.pick({
  qty: true,
  unit_cost: true,
});

export function useReceiptCorrectionForm(movement: StockMovement, item: Item) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const receipt = getCorrectedReceipt(
    movement,
    useRowsBy('receipt_corrections', 'stock_movement_id', movement.id),
  );
  const order = useRow('purchase_orders', movement.purchase_order_id);

  const findQuantityError = (qty: string): ErrorCode | undefined => {
    const onHandDelta = Big(qty).minus(receipt.qty);
    if (order && onHandDelta.gt(sumOutstandingQuantity(order, item.id))) {
      return 'receipt_exceeds_order';
    }
    return exceedsStock(item, { onHandDelta })
      ? 'insufficient_stock'
      : undefined;
  };
  const form = useAppForm(
    correctionSchema.superRefine(({ qty }, context) => {
      const errorCode = isValidQuantity(qty) && findQuantityError(qty);
      if (errorCode) {
        context.addIssue({
          code: 'custom',
          path: ['qty'],
          message: t(`errors.${errorCode}`),
        });
      }
    }),
    { qty: receipt.qty, unit_cost: receipt.unit_cost ?? null },
  );
  const saveCorrection = async (values: z.output<typeof correctionSchema>) => {
    const change = buildInsert('receipt_corrections', {
      ...values,
      stock_movement_id: movement.id,
    });
    await saveAndClose([change], {
      successMessage: t('inventory.correction.saved'),
    });
  };
  return { form, saveCorrection, receipt };
}
