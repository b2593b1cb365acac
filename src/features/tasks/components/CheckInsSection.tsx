import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconButton,
  ListRow,
  RowGroup,
  Section,
} from '../../../shared/components';
import { useFormatter, useRowLookup, useRowsBy } from '../../../shared/hooks';
import { joinLabels, openDirections } from '../../../shared/utils';
import type { Task } from '../../../types';

interface CheckInsSectionProps {
  task: Task;
}

export function CheckInsSection({ task }: CheckInsSectionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const getUser = useRowLookup('users');
  const checkIns = useRowsBy('check_ins', 'task_id', task.id);
  if (checkIns.length === 0) {
    return null;
  }
  return (
    <Section title={t('tasks.checkIn.title')}>
      <RowGroup>
        {checkIns.map(({ id, user_id: userId, at, lat, lng }) => {
          const name = getUser(userId)?.name ?? '';
          return (
            <ListRow
              key={id}
              recordId={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={joinLabels(
                formatDateTime(at),
                lat === null && t('tasks.checkIn.noLocation'),
              )}
              action={
                lat !== null && (
                  <IconButton
                    icon="map-outline"
                    color="primary"
                    label={t('tasks.checkIn.openMap', { name })}
                    onPress={() => openDirections(`${lat},${lng}`)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
