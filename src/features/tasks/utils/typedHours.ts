import {
  formatTimestamp,
  getInstant,
  getWallClock,
  MILLISECONDS_PER_MINUTE,
} from '../../../domain/dates';
import { compareText } from '../../../domain/ordering';
import type { TimeRange } from '../../../domain/timeEntries';
import type { LocalDate, TimeEntry, Timestamp } from '../../../types';

/** A time range as the company's wall clock shows it. Times are HH:mm. */
export interface TypedHours {
  startDate: LocalDate;
  startTime: string;
  endDate: LocalDate;
  endTime: string;
}

export function convertToTypedHours(
  range: TimeRange,
  timeZone: string,
): TypedHours {
  const [startDate, startTime] = getWallClock(range.started_at, timeZone).split(
    'T',
  );
  const [endDate, endTime] = getWallClock(range.ended_at, timeZone).split('T');
  return { startDate, startTime, endDate, endTime };
}

/**
 * The form shows whole minutes while timers keep seconds. A time left as it was keeps its value in initialRange,
 * and a start in the minute in which one of otherEntries ends begins at that end.
 */
export function convertToTimeRange(
  hours: TypedHours,
  timeZone: string,
  initialRange: TimeRange,
  otherEntries: readonly TimeEntry[],
): TimeRange {
  const resolveInstant = (
    date: LocalDate,
    time: string,
    candidates: (Timestamp | null)[],
  ) => {
    const minuteStart = getInstant(date, time, timeZone);
    const minuteEnd = formatTimestamp(
      Date.parse(minuteStart) + MILLISECONDS_PER_MINUTE,
    );
    const matches = candidates.filter(
      instant => instant && instant >= minuteStart && instant < minuteEnd,
    );
    return matches.sort(compareText).at(-1) ?? minuteStart;
  };
  return {
    started_at: resolveInstant(hours.startDate, hours.startTime, [
      initialRange.started_at,
      ...otherEntries.map(entry => entry.ended_at),
    ]),
    ended_at: resolveInstant(hours.endDate, hours.endTime, [
      initialRange.ended_at,
    ]),
  };
}
