import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOpenTask } from '../../../domain/tasks';
import { RowGroup, Section } from '../../../shared/components';
import { MIN_TARGET_SIZE, spacing } from '../../../theme';
import type { Task } from '../../../types';
import { PhotoThumbnail } from '../../photos';
import { countChecklistProgress, useChecklist } from '../hooks/useChecklist';
import { useTaskAccess } from '../hooks/useTaskAccess';
import { ChecklistRow } from './ChecklistRow';

interface ChecklistSectionProps {
  task: Task;
}

export function ChecklistSection({ task }: ChecklistSectionProps) {
  const { t } = useTranslation();
  const { canWork } = useTaskAccess(task);
  const checklist = useChecklist(task);
  if (checklist.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('tasks.checklist.progress', countChecklistProgress(checklist))}
    >
      <RowGroup>
        {checklist.map(entry => (
          <ChecklistRow
            key={entry.item.id}
            task={task}
            entry={entry}
            canAnswer={canWork && isOpenTask(task)}
            action={
              entry.photos.length > 0 && (
                <View style={styles.thumbnail}>
                  <PhotoThumbnail
                    photo={entry.photos[entry.photos.length - 1]}
                    gallery={entry.photos}
                    size={MIN_TARGET_SIZE}
                  />
                </View>
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { marginVertical: spacing.sm, marginRight: spacing.xs },
});
