import { useMemo } from 'react';
import { groupItems } from '../../../domain/collections';
import { coversDate } from '../../../domain/leave';
import type { RowQuery } from '../../../services/sync';
import { useRowLookup, useRows } from '../../../shared/hooks';
import type { LeaveRequest, LocalDate } from '../../../types';

const APPROVED_LEAVE: RowQuery<'leave_requests'> = {
  filter: request => request.status === 'approved',
};

type LeaveLookup = (
  userId: string,
  date: LocalDate,
) => LeaveRequest | undefined;

/** Returns a function that finds a user's approved leave on a date. */
export function useLeaveLookup(): LeaveLookup {
  const requests = useRows('leave_requests', APPROVED_LEAVE);
  const getEmployee = useRowLookup('employees');
  return useMemo(() => {
    const requestsByUser = groupItems(
      requests,
      request => getEmployee(request.employee_id)?.user_id,
    );
    return (userId, date) =>
      requestsByUser.get(userId)?.find(request => coversDate(request, date));
  }, [requests, getEmployee]);
}
