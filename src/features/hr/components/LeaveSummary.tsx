import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countLeaveDays } from '../../../domain/leave';
import {
  AppText,
  Avatar,
  Card,
  DetailRow,
  ListRow,
  PendingMark,
  RowGroup,
  StatusBadge,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import type { LeaveRequest } from '../../../types';
import { usePositionLabel } from '../hooks/useEmployees';

interface LeaveSummaryProps {
  request: LeaveRequest;
}

export function LeaveSummary({ request }: LeaveSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const employee = useRow('employees', request.employee_id);
  const position = usePositionLabel(employee);
  const canOpenEmployee = useAllowedRoutes().has('EmployeeDetail');
  return (
    <>
      {employee && (
        <RowGroup>
          <ListRow
            leading={<Avatar name={employee.name} />}
            title={employee.name}
            subtitle={position}
            onPress={
              canOpenEmployee
                ? () =>
                    navigation.navigate('EmployeeDetail', {
                      employeeId: employee.id,
                    })
                : undefined
            }
          />
        </RowGroup>
      )}
      <Card>
        <View style={styles.heading}>
          <AppText variant="figure" style={styles.duration}>
            {t('hr.leave.days', { count: countLeaveDays(request) })}
          </AppText>
          <PendingMark recordId={request.id} />
          <StatusBadge enumName="LeaveStatus" value={request.status} />
        </View>
        {(['from', 'to'] as const).map(field => (
          <DetailRow
            key={field}
            variant="plain"
            label={t(`fields.${field}`)}
            value={`${formatDate(request[field], 'weekday')} ${formatDate(request[field], 'full')}`}
          />
        ))}
        {request.reason && (
          <View>
            <AppText color="secondaryText">{t('fields.reason')}</AppText>
            <AppText>{request.reason}</AppText>
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  duration: { flex: 1 },
});
