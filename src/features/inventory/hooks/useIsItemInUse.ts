import { useRows, useRowsBy } from '../../../shared/hooks';

/** True if the item has movements, allocations or order lines. It can then be neither deleted nor unstocked. */
export function useIsItemInUse(itemId: string | undefined): boolean {
  const movements = useRowsBy('stock_movements', 'item_id', itemId);
  const materials = useRowsBy('project_materials', 'item_id', itemId);
  const orders = useRows('purchase_orders');
  return (
    movements.length > 0 ||
    materials.length > 0 ||
    orders.some(order => order.lines.some(line => line.item_id === itemId))
  );
}
