import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { overlapsRange } from '../../../domain/leave';
import { compareText } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import { Notice, RowGroup, Section } from '../../../shared/components';
import { useRows } from '../../../shared/hooks';
import type { LeaveRequest } from '../../../types';
import { LeaveRow } from './LeaveRow';

interface ConcurrentLeaveSectionProps {
  request: LeaveRequest;
}

/** Other employees' pending and approved leave on any day of request. */
export function ConcurrentLeaveSection({
  request,
}: ConcurrentLeaveSectionProps) {
  const { t } = useTranslation();
  const query = useMemo<RowQuery<'leave_requests'>>(
    () => ({
      filter: other =>
        other.employee_id !== request.employee_id &&
        overlapsRange(other, request),
      compare: (first, second) => compareText(first.from, second.from),
    }),
    [request],
  );
  const otherRequests = useRows('leave_requests', query);
  if (otherRequests.length === 0) {
    return (
      <Notice
        tone="success"
        icon="people-outline"
        message={t('hr.leave.nobodyAway')}
      />
    );
  }
  return (
    <Section title={t('hr.leave.alsoAway')}>
      <RowGroup>
        {otherRequests.map(other => (
          <LeaveRow key={other.id} request={other} showsEmployee />
        ))}
      </RowGroup>
    </Section>
  );
}
