export type InventoryParams = {
  ItemDetail: { itemId: string };
  ItemForm: { itemId?: string; sku?: string } | undefined;
  StockMovementForm:
    | {
        itemId?: string;
        projectId?: string;
        type?: 'receive' | 'issue' | 'return' | 'adjust';
      }
    | undefined;
  ReceiptCorrectionForm: { movementId: string };
  ReorderList: undefined;
  PurchaseOrderList: { filter?: 'expected' } | undefined;
  PurchaseOrderDetail: { purchaseOrderId: string };
  PurchaseOrderForm: { purchaseOrderId?: string; itemId?: string } | undefined;
  OrderReceiptForm: { purchaseOrderId: string };
  AllocationForm: { projectId: string; itemId?: string };
  MaterialUsageForm: { taskId: string };
};
