import { useTranslation } from 'react-i18next';
import {
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  UnavailableScreen,
} from '../../../shared/components';
import { useFormatter, useRow, useRowsBy } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { AttendanceCalendar } from '../components/AttendanceCalendar';
import { EmployeeMenu } from '../components/EmployeeMenu';
import { EmployeeProfile } from '../components/EmployeeProfile';
import { LeaveRow } from '../components/LeaveRow';
import { sortBySection } from '../utils/leaveSections';

export function EmployeeDetailScreen({
  route,
  navigation,
}: ScreenProps<'EmployeeDetail'>) {
  const { t } = useTranslation();
  const { employeeId } = route.params;
  const employee = useRow('employees', employeeId);
  const requests = sortBySection(
    useRowsBy('leave_requests', 'employee_id', employeeId),
    useFormatter().today,
  );
  const title = t('enums.TableName.employees');
  if (!employee) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <Screen title={title} actions={<EmployeeMenu employee={employee} />}>
      <ScrollBody isRefreshable>
        <EmployeeProfile employee={employee} />
        <Section title={t('hr.attendance.title')}>
          <AttendanceCalendar employee={employee} />
        </Section>
        <Section
          title={t('hr.leave.title')}
          action={
            employee.archived_at
              ? undefined
              : {
                  label: t('hr.leave.add'),
                  onPress: () =>
                    navigation.navigate('LeaveForm', { employeeId }),
                }
          }
        >
          <RowGroup>
            {requests.map(request => (
              <LeaveRow key={request.id} request={request} />
            ))}
            {requests.length === 0 && (
              <ListRow
                icon="airplane-outline"
                tone="neutral"
                title={t('hr.leave.emptyTitle')}
              />
            )}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
