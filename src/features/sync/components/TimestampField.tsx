import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getInstant, getWallClock } from '../../../domain/dates';
import {
  Columns,
  DatePickerDialog,
  PickerBox,
  type FieldProps,
} from '../../../shared/components';
import { useFormatter, useNow } from '../../../shared/hooks';

/** Holds an instant, picked as a date and a time in the company's time zone. */
export function TimestampField({
  control,
  name,
  label,
}: FieldProps<FieldValues, FieldValues>) {
  const { t } = useTranslation();
  const { formatDate, formatTime, timeZone } = useFormatter();
  const now = useNow();
  const { field, fieldState } = useController({ control, name });
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const instant: string | null = field.value;
  const [date, time] = getWallClock(instant ?? now, timeZone).split('T');
  const setPart = (part: string) => {
    field.onChange(
      openMode === 'date'
        ? getInstant(part, time, timeZone)
        : getInstant(date, part, timeZone),
    );
    field.onBlur();
  };
  return (
    <>
      <Columns>
        <PickerBox
          label={label}
          text={instant && formatDate(date)}
          icon="calendar-outline"
          error={fieldState.error?.message}
          onPress={() => setOpenMode('date')}
        />
        <PickerBox
          label={t('sync.retry.timeOf', { label })}
          text={instant && formatTime(instant)}
          icon="time-outline"
          onPress={() => setOpenMode('time')}
        />
      </Columns>
      {openMode && (
        <DatePickerDialog
          mode={openMode}
          title={label}
          value={openMode === 'date' ? date : time}
          onChange={setPart}
          onClose={() => setOpenMode(null)}
        />
      )}
    </>
  );
}
