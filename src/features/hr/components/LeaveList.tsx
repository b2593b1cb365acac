import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { LeaveRequest } from '../../../types';
import { getLeaveSection, sortBySection } from '../utils/leaveSections';
import { LeaveRow } from './LeaveRow';

interface LeaveListProps {
  requests: readonly LeaveRequest[];
  showsEmployee?: boolean;
  emptyMessage: string;
  onClearFilters?(): void;
}

export function LeaveList({
  requests,
  showsEmployee,
  emptyMessage,
  onClearFilters,
}: LeaveListProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const sortedRequests = useMemo(
    () => sortBySection(requests, today),
    [requests, today],
  );
  return (
    <RecordList
      items={sortedRequests}
      getSectionTitle={request =>
        t(`hr.leave.sections.${getLeaveSection(request, today)}`)
      }
      renderItem={request => (
        <LeaveRow request={request} showsEmployee={showsEmployee} />
      )}
      onClearFilters={onClearFilters}
      emptyState={{
        icon: 'airplane-outline',
        title: t('hr.leave.emptyTitle'),
        message: emptyMessage,
      }}
    />
  );
}
