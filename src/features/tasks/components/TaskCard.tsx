import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOverdueTask } from '../../../domain/tasks';
import {
  AppText,
  Card,
  LoadingBoundary,
  PendingMark,
  StatusBadge,
  Touchable,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { MIN_TARGET_SIZE, spacing } from '../../../theme';
import type { Task } from '../../../types';
import { TaskProgress } from './TaskProgress';
import { WorkButtons } from './WorkButtons';

interface TaskCardProps {
  task: Task;
}

/** An open task of the signed-in user, with its progress and the next two actions. */
export const TaskCard = memo(({ task }: TaskCardProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today, formatDate } = useFormatter();
  const project = useRow('projects', task.project_id);
  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      >
        <View style={styles.line}>
          <View style={styles.heading}>
            <View style={styles.line}>
              <AppText
                variant="cardTitle"
                numberOfLines={3}
                style={styles.title}
              >
                {task.title}
              </AppText>
              <PendingMark recordId={task.id} />
            </View>
            <AppText variant="secondary" numberOfLines={2}>
              {joinLabels(
                project?.name,
                task.ticket_id
                  ? t('tasks.siteVisit')
                  : t(`enums.Stage.${task.stage}`),
              )}
            </AppText>
            {task.due_date && isOverdueTask(task, project, today) ? (
              <AppText variant="label" color="danger">
                {t('tasks.wasDue', { date: formatDate(task.due_date) })}
              </AppText>
            ) : null}
          </View>
          <StatusBadge enumName="TaskStatus" value={task.status} />
        </View>
        {task.status !== 'todo' && (
          <LoadingBoundary fallback={<View />}>
            <TaskProgress task={task} />
          </LoadingBoundary>
        )}
      </Touchable>
      <LoadingBoundary fallback={<View style={styles.buttonSpace} />}>
        {/* The key resets the buttons' state when a list recycles the card for another task. */}
        <WorkButtons key={task.id} task={task} offersCheckIn />
      </LoadingBoundary>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginVertical: -spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1 },
  title: { flexShrink: 1 },
  buttonSpace: { height: MIN_TARGET_SIZE },
});
