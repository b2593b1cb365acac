import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../shared/components';
import { useRowsBy } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { LeaveList } from '../components/LeaveList';
import { useOwnEmployee } from '../hooks/useEmployees';

export function MyLeaveScreen({ navigation }: ScreenProps<'MyLeave'>) {
  const { t } = useTranslation();
  const employee = useOwnEmployee();
  const requests = useRowsBy('leave_requests', 'employee_id', employee?.id);
  const title = t('hr.myLeave.title');
  if (!employee) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="id-card-outline"
          tone="neutral"
          title={t('hr.myLeave.unlinkedTitle')}
          message={t('hr.myLeave.unlinkedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="add"
          label={t('hr.leave.request')}
          onPress={() =>
            navigation.navigate('LeaveForm', { employeeId: employee.id })
          }
        />
      }
    >
      <LeaveList
        requests={requests}
        emptyMessage={t('hr.myLeave.emptyMessage')}
      />
    </Screen>
  );
}
