import { lightFormat } from 'date-fns/lightFormat';
import { useState, type CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/services/device';
import { Button, Sheet } from '../../src/shared/components';

const INPUT_STYLE: CSSProperties = {
  marginBottom: 16,
  padding: 12,
  fontSize: 18,
};

export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateInput {...props} />
    </Sheet>
  );
}

function DateInput({
  mode,
  value,
  title,
  confirmLabel,
  onConfirm,
}: DatePickerProps) {
  const [parts, setParts] = useState({
    date: lightFormat(value, 'yyyy-MM-dd'),
    time: lightFormat(value, 'HH:mm'),
  });
  return (
    <>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={event => setParts({ ...parts, [mode]: event.target.value })}
        style={INPUT_STYLE}
      />
      <Button
        label={confirmLabel}
        disabled={!parts[mode]}
        onPress={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}
      />
    </>
  );
}
