import type { LeaveRange } from '../../../domain/leave';
import type { Formatter } from '../../../shared/utils';

export function formatLeaveRange(
  { from, to }: LeaveRange,
  { formatDate }: Formatter,
): string {
  if (from === to) {
    return formatDate(from);
  }
  const isWithinOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isWithinOneYear ? 'short' : 'full')} – ${formatDate(to)}`;
}
