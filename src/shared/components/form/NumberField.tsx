import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import {
  parseTypedNumber,
  type DecimalSeparator,
} from '../../../domain/typedNumbers';
import { useFormatter } from '../../hooks/contexts';
import type { FieldProps } from './FieldFrame';
import { TextBox, type TextBoxOptions } from './TextBox';
import { useTypedValue, type TypedValue } from './useTypedValue';

type NumberKind = 'decimal' | 'money' | 'integer';

interface NumberFieldProps<Draft extends FieldValues, Values>
  extends FieldProps<Draft, Values>, TextBoxOptions {
  /** An integer is held as a number, the others as API decimal strings. */
  kind?: NumberKind;
  /** Chooses a keyboard with a minus sign. */
  isSigned?: boolean;
}

/** Text that is no number stays in the form as typed, and fails validation. */
function parseValue(
  text: string,
  kind: NumberKind,
  separator: DecimalSeparator,
): TypedValue {
  const decimal = parseTypedNumber(text, separator);
  if (decimal === null) {
    return text.trim() || null;
  }
  return kind === 'integer' ? Number(decimal) : decimal;
}

function formatValue(
  value: string | number,
  kind: NumberKind,
  separator: DecimalSeparator,
): string {
  const match = /^(-?\d+)(?:\.(\d+))?$/.exec(String(value));
  if (!match) {
    return String(value);
  }
  const fraction = (match[2] ?? '').padEnd(kind === 'money' ? 2 : 0, '0');
  return fraction ? `${match[1]}${separator}${fraction}` : match[1];
}

export function NumberField<Draft extends FieldValues, Values>({
  control,
  name,
  kind = 'decimal',
  isSigned,
  ...boxProps
}: NumberFieldProps<Draft, Values>) {
  const { decimalSeparator, currency } = useFormatter();
  const binding = useTypedValue(
    { control, name },
    {
      parse: text => parseValue(text, kind, decimalSeparator),
      format: value => formatValue(value, kind, decimalSeparator),
    },
  );
  const keyboard: TextBoxOptions = isSigned
    ? {
        keyboardType:
          Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
      }
    : { inputMode: kind === 'integer' ? 'numeric' : 'decimal' };
  return (
    <TextBox
      selectTextOnFocus
      suffix={kind === 'money' ? currency : undefined}
      {...keyboard}
      {...boxProps}
      {...binding}
    />
  );
}
