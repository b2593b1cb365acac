import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOpenTask } from '../../../domain/tasks';
import {
  Button,
  Columns,
  DirectionsButton,
  ListRow,
  RowGroup,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { openDialer } from '../../../shared/utils';
import { spacing } from '../../../theme';
import type { Task } from '../../../types';
import { useCheckIn } from '../hooks/useCheckIn';
import { useTaskAccess } from '../hooks/useTaskAccess';

interface SiteCardProps {
  task: Task;
}

/** The task's address with directions, a call to the customer, and the user's check-in. */
export function SiteCard({ task }: SiteCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { canWork } = useTaskAccess(task);
  const { checkedInAt, checkInAction } = useCheckIn(task);
  const project = useRow('projects', task.project_id);
  const customer = useRow('customers', project?.customer_id);
  const site = task.site ?? project?.site_address;
  const phone = customer?.phone;
  const checkInText =
    checkedInAt && t('tasks.checkIn.at', { time: formatTime(checkedInAt) });
  const isArriving = canWork && isOpenTask(task) && !checkedInAt;
  return (
    <RowGroup>
      <ListRow
        icon="location-outline"
        title={site ?? t('tasks.detail.noSite')}
        subtitle={[project?.name, checkInText].filter(Boolean).join('\n')}
        isUntruncated
        action={
          site && (
            <DirectionsButton
              label={t('tasks.detail.directions')}
              address={site}
            />
          )
        }
      />
      {isArriving && (
        <View style={styles.buttons}>
          <Columns>
            <Button variant="secondary" {...checkInAction} />
            {phone && (
              <Button
                variant="secondary"
                icon="call-outline"
                label={t('tasks.detail.call')}
                onPress={() => openDialer(phone)}
              />
            )}
          </Columns>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { paddingBottom: spacing.lg } });
