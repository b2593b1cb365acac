export type InventoryParams = {
  ItemDetail: { itemId: string };
  ItemForm: { itemId?: string; sku?: string } | undefined;
  StockMovementForm: { itemId?: string; projectId?: string } | undefined;
  ReorderList: undefined;
  PurchaseOrderList: { filter?: 'expected' } | undefined;
  PurchaseOrderDetail: { purchaseOrderId: string };
  MaterialUsageForm: { taskId: string };
};
