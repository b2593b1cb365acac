import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from '../ui/AppText';
import { ClearButton } from '../ui/ClearButton';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { InputBox } from './InputBox';

interface PickerBoxProps extends FieldLabelProps {
  /** The chosen value's text, if there is one. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  /** A native control that covers the box and takes its taps. */
  cover?: ReactNode;
  onPress?(): void;
  onClear?(): void;
}

/** A labelled box that opens a picker. It is not bound to a form. */
export function PickerBox({
  text,
  placeholder,
  icon = 'chevron-down',
  cover,
  onPress,
  onClear,
  ...frameProps
}: PickerBoxProps) {
  const { t } = useTranslation();
  const { label, error } = frameProps;
  const shownText = text || (placeholder ?? t('common.choose'));
  const isCovered = cover !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <InputBox hasError={Boolean(error)}>
        <Touchable
          aria-label={`${label}: ${shownText}`}
          aria-hidden={isCovered}
          tabIndex={isCovered ? -1 : 0}
          onPress={onPress}
          style={styles.button}
        >
          <AppText
            color={text ? 'text' : 'secondaryText'}
            numberOfLines={2}
            style={styles.text}
          >
            {shownText}
          </AppText>
          {!(text && onClear) && <Icon name={icon} size={18} />}
        </Touchable>
        {text && onClear ? (
          <ClearButton
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
        {cover}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
