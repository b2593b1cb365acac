import type { LeaveRange } from '../../../domain/leave';
import type { Formatter } from '../../../shared/utils';

export function formatLeaveRange(
  { from, to }: LeaveRange,
  { formatDate }: Formatter,
): string {
  return from === to
    ? formatDate(from)
    : `${formatDate(from)} – ${formatDate(to)}`;
}
