import { groupItems } from '../../../domain/collections';
import { compareText } from '../../../domain/ordering';
import type { LeaveRequest, LocalDate } from '../../../types';

export function getLeaveSection(
  request: LeaveRequest,
  today: LocalDate,
): 'pending' | 'upcoming' | 'past' | 'rejected' {
  if (request.status !== 'approved') {
    return request.status;
  }
  return request.to >= today ? 'upcoming' : 'past';
}

/** Orders requests by section: pending and upcoming ones soonest first, then past and rejected ones latest first. */
export function sortBySection(
  requests: readonly LeaveRequest[],
  today: LocalDate,
): LeaveRequest[] {
  const sections = groupItems(
    [...requests].sort((first, second) => compareText(first.from, second.from)),
    request => getLeaveSection(request, today),
  );
  const {
    pending = [],
    upcoming = [],
    past = [],
    rejected = [],
  } = Object.fromEntries(sections);
  return [...pending, ...upcoming, ...past.reverse(), ...rejected.reverse()];
}
