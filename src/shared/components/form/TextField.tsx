import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { TextBox, type TextBoxOptions } from './TextBox';
import { useTypedValue } from './useTypedValue';

const KEYBOARDS = {
  sentence: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextBoxOptions>;

interface TextFieldProps<Draft extends FieldValues, Values>
  extends FieldProps<Draft, Values>, TextBoxOptions {
  kind?: keyof typeof KEYBOARDS;
}

/** Holds trimmed text, or null when blank. */
export function TextField<Draft extends FieldValues, Values>({
  control,
  name,
  kind = 'sentence',
  ...boxProps
}: TextFieldProps<Draft, Values>) {
  const binding = useTypedValue(
    { control, name },
    { parse: text => text.trim() || null, format: String },
  );
  return <TextBox {...KEYBOARDS[kind]} {...boxProps} {...binding} />;
}
