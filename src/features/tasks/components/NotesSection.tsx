import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  PendingMark,
  Section,
} from '../../../shared/components';
import {
  useFormatter,
  usePartitionRows,
  useRowLookup,
} from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import { spacing } from '../../../theme';
import type { Task } from '../../../types';

interface NotesSectionProps {
  task: Task;
}

export function NotesSection({ task }: NotesSectionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const getUser = useRowLookup('users');
  const notes = usePartitionRows('task_notes', task.project_id).filter(
    note => note.task_id === task.id,
  );
  if (notes.length === 0) {
    return null;
  }
  return (
    <Section title={t('tasks.notes.title')}>
      {notes.map(note => (
        <Card key={note.id} style={styles.note}>
          <AppText selectable>{note.body}</AppText>
          <View style={styles.author}>
            <AppText variant="secondary" style={styles.authorText}>
              {joinLabels(
                getUser(note.author_id)?.name,
                formatDateTime(note.created_at),
              )}
            </AppText>
            <PendingMark recordId={note.id} />
          </View>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  authorText: { flexShrink: 1 },
});
