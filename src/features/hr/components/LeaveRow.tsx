import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { countLeaveDays } from '../../../domain/leave';
import { Avatar, ListRow, StatusBadge } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { LeaveRequest } from '../../../types';
import { formatLeaveRange } from '../utils/leaveLabels';

interface LeaveRowProps {
  request: LeaveRequest;
  /** Leads with the employee, for a list that spans employees. */
  showsEmployee?: boolean;
}

export const LeaveRow = memo(({ request, showsEmployee }: LeaveRowProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useRow('employees', request.employee_id)?.name ?? '';
  const range = formatLeaveRange(request, useFormatter());
  const duration = t('hr.leave.days', { count: countLeaveDays(request) });
  return (
    <ListRow
      leading={showsEmployee ? <Avatar name={name} /> : undefined}
      icon="airplane-outline"
      title={showsEmployee ? name : range}
      subtitle={
        showsEmployee
          ? joinLabels(range, duration)
          : joinLabels(duration, request.reason)
      }
      recordId={request.id}
      trailing={<StatusBadge enumName="LeaveStatus" value={request.status} />}
      onPress={() =>
        navigation.push('LeaveDetail', { leaveRequestId: request.id })
      }
    />
  );
});
