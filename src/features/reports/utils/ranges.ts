import { addDays, getInstant, getLocalDate } from '../../../domain/dates';
import {
  getMonthRange,
  getPreviousMonthRange,
  getYearRange,
  type DateRange,
} from '../../../domain/periods';
import type { LocalDate, Timestamp } from '../../../types';

/** start is included and end is not. */
export interface InstantRange {
  start: Timestamp;
  end: Timestamp;
}

export interface ReportPeriod {
  range: DateRange;
  /** The current day in timeZone. */
  today: LocalDate;
  timeZone: string;
}

const MONTHS_PER_QUARTER = 3;

export const ALL_TIME: DateRange = { start: '1900-01-01', end: '2999-12-31' };

/** Returns the first day of the month that is monthOffset months from date's. */
function getMonthStart(date: LocalDate, monthOffset: number): LocalDate {
  const start = new Date(getMonthRange(date).start);
  start.setUTCMonth(start.getUTCMonth() + monthOffset);
  return start.toISOString().slice(0, 10);
}

/** Returns the monthCount whole months that end with date's. */
function getTrailingRange(date: LocalDate, monthCount: number): DateRange {
  return {
    start: getMonthStart(date, 1 - monthCount),
    end: getMonthRange(date).end,
  };
}

export function getQuarterNumber(date: LocalDate): number {
  return Math.ceil(Number(date.slice(5, 7)) / MONTHS_PER_QUARTER);
}

function getQuarterRange(date: LocalDate): DateRange {
  const lastMonth = getMonthStart(
    getYearRange(date).start,
    getQuarterNumber(date) * MONTHS_PER_QUARTER - 1,
  );
  return getTrailingRange(lastMonth, MONTHS_PER_QUARTER);
}

const PRESET_RANGES = {
  allTime: () => ALL_TIME,
  thisMonth: getMonthRange,
  lastMonth: getPreviousMonthRange,
  thisQuarter: getQuarterRange,
  lastQuarter: today =>
    getQuarterRange(getMonthStart(today, -MONTHS_PER_QUARTER)),
  sixMonths: today => getTrailingRange(today, 6),
  twelveMonths: today => getTrailingRange(today, 12),
  thisYear: getYearRange,
  lastYear: today => getYearRange(getMonthStart(today, -12)),
} satisfies Record<string, (today: LocalDate) => DateRange>;

export type RangePreset = keyof typeof PRESET_RANGES;

export function getPresetRange(
  preset: RangePreset,
  today: LocalDate,
): DateRange {
  return PRESET_RANGES[preset](today);
}

/** Returns the day of a period's closing balances: the range's end, or today if that is earlier. */
export function getBalanceDate({ range, today }: ReportPeriod): LocalDate {
  return range.end < today ? range.end : today;
}

/** Returns the YYYY-MM of date. */
export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Returns the first day of each month that range touches, oldest first. */
export function listMonthStarts(range: DateRange): LocalDate[] {
  const monthStarts: LocalDate[] = [];
  for (
    let start = getMonthStart(range.start, 0);
    start <= range.end;
    start = getMonthStart(start, 1)
  ) {
    monthStarts.push(start);
  }
  return monthStarts;
}

/** Returns the first instant after date in timeZone. Where daylight saving skips midnight, the clock then reads 01:00. */
export function getDayEnd(date: LocalDate, timeZone: string): Timestamp {
  const nextDate = addDays(date, 1);
  const midnight = getInstant(nextDate, '00:00', timeZone);
  return getLocalDate(midnight, timeZone) === nextDate
    ? midnight
    : getInstant(nextDate, '01:00', timeZone);
}

/** Converts range once, so that each row's timestamp is compared as a string, with no Intl call. */
export function getInstantRange(
  range: DateRange,
  timeZone: string,
): InstantRange {
  return {
    start: getDayEnd(addDays(range.start, -1), timeZone),
    end: getDayEnd(range.end, timeZone),
  };
}

export function isInInstantRange(
  instant: Timestamp | null,
  range: InstantRange,
): boolean {
  return instant !== null && instant >= range.start && instant < range.end;
}
