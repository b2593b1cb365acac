import { useTranslation } from 'react-i18next';
import {
  Avatar,
  CallButton,
  DetailRow,
  ListRow,
  Notice,
  RowGroup,
} from '../../../shared/components';
import { useArchiving, useFormatter, useRow } from '../../../shared/hooks';
import type { Employee } from '../../../types';
import { usePositionLabel } from '../hooks/useEmployees';

interface EmployeeProfileProps {
  employee: Employee;
}

export function EmployeeProfile({ employee }: EmployeeProfileProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { toggleAction } = useArchiving('employees', employee);
  const user = useRow('users', employee.user_id);
  const { phone, join_date: joinDate } = employee;
  return (
    <>
      {employee.archived_at && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('common.archivedNotice')}
          action={toggleAction}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar name={employee.name} size={56} />}
          title={employee.name}
          subtitle={usePositionLabel(employee)}
          recordId={employee.id}
          action={
            phone && (
              <CallButton label={t('customers.actions.call')} phone={phone} />
            )
          }
        />
        <DetailRow label={t('fields.phone')} value={phone} />
        <DetailRow
          label={t('fields.join_date')}
          value={joinDate && formatDate(joinDate, 'full')}
        />
        <DetailRow
          label={t('hr.employees.account')}
          value={user?.email ?? t('hr.employees.noAccount')}
        />
      </RowGroup>
    </>
  );
}
