import Big, { type BigSource } from 'big.js';
import type {
  ErrorCode,
  Item,
  ProjectMaterial,
  ReceiptCorrection,
  StockMovement,
} from '../types';
import { clampToZero } from './decimals';
import { compareNewestFirst } from './ordering';

const UNIT_COST_SCALE = 6;

export type MovementQuantity = Pick<
  StockMovement,
  'type' | 'direction' | 'qty'
>;

export type MaterialQuantities = Pick<
  ProjectMaterial,
  'issued_qty' | 'used_qty' | 'automatic_qty'
>;

/** The result of a movement or a usage: the change of on_hand, and the project's new quantities if it has one. */
export interface StockChange {
  onHandDelta: Big;
  material?: MaterialQuantities;
}

const NOTHING_ISSUED: MaterialQuantities = {
  issued_qty: '0',
  used_qty: '0',
  automatic_qty: '0',
};

export function reducesStock(movement: MovementQuantity): boolean {
  return movement.type === 'issue' || movement.direction === 'down';
}

/** Returns the effect on on_hand of a movement of any type. It is 0 for one that changes only value. */
export function getSignedQuantity(movement: MovementQuantity): Big {
  return reducesStock(movement)
    ? Big(0).minus(movement.qty)
    : Big(movement.qty);
}

/** True if the movement's negated value_delta counts as a stock loss. */
export function isStockLoss(movement: Pick<StockMovement, 'type'>): boolean {
  return movement.type === 'adjust' || movement.type === 'revalue';
}

export function needsProject(type: StockMovement['type'] | null): boolean {
  return type === 'issue' || type === 'return';
}

export function getReturnableQuantity(material = NOTHING_ISSUED): Big {
  return Big(material.issued_qty).minus(material.used_qty);
}

/** Keeps the net automatic issues equal to max(0, used - the store's net issues). */
function reconcileMaterial(
  material: MaterialQuantities,
  issuedDelta: BigSource,
  usedDelta: BigSource,
): StockChange {
  const manualQty = Big(material.issued_qty)
    .minus(material.automatic_qty)
    .plus(issuedDelta);
  const usedQty = Big(material.used_qty).plus(usedDelta);
  const automaticQty = clampToZero(usedQty.minus(manualQty));
  const issuedQty = manualQty.plus(automaticQty);
  return {
    onHandDelta: Big(material.issued_qty).minus(issuedQty),
    material: {
      issued_qty: issuedQty.toFixed(),
      used_qty: usedQty.toFixed(),
      automatic_qty: automaticQty.toFixed(),
    },
  };
}

export function predictMovement(
  movement: MovementQuantity,
  material = NOTHING_ISSUED,
): StockChange {
  const signedQty = getSignedQuantity(movement);
  return needsProject(movement.type)
    ? reconcileMaterial(material, signedQty.neg(), 0)
    : { onHandDelta: signedQty };
}

/** usedDelta is negative for a deleted usage. */
export function predictUsage(
  usedDelta: BigSource,
  material = NOTHING_ISSUED,
): StockChange {
  return reconcileMaterial(material, 0, usedDelta);
}

export function exceedsStock(
  item: Item,
  { onHandDelta }: StockChange,
): boolean {
  return onHandDelta.lt(0) && onHandDelta.plus(item.on_hand).lt(0);
}

/** Returns the code with which the server would reject movement, if any. */
export function findMovementError(
  movement: MovementQuantity,
  item: Item,
  material?: MaterialQuantities,
): ErrorCode | undefined {
  if (
    movement.type === 'return' &&
    getReturnableQuantity(material).lt(movement.qty)
  ) {
    return 'return_exceeds_issued';
  }
  return exceedsStock(item, predictMovement(movement, material))
    ? 'insufficient_stock'
    : undefined;
}

/** Returns item's moving-average cost after qty enters at unitCost. */
export function calculateAverageCost(
  item: Item,
  qty: BigSource,
  unitCost: string,
): string {
  if (Big(item.on_hand).lte(0)) {
    return unitCost;
  }
  return Big(item.on_hand)
    .times(item.unit_cost ?? 0)
    .plus(Big(qty).times(unitCost))
    .div(Big(item.on_hand).plus(qty))
    .round(UNIT_COST_SCALE, Big.roundHalfUp)
    .toFixed();
}

/** Returns receipt with the quantity and unit cost of its latest correction among corrections. */
export function getCorrectedReceipt(
  receipt: StockMovement,
  corrections: readonly ReceiptCorrection[],
): StockMovement {
  const [latest] = corrections
    .filter(correction => correction.stock_movement_id === receipt.id)
    .sort(compareNewestFirst);
  return latest
    ? { ...receipt, qty: latest.qty, unit_cost: latest.unit_cost }
    : receipt;
}

/** The server numbers an item's movements from 1, so only a queued one has the default of 0. */
export function isPendingMovement(movement: StockMovement): boolean {
  return !movement.sequence_number;
}

/** Orders one item's movements against their arrival. A pending one comes first. */
export function compareLatestMovementFirst(
  first: StockMovement,
  second: StockMovement,
): number {
  const getRank = (movement: StockMovement) =>
    isPendingMovement(movement)
      ? Number.MAX_SAFE_INTEGER
      : movement.sequence_number;
  return getRank(second) - getRank(first) || compareNewestFirst(first, second);
}

/** Shortens an average cost for display and for new order lines: to cents from 10 up, otherwise to five significant digits. */
export function roundUnitCost(unitCost: string): string {
  const cost = Big(unitCost);
  return (cost.gte(10) ? cost.round(2) : cost.prec(5)).toFixed();
}
