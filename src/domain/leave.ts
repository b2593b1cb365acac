import type { LeaveRequest, LocalDate } from '../types';
import { addDays, countDaysBetween } from './dates';

const MAX_LEAVE_DAY_COUNT = 366;

/** An inclusive range of days. */
export type LeaveRange = Pick<LeaveRequest, 'from' | 'to'>;

export type LeaveRangeError =
  'validation_failed' | 'leave_too_long' | 'leave_overlap';

export function isLeavePending(request: LeaveRequest): boolean {
  return request.status === 'pending';
}

export function coversDate(range: LeaveRange, date: LocalDate): boolean {
  return range.from <= date && date <= range.to;
}

export function countLeaveDays(range: LeaveRange): number {
  return countDaysBetween(range.from, range.to) + 1;
}

function listLeaveDates(range: LeaveRange): LocalDate[] {
  return Array.from({ length: countLeaveDays(range) }, (_, index) =>
    addDays(range.from, index),
  );
}

/** True if request is pending or approved and shares a day with range. */
export function overlapsRange(
  request: LeaveRange & Pick<LeaveRequest, 'status'>,
  range: LeaveRange,
): boolean {
  return (
    request.status !== 'rejected' &&
    request.from <= range.to &&
    range.from <= request.to
  );
}

/** Returns the code with which the server would reject range, given the employee's otherRequests. */
export function validateLeaveRange(
  range: LeaveRange,
  otherRequests: readonly (LeaveRange & Pick<LeaveRequest, 'status'>)[],
): LeaveRangeError | null {
  if (range.to < range.from) {
    return 'validation_failed';
  }
  if (countLeaveDays(range) > MAX_LEAVE_DAY_COUNT) {
    return 'leave_too_long';
  }
  return otherRequests.some(request => overlapsRange(request, range))
    ? 'leave_overlap'
    : null;
}

/** Returns the dates that are approved leave in request and not in other. */
export function subtractApprovedDates(
  request: LeaveRequest,
  other: LeaveRequest | undefined,
): LocalDate[] {
  const dates = request.status === 'approved' ? listLeaveDates(request) : [];
  return other?.status === 'approved'
    ? dates.filter(date => !coversDate(other, date))
    : dates;
}
