import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../domain/dates';
import { getSignedQuantity } from '../../../domain/stockMovements';
import { useFormatter, useRow } from '../../../shared/hooks';
import type { StockMovement } from '../../../types';

/** Returns the parts of movement as text. One that changes only value has no quantity. */
export function useMovementSummary(movement: StockMovement) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatQuantity, timeZone } = useFormatter();
  const item = useRow('items', movement.item_id);
  const project = useRow('projects', movement.project_id);
  const order = useRow('purchase_orders', movement.purchase_order_id);
  const signedQty = getSignedQuantity(movement);
  const valueDelta = Big(movement.value_delta ?? 0);
  const getPlusSign = (value: Big) => (value.gt(0) ? '+' : '');
  const date = getLocalDate(movement.at, timeZone);
  return {
    title: t(`inventory.history.types.${movement.type}`, {
      context: movement.is_automatic ? 'automatic' : undefined,
    }),
    itemName: item?.name ?? '',
    projectName: project?.name,
    orderName: order && (order.number ?? order.supplier),
    date: formatDate(date),
    postingDate:
      movement.posted_on === date ? undefined : formatDate(movement.posted_on),
    quantity: signedQty.eq(0)
      ? undefined
      : getPlusSign(signedQty) + formatQuantity(signedQty, item?.unit ?? ''),
    value: getPlusSign(valueDelta) + formatMoney(valueDelta),
  };
}
