import { useTranslation } from 'react-i18next';
import { Screen, TabStrip } from '../../../shared/components';
import { useParamState } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { AttendanceTab } from '../components/AttendanceTab';
import { EmployeesTab } from '../components/EmployeesTab';
import { LeaveTab } from '../components/LeaveTab';
import { usePendingLeaveCount } from '../hooks/usePendingLeaveCount';

export function HrScreen({ route }: ScreenProps<'Hr'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useParamState(
    route.params,
    route.params?.tab ?? 'employees',
  );
  const pendingCount = usePendingLeaveCount();
  return (
    <Screen
      title={t('hr.title')}
      headerContent={
        <TabStrip
          options={[
            { value: 'employees', label: t('hr.employees.title') },
            { value: 'attendance', label: t('hr.attendance.title') },
            {
              value: 'leave',
              label:
                pendingCount > 0
                  ? `${t('hr.leave.title')} (${pendingCount})`
                  : t('hr.leave.title'),
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'employees' && <EmployeesTab />}
      {tab === 'attendance' && <AttendanceTab />}
      {tab === 'leave' && (
        <LeaveTab initialStatus={route.params?.leaveStatus} />
      )}
    </Screen>
  );
}
