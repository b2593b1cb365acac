import { useState } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
  type FieldPath,
} from 'react-hook-form';

export type TypedValue = string | number | null;

interface Conversion {
  parse(text: string): TypedValue;
  format(value: string | number): string;
}

/**
 * Binds a TextBox to a form field. The form holds the parsed value at every keystroke, while the
 * box keeps the text as typed until it loses focus or the value is set from outside.
 */
export function useTypedValue<Draft extends FieldValues, Values>(
  controllerProps: UseControllerProps<Draft, FieldPath<Draft>, Values>,
  { parse, format }: Conversion,
) {
  const { field, fieldState } = useController(controllerProps);
  const [typedText, setTypedText] = useState<string | null>(null);
  const value: TypedValue = field.value ?? null;
  const formattedText = value === null ? '' : format(value);
  return {
    ref: field.ref,
    value:
      typedText !== null && parse(typedText) === value
        ? typedText
        : formattedText,
    error: fieldState.error?.message,
    onChangeText: (text: string) => {
      setTypedText(text);
      field.onChange(parse(text));
    },
    onBlur: () => {
      setTypedText(null);
      field.onBlur();
    },
  };
}
