import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/dates';
import {
  Avatar,
  ListRow,
  RowGroup,
  StatusBadge,
} from '../../../shared/components';
import { useFormatter, usePermissions, useRow } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { LocalDate } from '../../../types';
import { TaskRow } from '../../tasks';
import type { PersonSchedule } from '../utils/daySchedule';

interface PersonCardProps {
  person: PersonSchedule;
  date: LocalDate;
}

function useDaySummary({ person, date }: PersonCardProps): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, today } = useFormatter();
  const canReadCheckIns = usePermissions().canAll('read', 'check_ins');
  const { tasks, latestCheckIn, leave } = person;
  const site = useRow('tasks', latestCheckIn?.task_id)?.site;
  if (latestCheckIn) {
    const arrival = t('schedule.checkedIn', {
      time: formatTime(latestCheckIn.at),
    });
    return joinLabels(arrival, site?.split(/[,\n]/)[0]);
  }
  if (leave) {
    return t('schedule.backOn', {
      date: formatDate(addDays(leave.to, 1), 'withWeekday'),
    });
  }
  if (tasks.length === 0) {
    return t('schedule.noTasks');
  }
  const expectsCheckIn = person.user.role === 'technician' && date <= today;
  if (!expectsCheckIn || !canReadCheckIns) {
    return t('schedule.tasks', { count: tasks.length });
  }
  return t(date === today ? 'schedule.notCheckedIn' : 'schedule.noCheckIn');
}

export function PersonCard({ person, date }: PersonCardProps) {
  const { user, tasks, leave } = person;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.name} tone={leave && 'neutral'} />}
        title={user.name}
        subtitle={useDaySummary({ person, date })}
        trailing={
          leave && <StatusBadge enumName="AttendanceStatus" value="leave" />
        }
      />
      {tasks.map(task => (
        <TaskRow key={task.id} task={task} subtitle="project" />
      ))}
    </RowGroup>
  );
}
