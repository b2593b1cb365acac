import Big from 'big.js';
import type { Item, Project, ProjectMaterial, PurchaseOrder } from '../types';
import { clampToZero } from './decimals';
import { getOutstandingQuantity, isOrderOpen } from './purchaseOrders';

/** What is still to enter and leave the store for one item. */
export interface StockCommitments {
  onOrder: Big;
  /** Allocated to planned and active projects, and not issued yet. */
  allocated: Big;
}

export type CommitmentLookup = (itemId: string) => StockCommitments;

export const NO_COMMITMENTS: StockCommitments = {
  onOrder: Big(0),
  allocated: Big(0),
};

export function isStockTracked(item: Item): boolean {
  return item.is_stocked && !item.archived_at;
}

/** A quantity has at most 15 digits, so its number compares exactly. */
export function isLowStock(item: Item): boolean {
  return (
    isStockTracked(item) && Number(item.on_hand) <= Number(item.reorder_level)
  );
}

export function isOverstocked(
  item: Item,
  { allocated }: StockCommitments,
): boolean {
  return (
    isStockTracked(item) &&
    allocated.plus(item.reorder_level).plus(item.reorder_qty).lt(item.on_hand)
  );
}

export function getUnissuedQuantity(material: ProjectMaterial): Big {
  return clampToZero(Big(material.allocated_qty).minus(material.issued_qty));
}

/** Returns the part of material's unissued allocation that the store does not hold. */
export function getShortage(material: ProjectMaterial, item: Item): Big {
  return clampToZero(getUnissuedQuantity(material).minus(item.on_hand));
}

export function reservesStock(project: Project | undefined): boolean {
  return project?.status === 'planned' || project?.status === 'active';
}

export function calculateProjectedStock(
  item: Item,
  { onOrder, allocated }: StockCommitments,
): Big {
  return onOrder.plus(item.on_hand).minus(allocated);
}

export function buildCommitmentLookup(
  orders: readonly PurchaseOrder[],
  materials: readonly ProjectMaterial[],
  getProject: (projectId: string) => Project | undefined,
): CommitmentLookup {
  const byItemId = new Map<string, StockCommitments>();
  const getCommitments = (itemId: string) =>
    byItemId.get(itemId) ?? NO_COMMITMENTS;
  const addQuantity = (
    itemId: string,
    key: keyof StockCommitments,
    qty: Big,
  ) => {
    const commitments = getCommitments(itemId);
    byItemId.set(itemId, { ...commitments, [key]: commitments[key].plus(qty) });
  };
  for (const line of orders.filter(isOrderOpen).flatMap(order => order.lines)) {
    addQuantity(line.item_id, 'onOrder', getOutstandingQuantity(line));
  }
  for (const material of materials) {
    if (reservesStock(getProject(material.project_id))) {
      addQuantity(material.item_id, 'allocated', getUnissuedQuantity(material));
    }
  }
  return getCommitments;
}

/**
 * Returns the issue that covers as much of material's unissued allocation as the store holds, or 0.
 * It includes automatic_qty, because an issue first replaces the automatic ones.
 */
export function getKitQuantity(material: ProjectMaterial, item: Item): Big {
  const availableQty = getUnissuedQuantity(material).minus(
    getShortage(material, item),
  );
  return availableQty.gt(0)
    ? availableQty.plus(material.automatic_qty)
    : Big(0);
}
