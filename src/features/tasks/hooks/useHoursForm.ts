import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatTimestamp } from '../../../domain/dates';
import {
  calculateDuration,
  findOverlappingEntry,
  suggestTimeRange,
  type TimeRange,
} from '../../../domain/timeEntries';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useDeviceServices,
  useFormatter,
  useRowLookup,
  useRowsBy,
} from '../../../shared/hooks';
import { zId, zLocalDate, type Task, type TimeEntry } from '../../../types';
import { convertToTimeRange, convertToTypedHours } from '../utils/typedHours';
import { getTaskReference } from '../utils/workChanges';
import { useCheckIn } from './useCheckIn';

const hoursSchema = z.object({
  userId: zId,
  startDate: zLocalDate,
  startTime: z.iso.time(),
  endDate: zLocalDate,
  endTime: z.iso.time(),
});

type HoursValues = z.output<typeof hoursSchema>;

/** A form that corrects entry or, without one, adds hours on task for defaultUserId. */
export function useHoursForm(
  task: Task,
  entry: TimeEntry | undefined,
  defaultUserId: string,
) {
  const { t } = useTranslation();
  const { getTime } = useDeviceServices();
  const { timeZone, formatDateTime } = useFormatter();
  const { checkedInAt } = useCheckIn(task);
  const getTask = useRowLookup('tasks');
  const initialUserId = entry?.user_id ?? defaultUserId;
  const initialEntries = useRowsBy('time_entries', 'user_id', initialUserId);
  const [initialRange] = useState<TimeRange>(() =>
    entry
      ? {
          started_at: entry.started_at,
          ended_at: entry.ended_at ?? formatTimestamp(getTime()),
        }
      : suggestTimeRange(initialEntries, checkedInAt, getTime()),
  );
  const initialHours = convertToTypedHours(initialRange, timeZone);
  const hasEndDate = initialHours.startDate !== initialHours.endDate;
  const form = useAppForm(hoursSchema, {
    ...initialHours,
    userId: initialUserId,
  });
  const draft = useWatch({ control: form.control });
  const otherEntries = useRowsBy(
    'time_entries',
    'user_id',
    draft.userId,
  ).filter(({ id }) => id !== entry?.id);

  const getRange = (values: HoursValues) =>
    convertToTimeRange(
      hasEndDate ? values : { ...values, endDate: values.startDate },
      timeZone,
      initialRange,
      otherEntries,
    );

  const describeRangeError = (range: TimeRange) => {
    if (range.ended_at <= range.started_at) {
      return t('tasks.hours.endBeforeStart');
    }
    const overlappingEntry = findOverlappingEntry(range, otherEntries);
    return (
      overlappingEntry &&
      t('tasks.hours.overlap', {
        task: getTask(overlappingEntry.task_id)?.title,
        time: formatDateTime(overlappingEntry.started_at),
      })
    );
  };

  const buildChange = (values: HoursValues) =>
    entry
      ? buildUpdate('time_entries', entry, getRange(values))
      : buildInsert('time_entries', {
          ...getTaskReference(task),
          ...getRange(values),
          user_id: values.userId,
        });

  const validDraft = hoursSchema.safeParse(draft).data;
  const draftRange = validDraft && getRange(validDraft);
  return {
    form,
    hasEndDate,
    duration: draftRange ? calculateDuration(draftRange, getTime()) : 0,
    rangeError: draftRange && describeRangeError(draftRange),
    buildChange,
  };
}
