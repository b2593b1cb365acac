import { useTranslation } from 'react-i18next';
import { sumOutstandingQuantity } from '../../../domain/purchaseOrders';
import {
  FormScreen,
  ListRow,
  RecordGate,
  RowGroup,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Item, PurchaseOrder } from '../../../types';
import { QuantityLinesCard } from '../components/QuantityLinesCard';
import { useOrderReceiptForm } from '../hooks/useOrderReceiptForm';

export function OrderReceiptFormScreen({
  route,
}: ScreenProps<'OrderReceiptForm'>) {
  const { t } = useTranslation();
  return (
    <RecordGate
      table="purchase_orders"
      id={route.params.purchaseOrderId}
      title={t('inventory.receipt.title')}
    >
      {order => <OrderReceiptForm order={order} />}
    </RecordGate>
  );
}

interface OrderReceiptFormProps {
  order: PurchaseOrder;
}

function OrderReceiptForm({ order }: OrderReceiptFormProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { form, saveReceipt } = useOrderReceiptForm(order);
  const getHint = (item: Item) =>
    joinLabels(
      item.sku,
      t('inventory.onOrder', {
        quantity: formatQuantity(
          sumOutstandingQuantity(order, item.id),
          item.unit,
        ),
      }),
    );
  return (
    <FormScreen
      title={t('inventory.receipt.title')}
      form={form}
      submitLabel={t('inventory.movement.submit.receive')}
      onSubmit={saveReceipt}
    >
      <RowGroup>
        <ListRow
          icon="cart-outline"
          title={order.supplier}
          subtitle={order.number}
        />
      </RowGroup>
      <QuantityLinesCard
        form={form}
        description={t('inventory.receipt.description')}
        getHint={getHint}
      />
    </FormScreen>
  );
}
