import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  buildDeleteAction,
  buildEditAction,
} from '../../../shared/components';
import { useArchiving, useRowsBy } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { Employee } from '../../../types';

interface EmployeeMenuProps {
  employee: Employee;
}

export function EmployeeMenu({ employee }: EmployeeMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toggleAction, deleteRow, refuseDelete } = useArchiving(
    'employees',
    employee,
  );
  const attendance = useRowsBy('attendance', 'employee_id', employee.id);
  const requests = useRowsBy('leave_requests', 'employee_id', employee.id);
  const canInvite =
    useAllowedRoutes().has('InviteUser') &&
    !employee.user_id &&
    !employee.archived_at;
  const isInUse = attendance.length > 0 || requests.length > 0;
  return (
    <ActionMenu
      title={employee.name}
      actions={[
        buildEditAction(
          () =>
            navigation.navigate('EmployeeForm', { employeeId: employee.id }),
          t,
        ),
        canInvite && {
          label: t('hr.employees.invite'),
          icon: 'mail-outline',
          onPress: () =>
            navigation.navigate('InviteUser', { employeeId: employee.id }),
        },
        toggleAction,
        buildDeleteAction(
          () => (isInUse ? refuseDelete(t('hr.employees.inUse')) : deleteRow()),
          t,
        ),
      ]}
    />
  );
}
