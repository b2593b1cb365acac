import Big from 'big.js';
import type { TimeEntry, Timestamp } from '../types';
import {
  formatTimestamp,
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
} from './dates';
import { roundMoney } from './decimals';

/** A longer run is more likely a forgotten timer than work. */
const MAX_UNCONFIRMED_DURATION_MS = 12 * MILLISECONDS_PER_HOUR;

export interface TimeRange {
  started_at: Timestamp;
  ended_at: Timestamp;
}

type EntryTimes = Pick<TimeEntry, 'started_at' | 'ended_at'>;

export function isRunningEntry(entry: EntryTimes): boolean {
  return entry.ended_at === null;
}

/** Returns entry's length in milliseconds. A running entry counts up to now. */
export function calculateDuration(entry: EntryTimes, now: number): number {
  const endTime = entry.ended_at === null ? now : Date.parse(entry.ended_at);
  return Math.max(0, endTime - Date.parse(entry.started_at));
}

export function sumDurations(
  entries: readonly EntryTimes[],
  now: number,
): number {
  return entries.reduce((sum, entry) => sum + calculateDuration(entry, now), 0);
}

export function requiresConfirmation(entry: EntryTimes, now: number): boolean {
  return calculateDuration(entry, now) > MAX_UNCONFIRMED_DURATION_MS;
}

/** A running entry costs nothing until it ends. */
export function calculateLabourCost(
  entry: EntryTimes,
  hourlyRate: string,
): string {
  const duration = calculateDuration(entry, Date.parse(entry.started_at));
  return roundMoney(Big(hourlyRate).times(duration).div(MILLISECONDS_PER_HOUR));
}

/** Returns the first of one user's entries that shares time with range. A running entry has no end. */
export function findOverlappingEntry<Entry extends EntryTimes>(
  range: TimeRange,
  entries: readonly Entry[],
): Entry | undefined {
  return entries.find(
    entry =>
      entry.started_at < range.ended_at &&
      (entry.ended_at === null || entry.ended_at > range.started_at),
  );
}

/**
 * Returns default hours for a user who ran no timer: from checkedInAt, or for one hour, up to now.
 * The range stays clear of that user's entries.
 */
export function suggestTimeRange(
  entries: readonly EntryTimes[],
  checkedInAt: Timestamp | undefined,
  now: number,
): TimeRange {
  const endedAt =
    entries.find(isRunningEntry)?.started_at ?? formatTimestamp(now);
  const endTime = Date.parse(endedAt);
  let startedAt =
    checkedInAt && Date.parse(checkedInAt) < endTime - MILLISECONDS_PER_MINUTE
      ? checkedInAt
      : formatTimestamp(endTime - MILLISECONDS_PER_HOUR);
  for (const { ended_at: entryEnd } of entries) {
    if (entryEnd && entryEnd > startedAt && entryEnd <= endedAt) {
      startedAt = entryEnd;
    }
  }
  return { started_at: startedAt, ended_at: endedAt };
}
