import { useTranslation } from 'react-i18next';
import {
  isOrderExpected,
  sumOutstandingQuantity,
} from '../../../domain/purchaseOrders';
import { Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { Item } from '../../../types';
import { useStockCommitments } from '../hooks/useStockCommitments';

interface OpenOrderNoticeProps {
  item: Item;
}

/** Leads to an expected order of item. A receipt entered without its order would leave that order outstanding. */
export function OpenOrderNotice({ item }: OpenOrderNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const order = useStockCommitments().openOrders.find(
    candidate =>
      isOrderExpected(candidate) &&
      sumOutstandingQuantity(candidate, item.id).gt(0),
  );
  return order ? (
    <Notice
      tone="primary"
      icon="cart-outline"
      message={t('inventory.movement.openOrder', {
        order: order.number ?? order.supplier,
      })}
      action={{
        label: t('common.yes'),
        onPress: () =>
          navigation.replace('OrderReceiptForm', { purchaseOrderId: order.id }),
      }}
    />
  ) : null;
}
