import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField, FormSheet, SwitchField } from '../../../shared/components';
import { useAppForm, useFormatter } from '../../../shared/hooks';
import { zLocalDate, type LocalDate, type Task } from '../../../types';
import { findEarliestDueDate } from '../utils/taskPlanning';

const rescheduleSchema = z.object({ date: zLocalDate, keepsGaps: z.boolean() });

interface RescheduleSheetProps {
  tasks: readonly Task[];
  onReschedule(date: LocalDate, keepsGaps: boolean): Promise<void>;
  onClose(): void;
}

export function RescheduleSheet({
  tasks,
  onReschedule,
  onClose,
}: RescheduleSheetProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const form = useAppForm(rescheduleSchema, {
    date: findEarliestDueDate(tasks) ?? today,
    keepsGaps: true,
  });
  const hasGaps = new Set(tasks.flatMap(task => task.due_date ?? [])).size > 1;
  return (
    <FormSheet
      title={t('projects.planning.reschedule')}
      form={form}
      onSubmit={({ date, keepsGaps }) => {
        onClose();
        return onReschedule(date, keepsGaps);
      }}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="date"
        label={t('projects.planning.newDate')}
      />
      {hasGaps && (
        <SwitchField
          control={form.control}
          name="keepsGaps"
          label={t('projects.planning.keepGaps')}
          hint={t('projects.planning.keepGapsHint')}
        />
      )}
    </FormSheet>
  );
}
