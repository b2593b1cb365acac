import Big from 'big.js';
import { groupItems, indexById } from '../../../domain/collections';
import { roundMoney, sumDecimals } from '../../../domain/decimals';
import { compareByName } from '../../../domain/ordering';
import type { DateRange } from '../../../domain/periods';
import {
  isPendingMovement,
  reducesStock,
} from '../../../domain/stockMovements';
import {
  zItemCategory,
  type Item,
  type ItemCategory,
  type StockMovement,
} from '../../../types';
import type { ReportPeriod } from '../utils/ranges';
import type { ReportRows } from '../utils/reportInputs';
import { sumFields, sumValueDeltas } from './aggregates';

export const VALUATION_TABLES = ['items', 'stock_movements'] as const;

export const STOCK_FIELDS = [
  'opening',
  'incoming',
  'outgoing',
  'closing',
] as const;

type StockField = (typeof STOCK_FIELDS)[number];

/** closing = opening + incoming - outgoing. */
export type StockFigures = Record<StockField, Big>;

export interface StockLine {
  id: string;
  /** Null for a category whose items have different units. */
  unit: string | null;
  /** Null when unit is. */
  quantity: StockFigures | null;
  value: StockFigures;
}

export interface ItemLine extends StockLine {
  item: Item;
  quantity: StockFigures;
}

export interface CategoryLine extends StockLine {
  id: ItemCategory;
  itemLines: ItemLine[];
}

/** A correction restates what it corrects: the issues of its project, or else a receipt. */
function isOutgoing(movement: StockMovement): boolean {
  switch (movement.type) {
    case 'correction':
      return movement.project_id !== null;
    case 'revalue':
      return Number(movement.value_delta) < 0;
    case 'adjust':
      return movement.direction === 'down';
    default:
      return movement.type === 'issue';
  }
}

function sumQuantities(movements: readonly StockMovement[]): Big {
  return sumDecimals(movements, movement =>
    reducesStock(movement) ? `-${movement.qty}` : movement.qty,
  );
}

/** One item's movements, by how they enter its figures. */
interface ItemMovements {
  incoming: StockMovement[];
  outgoing: StockMovement[];
  /** Confirmed, and posted after the range. The item's stored balance includes them. */
  later: StockMovement[];
  /** Queued, and dated up to the range's end. The item's stored balance lacks them. */
  pending: StockMovement[];
}

function classifyMovements(
  movements: readonly StockMovement[],
  range: DateRange,
): ItemMovements {
  const groups: ItemMovements = {
    incoming: [],
    outgoing: [],
    later: [],
    pending: [],
  };
  for (const movement of movements) {
    const isLater = movement.posted_on > range.end;
    const isPending = isPendingMovement(movement);
    if (isLater && !isPending) {
      groups.later.push(movement);
    }
    if (isPending && !isLater) {
      groups.pending.push(movement);
    }
    if (!isLater && movement.posted_on >= range.start) {
      (isOutgoing(movement) ? groups.outgoing : groups.incoming).push(movement);
    }
  }
  return groups;
}

/** All of an item's movements add up to storedBalance, so working back from it needs none from before the range. */
function buildFigures(
  storedBalance: string,
  groups: ItemMovements,
  sumGroup: (group: StockMovement[]) => Big,
): StockFigures {
  const incoming = sumGroup(groups.incoming);
  const outgoing = sumGroup(groups.outgoing).neg();
  const closing = Big(storedBalance)
    .minus(sumGroup(groups.later))
    .plus(sumGroup(groups.pending));
  return {
    opening: closing.minus(incoming).plus(outgoing),
    incoming,
    outgoing,
    closing,
  };
}

/** Returns undefined for an item with no opening stock and no movement in the range. */
function buildItemLine(
  item: Item,
  confirmedItem: Item | undefined,
  groups: ItemMovements,
): ItemLine | undefined {
  const onHand = confirmedItem?.on_hand ?? '0';
  const quantity = buildFigures(onHand, groups, sumQuantities);
  const hasMovements = groups.incoming.length + groups.outgoing.length > 0;
  if (!hasMovements && quantity.opening.eq(0)) {
    return undefined;
  }
  const stockValue = roundMoney(
    Big(onHand).times(confirmedItem?.unit_cost ?? 0),
  );
  return {
    id: item.id,
    item,
    unit: item.unit,
    quantity,
    value: buildFigures(stockValue, groups, sumValueDeltas),
  };
}

function sumValues(lines: readonly StockLine[]): StockFigures {
  return sumFields(
    lines.map(line => line.value),
    STOCK_FIELDS,
  );
}

function buildCategoryLine(
  id: ItemCategory,
  itemLines: ItemLine[],
): CategoryLine {
  const [{ unit }] = itemLines;
  const hasOneUnit = itemLines.every(line => line.unit === unit);
  const quantities = itemLines.map(line => line.quantity);
  return {
    id,
    itemLines,
    unit: hasOneUnit ? unit : null,
    quantity: hasOneUnit ? sumFields(quantities, STOCK_FIELDS) : null,
    value: sumValues(itemLines),
  };
}

export function calculateInventoryValuation(
  rows: ReportRows<(typeof VALUATION_TABLES)[number]>,
  { range }: ReportPeriod,
): {
  itemLines: ItemLine[];
  categoryLines: CategoryLine[];
  total: StockFigures;
} {
  const movementsByItemId = groupItems(
    rows.stock_movements,
    movement => movement.item_id,
  );
  const confirmedItems = indexById(rows.confirmedItems);
  const itemLines = [...rows.items]
    .sort(compareByName)
    .flatMap(
      item =>
        buildItemLine(
          item,
          confirmedItems.get(item.id),
          classifyMovements(movementsByItemId.get(item.id) ?? [], range),
        ) ?? [],
    );
  const linesByCategory = groupItems(itemLines, line => line.item.category);
  const categoryLines = zItemCategory.options.flatMap(category => {
    const lines = linesByCategory.get(category);
    return lines ? buildCategoryLine(category, lines) : [];
  });
  return { itemLines, categoryLines, total: sumValues(categoryLines) };
}
