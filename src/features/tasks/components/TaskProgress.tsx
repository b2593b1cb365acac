import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumDurations } from '../../../domain/timeEntries';
import { AppText, Icon, ProgressBar } from '../../../shared/components';
import { useFormatter, useNow } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import type { Task } from '../../../types';
import { countChecklistProgress, useChecklist } from '../hooks/useChecklist';
import { useOwnTimeEntries } from '../hooks/useOwnTimeEntries';

interface TaskProgressProps {
  task: Task;
}

/** The lines of a started task's card: its site, the user's time and the checklist's progress. */
export function TaskProgress({ task }: TaskProgressProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const now = useNow();
  const ownEntries = useOwnTimeEntries(task);
  const progress = countChecklistProgress(useChecklist(task));
  return (
    <>
      <View style={styles.line}>
        {task.site ? (
          <>
            <Icon name="location-outline" size={16} />
            <AppText variant="secondary" numberOfLines={1} style={styles.site}>
              {task.site}
            </AppText>
          </>
        ) : null}
        {ownEntries.length > 0 && (
          <>
            <Icon name="time-outline" size={16} />
            <AppText variant="secondary">
              {formatDuration(sumDurations(ownEntries, now))}
            </AppText>
          </>
        )}
      </View>
      {progress.count > 0 && (
        <View style={[styles.line, styles.progress]}>
          <ProgressBar
            label={t('tasks.checklist.title')}
            percent={(100 * progress.done) / progress.count}
          />
          <AppText variant="secondary">
            {t('tasks.checklist.steps', progress)}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  site: { flex: 1 },
  progress: { gap: spacing.md },
});
