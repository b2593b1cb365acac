import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAssignableUser } from '../../../domain/tasks';
import type { ChangeDraft } from '../../../services/sync';
import {
  AppText,
  Columns,
  DateField,
  DetailRow,
  FieldError,
  FormSheet,
  NamedRecordField,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Task, TimeEntry } from '../../../types';
import { useHoursForm } from '../hooks/useHoursForm';

interface HoursSheetProps {
  task: Task;
  /** The entry to correct. Without it, the sheet builds a new one. */
  entry?: TimeEntry;
  defaultUserId: string;
  canChooseUser?: boolean;
  title: string;
  message?: string;
  submitLabel?: string;
  footer?: ReactNode;
  onSubmit(change: ChangeDraft): Promise<unknown>;
  onClose(): void;
}

export function HoursSheet({
  task,
  entry,
  defaultUserId,
  canChooseUser,
  message,
  onSubmit,
  ...sheetProps
}: HoursSheetProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { form, hasEndDate, duration, rangeError, buildChange } = useHoursForm(
    task,
    entry,
    defaultUserId,
  );
  const { control } = form;
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={values => !rangeError && onSubmit(buildChange(values))}
    >
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
      {canChooseUser && (
        <NamedRecordField
          control={control}
          name="userId"
          table="users"
          filter={isAssignableUser}
          label={t('tasks.hours.person')}
        />
      )}
      <Columns>
        <DateField
          control={control}
          name="startDate"
          label={t(hasEndDate ? 'tasks.hours.startDate' : 'tasks.hours.date')}
        />
        {hasEndDate && (
          <DateField
            control={control}
            name="endDate"
            label={t('tasks.hours.endDate')}
          />
        )}
      </Columns>
      <Columns>
        <DateField
          control={control}
          name="startTime"
          mode="time"
          label={t('tasks.hours.startTime')}
        />
        <DateField
          control={control}
          name="endTime"
          mode="time"
          label={t('tasks.hours.endTime')}
        />
      </Columns>
      {rangeError ? (
        <FieldError message={rangeError} />
      ) : (
        <DetailRow
          variant="total"
          label={t('tasks.hours.total')}
          value={formatDuration(duration)}
        />
      )}
    </FormSheet>
  );
}
