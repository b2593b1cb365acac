import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateOrderTotals,
  isOrderLate,
  isOrderOpen,
} from '../../../domain/purchaseOrders';
import { ListRow, StatusBadge } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { PurchaseOrder } from '../../../types';

interface PurchaseOrderRowProps {
  order: PurchaseOrder;
  /** Replaces the order's total. */
  value?: string;
}

export const PurchaseOrderRow = memo(
  ({ order, value }: PurchaseOrderRowProps) => {
    const { t } = useTranslation();
    const { formatDate, formatMoney, today } = useFormatter();
    const navigation = useAppNavigation();
    const isLate = isOrderLate(order, today);
    const detail =
      order.expected_date && isOrderOpen(order)
        ? t(isLate ? 'inventory.orders.lateSince' : 'inventory.orders.dueOn', {
            date: formatDate(order.expected_date),
          })
        : t('inventory.orders.itemCount', { count: order.lines.length });
    return (
      <ListRow
        icon="cart-outline"
        tone={isOrderOpen(order) ? 'primary' : 'neutral'}
        title={order.supplier}
        subtitle={joinLabels(
          order.number ?? t('inventory.orders.numberPending'),
          detail,
        )}
        subtitleColor={isLate ? 'danger' : undefined}
        value={value ?? formatMoney(calculateOrderTotals(order).total)}
        trailing={
          <StatusBadge enumName="PurchaseOrderStatus" value={order.status} />
        }
        recordId={order.id}
        onPress={() =>
          navigation.navigate('PurchaseOrderDetail', {
            purchaseOrderId: order.id,
          })
        }
      />
    );
  },
);
