import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  Button,
  Columns,
  IconButton,
  LoadingBoundary,
  RecordGate,
  Screen,
  ScrollBody,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import type { PurchaseOrder } from '../../../types';
import { OrderLinesSection } from '../components/OrderLinesSection';
import { OrderReceiptsSection } from '../components/OrderReceiptsSection';
import { OrderSummaryCard } from '../components/OrderSummaryCard';
import { usePurchaseOrderActions } from '../hooks/usePurchaseOrderActions';

export function PurchaseOrderDetailScreen({
  route,
}: ScreenProps<'PurchaseOrderDetail'>) {
  return (
    <RecordGate table="purchase_orders" id={route.params.purchaseOrderId}>
      {order => <PurchaseOrderDetail order={order} />}
    </RecordGate>
  );
}

interface PurchaseOrderDetailProps {
  order: PurchaseOrder;
}

function PurchaseOrderDetail({ order }: PurchaseOrderDetailProps) {
  const { t } = useTranslation();
  const actions = usePurchaseOrderActions(order);
  const isDraft = order.status === 'draft';
  return (
    <Screen
      title={actions.title}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('inventory.orders.share')}
            onPress={actions.shareOrder}
          />
          <ActionMenu title={actions.title} actions={actions.menuActions} />
        </>
      }
      footer={
        actions.canChange && (
          <Columns gap={spacing.sm}>
            <Button
              variant={isDraft ? 'secondary' : 'primary'}
              label={t('inventory.receipt.title')}
              onPress={actions.openReceiptForm}
            />
            {isDraft && (
              <Button
                label={t('inventory.orders.markSent')}
                onPress={actions.markSent}
              />
            )}
          </Columns>
        )
      }
    >
      <ScrollBody isRefreshable>
        <OrderSummaryCard order={order} />
        <OrderLinesSection order={order} />
        <LoadingBoundary>
          <OrderReceiptsSection order={order} />
        </LoadingBoundary>
      </ScrollBody>
    </Screen>
  );
}
