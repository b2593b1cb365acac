import { useTranslation } from 'react-i18next';
import { isOrderOpen } from '../../../domain/purchaseOrders';
import { buildDelete, buildUpdate } from '../../../services/sync';
import {
  buildDeleteAction,
  buildEditAction,
  type MenuAction,
} from '../../../shared/components';
import {
  useConfirm,
  useDeleteAndClose,
  usePermissions,
  useSaveChanges,
  useSharePdf,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { PurchaseOrder, PurchaseOrderStatus } from '../../../types';

export function usePurchaseOrderActions(order: PurchaseOrder) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const sharePdf = useSharePdf();
  const confirm = useConfirm();
  const deleteAndClose = useDeleteAndClose();
  const canChange =
    usePermissions().can('update', 'purchase_orders') && isOrderOpen(order);
  const title = order.number ?? t('enums.TableName.purchase_orders');
  const params = { purchaseOrderId: order.id };

  const setStatus = (status: PurchaseOrderStatus) =>
    saveChanges([buildUpdate('purchase_orders', order, { status })]);

  const cancelOrder = async () => {
    const isConfirmed = await confirm({
      title: t('inventory.orders.cancelTitle', { name: title }),
      message: t('inventory.orders.cancelMessage'),
      icon: 'close-circle-outline',
      tone: 'danger',
      confirmLabel: t('inventory.orders.cancel'),
      cancelLabel: t('inventory.orders.keep'),
    });
    if (isConfirmed) {
      await setStatus('cancelled');
    }
  };
  const deleteOrder = () =>
    deleteAndClose(buildDelete('purchase_orders', order), title);
  const menuActions: MenuAction[] = [
    buildEditAction(() => navigation.navigate('PurchaseOrderForm', params), t),
    order.status === 'draft'
      ? buildDeleteAction(deleteOrder, t)
      : {
          label: t('inventory.orders.cancel'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: cancelOrder,
        },
  ];
  return {
    title,
    canChange,
    menuActions: canChange ? menuActions : [],
    markSent: () => setStatus('sent'),
    openReceiptForm: () => navigation.navigate('OrderReceiptForm', params),
    shareOrder: () => sharePdf(`/purchase-orders/${order.id}/pdf`, title),
  };
}
