import { subtractApprovedDates } from '../../../domain/leave';
import type { LeaveRequest, LocalDate } from '../../../types';
import { buildNaturalId } from '../changeBuilders';
import {
  defineEffect,
  type EffectContext,
  type QueueEffect,
} from './defineEffect';

function markLeaveDay(
  context: EffectContext,
  { employee_id }: LeaveRequest,
  date: LocalDate,
): void {
  const id = buildNaturalId(employee_id, date);
  if (!context.getRow('attendance', id)) {
    context.putRow('attendance', { id, employee_id, date, status: 'leave' });
  }
}

function clearLeaveDay(
  context: EffectContext,
  { employee_id }: LeaveRequest,
  date: LocalDate,
): void {
  const id = buildNaturalId(employee_id, date);
  if (context.getRow('attendance', id)?.status === 'leave') {
    context.deleteRow('attendance', id);
  }
}

const leaveDaysEffect = defineEffect({
  table: 'leave_requests',
  requiredTables: ['attendance'],
  apply(context, previous, current) {
    if (previous) {
      subtractApprovedDates(previous, current).forEach(date =>
        clearLeaveDay(context, previous, date),
      );
    }
    if (current) {
      subtractApprovedDates(current, previous).forEach(date =>
        markLeaveDay(context, current, date),
      );
    }
  },
});

export const hrEffects: QueueEffect[] = [leaveDaysEffect];
