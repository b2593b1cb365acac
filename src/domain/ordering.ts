import { cacheByIdentity } from './collections';
import { foldText } from './search';

/** Orders strings by code unit, which suits dates and timestamps. Null comes last. */
export function compareText(
  first: string | null,
  second: string | null,
): number {
  if (first === second) {
    return 0;
  }
  return second === null || (first !== null && first < second) ? -1 : 1;
}

export const getFoldedName = cacheByIdentity((row: { name: string }) =>
  foldText(row.name),
);

export function compareByName(
  first: { name: string },
  second: { name: string },
): number {
  return compareText(getFoldedName(first), getFoldedName(second));
}

export function compareOldestFirst(
  first: { created_at: string },
  second: { created_at: string },
): number {
  return compareText(first.created_at, second.created_at);
}

export function compareNewestFirst(
  first: { created_at: string },
  second: { created_at: string },
): number {
  return compareOldestFirst(second, first);
}
