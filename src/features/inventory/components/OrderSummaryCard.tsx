import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { sumDecimals } from '../../../domain/decimals';
import {
  calculateOrderTotals,
  getOutstandingQuantity,
  isOrderLate,
  isOrderOpen,
} from '../../../domain/purchaseOrders';
import {
  AppText,
  Card,
  ProgressBar,
  StatusBadge,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { PurchaseOrder } from '../../../types';

interface OrderSummaryCardProps {
  order: PurchaseOrder;
}

export function OrderSummaryCard({ order }: OrderSummaryCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, today } = useFormatter();
  const { lines } = order;
  const isLate = isOrderLate(order, today);
  // Lines have different units, so each counts equally toward the bar.
  const receivedPercent = sumDecimals(lines, line =>
    Big(line.received_qty).div(line.qty),
  )
    .times(100)
    .div(lines.length)
    .toNumber();
  const progress = t('inventory.orders.progress', {
    received: lines.filter(line => getOutstandingQuantity(line).eq(0)).length,
    count: lines.length,
  });
  return (
    <Card
      title={order.supplier}
      trailing={
        <StatusBadge enumName="PurchaseOrderStatus" value={order.status} />
      }
    >
      <AppText variant="display">
        {formatMoney(calculateOrderTotals(order).total)}
      </AppText>
      {order.status !== 'draft' && (
        <>
          <ProgressBar
            percent={receivedPercent}
            color="success"
            label={progress}
          />
          <AppText variant="secondary">{progress}</AppText>
        </>
      )}
      {!order.number && (
        <AppText variant="secondary">
          {t('inventory.orders.numberPending')}
        </AppText>
      )}
      {order.expected_date && isOrderOpen(order) && (
        <AppText variant="label" color={isLate ? 'danger' : 'text'}>
          {t(isLate ? 'inventory.orders.lateSince' : 'inventory.orders.dueOn', {
            date: formatDate(order.expected_date),
          })}
        </AppText>
      )}
    </Card>
  );
}
