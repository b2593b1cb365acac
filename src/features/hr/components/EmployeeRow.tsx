import { memo } from 'react';
import { buildNaturalId } from '../../../services/sync';
import { Avatar, ListRow, StatusBadge } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Employee } from '../../../types';
import { usePositionLabel } from '../hooks/useEmployees';

interface EmployeeRowProps {
  employee: Employee;
}

export const EmployeeRow = memo(({ employee }: EmployeeRowProps) => {
  const navigation = useAppNavigation();
  const attendanceToday = useRow(
    'attendance',
    buildNaturalId(employee.id, useFormatter().today),
  );
  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={usePositionLabel(employee)}
      recordId={employee.id}
      trailing={
        attendanceToday && (
          <StatusBadge
            enumName="AttendanceStatus"
            value={attendanceToday.status}
          />
        )
      }
      onPress={() =>
        navigation.navigate('EmployeeDetail', { employeeId: employee.id })
      }
    />
  );
});
