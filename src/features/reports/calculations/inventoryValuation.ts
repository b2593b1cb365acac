import type Big from 'big.js';
import { groupItems } from '../../../domain/collections';
import { sumDecimals } from '../../../domain/decimals';
import { compareByName } from '../../../domain/ordering';
import { reducesStock } from '../../../domain/stockMovements';
import {
  zItemCategory,
  type Item,
  type ItemCategory,
  type LocalDate,
  type StockMovement,
} from '../../../types';
import type { ReportPeriod } from '../utils/ranges';
import type { TableRows } from '../utils/tableRows';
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

/** Returns undefined for an item with no opening stock and no movement from rangeStart. */
function buildItemLine(
  item: Item,
  movements: readonly StockMovement[],
  rangeStart: LocalDate,
): ItemLine | undefined {
  const groups = groupItems(movements, movement => {
    if (movement.posted_on < rangeStart) {
      return 'opening';
    }
    return isOutgoing(movement) ? 'outgoing' : 'incoming';
  });
  const buildFigures = (sumGroup: (group: StockMovement[]) => Big) => {
    const opening = sumGroup(groups.get('opening') ?? []);
    const incoming = sumGroup(groups.get('incoming') ?? []);
    const outgoing = sumGroup(groups.get('outgoing') ?? []).neg();
    return {
      opening,
      incoming,
      outgoing,
      closing: opening.plus(incoming).minus(outgoing),
    };
  };
  const quantity = buildFigures(sumQuantities);
  const hasMovements = groups.has('incoming') || groups.has('outgoing');
  return hasMovements || !quantity.opening.eq(0)
    ? {
        id: item.id,
        item,
        unit: item.unit,
        quantity,
        value: buildFigures(sumValueDeltas),
      }
    : undefined;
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
  rows: TableRows<(typeof VALUATION_TABLES)[number]>,
  { range }: ReportPeriod,
): {
  itemLines: ItemLine[];
  categoryLines: CategoryLine[];
  total: StockFigures;
} {
  const movementsByItemId = groupItems(
    rows.stock_movements.filter(movement => movement.posted_on <= range.end),
    movement => movement.item_id,
  );
  const itemLines = [...rows.items]
    .sort(compareByName)
    .flatMap(
      item =>
        buildItemLine(
          item,
          movementsByItemId.get(item.id) ?? [],
          range.start,
        ) ?? [],
    );
  const linesByCategory = groupItems(itemLines, line => line.item.category);
  const categoryLines = zItemCategory.options.flatMap(category => {
    const lines = linesByCategory.get(category);
    return lines ? buildCategoryLine(category, lines) : [];
  });
  return { itemLines, categoryLines, total: sumValues(categoryLines) };
}
