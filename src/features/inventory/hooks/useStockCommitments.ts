import { useMemo } from 'react';
import { compareOldestFirst } from '../../../domain/ordering';
import { isOrderOpen } from '../../../domain/purchaseOrders';
import {
  buildCommitmentLookup,
  getUnissuedQuantity,
} from '../../../domain/stockLevels';
import type { RowQuery } from '../../../services/sync';
import { usePermissions, useRowLookup, useRows } from '../../../shared/hooks';

const OPEN_ORDERS: RowQuery<'purchase_orders'> = {
  filter: isOrderOpen,
  compare: compareOldestFirst,
};

const UNISSUED_MATERIALS: RowQuery<'project_materials'> = {
  filter: material => getUnissuedQuantity(material).gt(0),
  compare: compareOldestFirst,
};

/** Reads what is on order and allocated. It is complete only for a role that reads every order and allocation. */
export function useStockCommitments() {
  const openOrders = useRows('purchase_orders', OPEN_ORDERS);
  const unissuedMaterials = useRows('project_materials', UNISSUED_MATERIALS);
  const getProject = useRowLookup('projects');
  const permissions = usePermissions();
  const getCommitments = useMemo(
    () => buildCommitmentLookup(openOrders, unissuedMaterials, getProject),
    [openOrders, unissuedMaterials, getProject],
  );
  const isComplete =
    permissions.canAll('read', 'purchase_orders') &&
    permissions.canAll('read', 'project_materials');
  return { getCommitments, isComplete, openOrders, unissuedMaterials };
}
