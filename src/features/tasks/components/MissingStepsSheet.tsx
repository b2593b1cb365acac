import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  blocksCompletion,
  isAnsweredOrSkipped,
  isFailedItem,
} from '../../../domain/checklists';
import { buildUpdate } from '../../../services/sync';
import { AppText, Button, Sheet } from '../../../shared/components';
import { spacing } from '../../../theme';
import type { ChecklistItem, Task } from '../../../types';
import { useChecklist } from '../hooks/useChecklist';
import { ChecklistRow } from './ChecklistRow';
import { TextSheet } from './TextSheet';

interface MissingStepsSheetProps {
  task: Task;
  onComplete(): Promise<void>;
  onClose(): void;
}

/** The items that kept task from completing when the sheet opened. Each can be answered or skipped here. */
export function MissingStepsSheet({
  task,
  onComplete,
  onClose,
}: MissingStepsSheetProps) {
  const { t } = useTranslation();
  const checklist = useChecklist(task);
  const blockingItems = checklist
    .map(({ item }) => item)
    .filter(blocksCompletion);
  const [initialIds] = useState(() => blockingItems.map(item => item.id));
  const [skippedItem, setSkippedItem] = useState<ChecklistItem>();
  const entries = checklist.filter(
    ({ item }) => initialIds.includes(item.id) || blocksCompletion(item),
  );
  return (
    <>
      <Sheet title={t('tasks.missing.title')} onClose={onClose}>
        <ScrollView>
          <AppText color="secondaryText" style={styles.message}>
            {t(
              blockingItems.some(isFailedItem)
                ? 'tasks.missing.failed'
                : 'tasks.missing.message',
            )}
          </AppText>
          {entries.map(entry => (
            <ChecklistRow
              key={entry.item.id}
              task={task}
              entry={entry}
              canAnswer
              action={
                !isAnsweredOrSkipped(entry.item) && (
                  <Button
                    variant="text"
                    label={t('tasks.skip.action')}
                    accessibilityLabel={t('tasks.skip.title', {
                      name: entry.item.label,
                    })}
                    onPress={() => setSkippedItem(entry.item)}
                  />
                )
              }
            />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <Button
            label={t('tasks.work.complete')}
            icon="checkmark"
            disabled={blockingItems.length > 0}
            onPress={onComplete}
          />
        </View>
      </Sheet>
      {skippedItem && (
        <TextSheet
          taskId={task.id}
          title={t('tasks.skip.title', { name: skippedItem.label })}
          label={t('tasks.skip.reason')}
          hint={t('tasks.skip.hint')}
          submitLabel={t('tasks.skip.confirm')}
          buildChange={reason =>
            buildUpdate('checklist_items', skippedItem, { skip_reason: reason })
          }
          onClose={() => setSkippedItem(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.md },
  footer: { marginVertical: spacing.sm },
});
