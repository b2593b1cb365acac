import { useTranslation } from 'react-i18next';
import { buildRoster } from '../../../domain/attendance';
import { ListRow, RowGroup, Section } from '../../../shared/components';
import { useFormatter, useRows, useRowsBy } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { AttendanceTotals, LeaveRow } from '../../hr';
import { PENDING_LEAVE } from '../utils/queries';
import { TILES } from '../utils/tiles';
import { PreviewSection } from './PreviewSection';

export function AttendanceSection() {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const navigation = useAppNavigation();
  const attendance = useRowsBy('attendance', 'date', today);
  const unmarkedNames = buildRoster(useRows('employees'), attendance, today)
    .filter(entry => !entry.attendance)
    .map(entry => entry.employee.name);
  const openAttendance = () => navigation.navigate('Hr', { tab: 'attendance' });
  return (
    <Section
      title={t('dashboard.sections.attendance')}
      action={{ label: t('dashboard.seeAll'), onPress: openAttendance }}
    >
      <AttendanceTotals attendance={attendance} />
      {unmarkedNames.length > 0 && (
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title={t('dashboard.unmarked', { count: unmarkedNames.length })}
            subtitle={unmarkedNames.join(', ')}
            onPress={openAttendance}
          />
        </RowGroup>
      )}
    </Section>
  );
}

export function PendingLeaveSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.pendingLeave')}
      items={useRows('leave_requests', PENDING_LEAVE)}
      renderRow={request => <LeaveRow request={request} showsEmployee />}
      maxRowCount={5}
      emptyMessage={t('dashboard.empty.pendingLeave')}
      onSeeAll={() => TILES.pendingLeave.openList(navigation)}
    />
  );
}
