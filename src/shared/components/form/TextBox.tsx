import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createStyles,
  MIN_TARGET_SIZE,
  spacing,
  useColors,
} from '../../../theme';
import { AppText } from '../ui/AppText';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFocusChain } from './focusChain';
import { InputBox } from './InputBox';

export interface TextBoxOptions extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'
> {
  /** A unit at the right, such as kWp. */
  suffix?: string;
  /** A control at the right. */
  trailing?: ReactNode;
}

interface TextBoxProps extends TextBoxOptions, FieldLabelProps {
  value: string;
  error?: string;
  ref?: Ref<{ focus(): void }>;
  onChangeText(text: string): void;
  onBlur?(): void;
}

/** A labelled text input that is not bound to a form. */
export function TextBox({
  label,
  isOptional,
  hint,
  error,
  suffix,
  trailing,
  ref,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusNextInput = useFocusChain(inputRef);
  useImperativeHandle(
    ref,
    () => ({ focus: () => inputRef.current?.focus() }),
    [],
  );
  // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
  const modeProps: TextInputProps = inputProps.multiline
    ? { scrollEnabled: false }
    : {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: focusNextInput,
      };
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputBox isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          {...modeProps}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText variant="secondary" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    fontSize: 15,
    color: colors.text,
  },
  multiline: {
    minHeight: 80,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '50%', paddingRight: spacing.md },
}));
