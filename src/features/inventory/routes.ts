import { Permissions } from '../../domain/permissions';
import type { RouteDefinition } from '../../shared/navigation';
import type { TableName } from '../../types';
import { AllocationFormScreen } from './screens/AllocationFormScreen';
import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemFormScreen } from './screens/ItemFormScreen';
import { ItemListScreen } from './screens/ItemListScreen';
import { MaterialUsageFormScreen } from './screens/MaterialUsageFormScreen';
import { OrderReceiptFormScreen } from './screens/OrderReceiptFormScreen';
import { PurchaseOrderDetailScreen } from './screens/PurchaseOrderDetailScreen';
import { PurchaseOrderFormScreen } from './screens/PurchaseOrderFormScreen';
import { PurchaseOrderListScreen } from './screens/PurchaseOrderListScreen';
import { ReceiptCorrectionFormScreen } from './screens/ReceiptCorrectionFormScreen';
import { ReorderListScreen } from './screens/ReorderListScreen';
import { StockMovementFormScreen } from './screens/StockMovementFormScreen';

/** A technician reads items only to record what they used. */
const canOpenInventory = (permissions: Permissions) =>
  permissions.can('read', 'items') && permissions.role !== 'technician';
const canReadOrders = (permissions: Permissions) =>
  permissions.can('read', 'purchase_orders');
const requireInsert = (table: TableName) => (permissions: Permissions) =>
  permissions.can('insert', table);

export const inventoryRoutes: RouteDefinition[] = [
  { name: 'Inventory', component: ItemListScreen, isAllowed: canOpenInventory },
  {
    name: 'ItemDetail',
    component: ItemDetailScreen,
    isAllowed: canOpenInventory,
  },
  {
    name: 'ItemForm',
    component: ItemFormScreen,
    isAllowed: requireInsert('items'),
  },
  {
    name: 'StockMovementForm',
    component: StockMovementFormScreen,
    isAllowed: requireInsert('stock_movements'),
  },
  {
    name: 'ReceiptCorrectionForm',
    component: ReceiptCorrectionFormScreen,
    isAllowed: requireInsert('receipt_corrections'),
  },
  {
    name: 'ReorderList',
    component: ReorderListScreen,
    isAllowed: canReadOrders,
  },
  {
    name: 'PurchaseOrderList',
    component: PurchaseOrderListScreen,
    isAllowed: canReadOrders,
  },
  {
    name: 'PurchaseOrderDetail',
    component: PurchaseOrderDetailScreen,
    isAllowed: canReadOrders,
  },
  {
    name: 'PurchaseOrderForm',
    component: PurchaseOrderFormScreen,
    isAllowed: requireInsert('purchase_orders'),
  },
  {
    name: 'OrderReceiptForm',
    component: OrderReceiptFormScreen,
    isAllowed: requireInsert('stock_movements'),
  },
  {
    name: 'AllocationForm',
    component: AllocationFormScreen,
    isAllowed: requireInsert('project_materials'),
  },
  {
    name: 'MaterialUsageForm',
    component: MaterialUsageFormScreen,
    isAllowed: requireInsert('material_usages'),
  },
];
