import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFoldedName } from '../../../domain/ordering';
import { searchRows } from '../../../domain/search';
import { ChipBar, Fab, SearchBar, Toolbar } from '../../../shared/components';
import { useEnumOptions, useRows } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { LeaveStatus } from '../../../types';
import { useEmployees } from '../hooks/useEmployees';
import { LeaveList } from './LeaveList';

interface LeaveTabProps {
  initialStatus?: LeaveStatus;
}

export function LeaveTab({ initialStatus }: LeaveTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const statusOptions = useEnumOptions('LeaveStatus');
  const employees = useEmployees();
  const allRequests = useRows('leave_requests');
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<LeaveStatus | 'all'>(
    initialStatus ?? 'all',
  );
  const requests = useMemo(() => {
    const employeeIds = new Set(
      searchRows(employees, query, getFoldedName).map(employee => employee.id),
    );
    return allRequests.filter(
      request =>
        employeeIds.has(request.employee_id) &&
        (status === 'all' || request.status === status),
    );
  }, [allRequests, employees, query, status]);
  const hasRequests = allRequests.length > 0;
  const clearFilters = () => {
    setQuery('');
    setStatus('all');
  };
  return (
    <>
      {hasRequests && (
        <Toolbar>
          <SearchBar
            placeholder={t('hr.leave.search')}
            value={query}
            onChange={setQuery}
          />
          <ChipBar<LeaveStatus | 'all'>
            options={[
              { value: 'all', label: t('common.all') },
              ...statusOptions,
            ]}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <LeaveList
        requests={requests}
        showsEmployee
        emptyMessage={t('hr.leave.emptyMessage')}
        onClearFilters={hasRequests ? clearFilters : undefined}
      />
      <Fab
        label={t('hr.leave.add')}
        onPress={() => navigation.navigate('LeaveForm')}
      />
    </>
  );
}
