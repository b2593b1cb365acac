import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenTask } from '../../../domain/tasks';
import {
  Avatar,
  Badge,
  ListRow,
  RowGroup,
  Section,
  StatusBadge,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { useFieldWork, type FieldAssignment } from '../hooks/useFieldWork';
import { getFirstName } from '../utils/greetings';

const MAX_ROW_COUNT = 6;

export function FieldWorkSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('dashboard.sections.fieldWork')}
      action={{
        label: t('dashboard.seeAll'),
        onPress: () => navigation.navigate('Schedule'),
      }}
    >
      <FieldWorkRows />
    </Section>
  );
}

/** Apart from the heading, because any task of the week renders it again. */
function FieldWorkRows() {
  const { t } = useTranslation();
  const assignments = useFieldWork().slice(0, MAX_ROW_COUNT);
  return (
    <RowGroup emptyMessage={t('dashboard.empty.fieldWork')}>
      {assignments.map(assignment => (
        <FieldWorkRow key={assignment.id} {...assignment} />
      ))}
    </RowGroup>
  );
}

const FieldWorkRow = memo(({ task, user, checkIn }: FieldAssignment) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const project = useRow('projects', task.project_id);
  const isOnSite = checkIn?.project_id === task.project_id && isOpenTask(task);
  return (
    <ListRow
      leading={user && <Avatar name={user.name} />}
      icon="alert-circle-outline"
      tone="warning"
      title={task.title}
      subtitle={joinLabels(
        user ? getFirstName(user.name) : t('tasks.unassigned'),
        project?.name,
      )}
      trailing={
        isOnSite ? (
          <Badge
            tone="success"
            label={t('dashboard.onSite', { time: formatTime(checkIn.at) })}
          />
        ) : (
          <StatusBadge enumName="TaskStatus" value={task.status} />
        )
      }
      recordId={task.id}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});
