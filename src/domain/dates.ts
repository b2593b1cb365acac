import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { LocalDate, Timestamp } from '../types';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;
/** Date.parse reads a date as midnight in UTC, where every day has this length. */
const MILLISECONDS_PER_DAY = 86_400_000;

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * Returns the wall clock of timeZone at instant as YYYY-MM-DDTHH:mm.
 * Time zone libraries need Intl options that Hermes lacks, so this reads a plain format.
 */
export function getWallClock(
  instant: Timestamp | Date | number,
  timeZone: string,
): string {
  let wallClockFormat = wallClockFormats.get(timeZone);
  if (!wallClockFormat) {
    wallClockFormat = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    wallClockFormats.set(timeZone, wallClockFormat);
  }
  const [day, month, year, hour, minute] = wallClockFormat
    .format(new Date(instant))
    .split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** Returns the calendar day of timeZone at instant. */
export function getLocalDate(
  instant: Timestamp | Date | number,
  timeZone: string,
): LocalDate {
  return getWallClock(instant, timeZone).slice(0, 10);
}

/** Returns the instant at which the wall clock of timeZone reads date and time (HH:mm). */
export function getInstant(
  date: LocalDate,
  time: string,
  timeZone: string,
): Timestamp {
  const target = Date.parse(`${date}T${time}Z`);
  const getOffset = (instant: number) =>
    Date.parse(`${getWallClock(instant, timeZone)}Z`) - instant;
  // The second lookup corrects a first estimate that crossed a daylight saving change.
  return formatTimestamp(target - getOffset(target - getOffset(target)));
}

/** Formats instant with the server's six decimals, so that timestamps compare as strings. */
export function formatTimestamp(instant: Date | number): Timestamp {
  return new Date(instant).toISOString().replace('Z', '000Z');
}

/** Returns the day that date has in the device's time zone, in which date-fns calculates. It reverses parseISO. */
export function formatIsoDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const instant = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(instant).toISOString().slice(0, 10);
}

/** Returns the number of days from start to end, negative if end is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Returns the seven days of the week of date, from Monday. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const monday = formatIsoDate(startOfISOWeek(parseISO(date)));
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}
