import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import {
  zEquipment,
  type Equipment,
  type Item,
  type ItemCategory,
  type LocalDate,
  type ProjectMaterial,
} from '../types';
import { cacheByIdentity } from './collections';
import { formatIsoDate } from './dates';
import { foldText, searchRows } from './search';

/** The categories whose units carry a serial number, in installation order. */
const SERIALIZED_CATEGORIES: readonly ItemCategory[] = [
  'panel',
  'inverter',
  'battery',
];

/** How many of one item's serial numbers a project has, and expects. */
export interface SerialCount {
  itemId: string;
  recordedCount: number;
  allocatedCount: number;
}

export function isInService(unit: Equipment): boolean {
  return unit.replaced_by_id === null;
}

/** Counts itemId among one project's units and materials. Replaced units do not count. */
export function countSerials(
  itemId: string,
  units: readonly Equipment[],
  materials: readonly ProjectMaterial[],
): SerialCount {
  const material = materials.find(row => row.item_id === itemId);
  return {
    itemId,
    recordedCount: units.filter(
      unit => unit.item_id === itemId && isInService(unit),
    ).length,
    allocatedCount: Math.ceil(Number(material?.allocated_qty ?? 0)),
  };
}

/** Returns a count for each allocated panel, inverter and battery, then for any other item that has units. */
export function listSerialCounts(
  units: readonly Equipment[],
  materials: readonly ProjectMaterial[],
  getItem: (id: string) => Item | undefined,
): SerialCount[] {
  const serializedMaterials = SERIALIZED_CATEGORIES.flatMap(category =>
    materials.filter(row => getItem(row.item_id)?.category === category),
  );
  const itemIds = new Set(
    [...serializedMaterials, ...units].map(row => row.item_id),
  );
  return [...itemIds].map(itemId => countSerials(itemId, units, materials));
}

/** Returns another unit of candidate's item with its serial number, ignoring case. */
export function findDuplicateUnit(
  units: readonly Equipment[],
  candidate: Pick<Equipment, 'item_id' | 'serial_number'> & { id?: string },
): Equipment | undefined {
  const serialNumber = candidate.serial_number.toLowerCase();
  return units.find(
    unit =>
      unit.item_id === candidate.item_id &&
      unit.id !== candidate.id &&
      unit.serial_number.toLowerCase() === serialNumber,
  );
}

/** Returns the date warrantyMonths after installedOn, clamped to that month's last day. */
export function calculateWarrantyEnd(
  installedOn: LocalDate,
  warrantyMonths: number | null,
): LocalDate | null {
  return warrantyMonths === null
    ? null
    : formatIsoDate(addMonths(parseISO(installedOn), warrantyMonths));
}

/** Returns unit with its predecessors and successors among units, the original first. */
export function listReplacementChain(
  unit: Equipment,
  units: readonly Equipment[],
): Equipment[] {
  const chain = [unit];
  const findPredecessor = () =>
    units.find(row => row.replaced_by_id === chain[0].id);
  const findSuccessor = () =>
    units.find(row => row.id === chain[chain.length - 1].replaced_by_id);
  for (let row = findPredecessor(); row; row = findPredecessor()) {
    chain.unshift(row);
  }
  for (let row = findSuccessor(); row; row = findSuccessor()) {
    chain.push(row);
  }
  return chain;
}

const getFoldedSerial = cacheByIdentity((unit: Equipment) =>
  foldText(unit.serial_number),
);

export function searchUnits(
  units: readonly Equipment[],
  query: string,
): readonly Equipment[] {
  return searchRows(units, query, getFoldedSerial);
}

/** Returns text without control characters such as GS1 separators, or null if it is blank, too long or a web link. */
export function parseSerialNumber(text: string): string | null {
  const serialNumber = text.replace(/[^ -~\u00a0-\uffff]+/g, ' ').trim();
  return zEquipment.shape.serial_number.safeParse(serialNumber).success &&
    !serialNumber.includes('://')
    ? serialNumber
    : null;
}
