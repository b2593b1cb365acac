import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import type { FieldProps } from './FieldFrame';
import { TextBox, type TextBoxOptions } from './TextBox';
import { useTypedValue } from './useTypedValue';

/** Holds the text exactly as typed, or null when empty. */
export function PasswordField<Draft extends FieldValues, Values>({
  control,
  name,
  ...boxProps
}: FieldProps<Draft, Values> & TextBoxOptions) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const binding = useTypedValue(
    { control, name },
    { parse: text => text || null, format: String },
  );
  return (
    <TextBox
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      {...boxProps}
      {...binding}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="secondaryText"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
