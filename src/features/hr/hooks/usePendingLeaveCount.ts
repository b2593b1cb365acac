import { isLeavePending } from '../../../domain/leave';
import type { RowQuery } from '../../../services/sync';
import { useRows } from '../../../shared/hooks';

const PENDING_LEAVE: RowQuery<'leave_requests'> = { filter: isLeavePending };

export function usePendingLeaveCount(): number {
  return useRows('leave_requests', PENDING_LEAVE).length;
}
