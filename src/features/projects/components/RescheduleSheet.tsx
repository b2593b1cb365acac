import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  DateField,
  Sheet,
  SwitchField,
} from '../../../shared/components';
import { useAppForm, useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import { zLocalDate, type LocalDate, type Task } from '../../../types';
import { findEarliestDueDate } from '../utils/taskPlanning';

const rescheduleSchema = z.object({ date: zLocalDate, keepsGaps: z.boolean() });

interface RescheduleSheetProps {
  tasks: readonly Task[];
  onReschedule(date: LocalDate, keepsGaps: boolean): void;
  onClose(): void;
}

export function RescheduleSheet({
  tasks,
  onReschedule,
  onClose,
}: RescheduleSheetProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { control, handleSubmit } = useAppForm(rescheduleSchema, {
    date: findEarliestDueDate(tasks) ?? today,
    keepsGaps: true,
  });
  const hasGaps = new Set(tasks.flatMap(task => task.due_date ?? [])).size > 1;
  return (
    <Sheet title={t('projects.planning.reschedule')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <DateField
          control={control}
          name="date"
          label={t('projects.planning.newDate')}
        />
        {hasGaps && (
          <SwitchField
            control={control}
            name="keepsGaps"
            label={t('projects.planning.keepGaps')}
            hint={t('projects.planning.keepGapsHint')}
          />
        )}
        <Button
          label={t('common.save')}
          onPress={handleSubmit(({ date, keepsGaps }) => {
            onClose();
            onReschedule(date, keepsGaps);
          })}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
});
