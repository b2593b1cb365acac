import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../types';
import { addDays, formatIsoDate } from './dates';

/** Both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export function isInRange(date: LocalDate | null, range: DateRange): boolean {
  return date !== null && date >= range.start && date <= range.end;
}

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date: LocalDate): DateRange {
  return {
    start: getMonthStart(date),
    end: formatIsoDate(endOfMonth(parseISO(date))),
  };
}

export function getPreviousMonthRange(date: LocalDate): DateRange {
  return getMonthRange(addDays(getMonthStart(date), -1));
}

export function getYearRange(date: LocalDate): DateRange {
  const year = date.slice(0, 4);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}
