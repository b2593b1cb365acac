import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getInstant } from '../../../domain/dates';
import { useDeviceServices, useFormatter } from '../../hooks/contexts';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface DatePickerDialogProps {
  /** A date is YYYY-MM-DD and a time is HH:mm. */
  mode?: 'date' | 'time';
  title: string;
  value: string | null;
  onChange(value: string): void;
  onClose(): void;
}

/** The phone's own picker, open while it is mounted. */
export function DatePickerDialog({
  mode = 'date',
  title,
  value,
  onChange,
  onClose,
}: DatePickerDialogProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const { today } = useFormatter();

  // On iOS, an open keyboard would cover the dialog's button.
  useEffect(() => Keyboard.dismiss(), []);

  // The picker works in the device's time zone, so values pass through it as wall clock readings.
  const wallClock =
    mode === 'date'
      ? `${value ?? today}T12:00`
      : `${today}T${value ?? '08:00'}`;
  return (
    <DatePicker
      mode={mode}
      title={title}
      confirmLabel={t('common.done')}
      value={parseISO(wallClock)}
      onCancel={onClose}
      onConfirm={picked => {
        onClose();
        onChange(lightFormat(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
      }}
    />
  );
}

interface DateFieldProps<Draft extends FieldValues, Values>
  extends FieldProps<Draft, Values>, Pick<DatePickerDialogProps, 'mode'> {
  placeholder?: string;
}

export function DateField<Draft extends FieldValues, Values>({
  control,
  name,
  mode = 'date',
  ...boxProps
}: DateFieldProps<Draft, Values>) {
  const { field, fieldState } = useController({ control, name });
  const { formatDate, formatTime, today, timeZone } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null = field.value ?? null;
  const setValue = (newValue: string | null) => {
    field.onChange(newValue);
    field.onBlur();
  };
  return (
    <>
      <PickerBox
        {...boxProps}
        text={
          value &&
          (mode === 'date'
            ? formatDate(value, 'full')
            : formatTime(getInstant(today, value, timeZone)))
        }
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={boxProps.isOptional ? () => setValue(null) : undefined}
      />
      {isOpen && (
        <DatePickerDialog
          mode={mode}
          title={boxProps.label}
          value={value}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
