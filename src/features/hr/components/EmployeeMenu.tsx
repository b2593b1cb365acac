import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../shared/components';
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
        {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () =>
            navigation.navigate('EmployeeForm', { employeeId: employee.id }),
        },
        canInvite && {
          label: t('hr.employees.invite'),
          icon: 'mail-outline',
          onPress: () =>
            navigation.navigate('InviteUser', { employeeId: employee.id }),
        },
        toggleAction,
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            isInUse ? refuseDelete(t('hr.employees.inUse')) : deleteRow(),
        },
      ]}
    />
  );
}
