import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { radius, spacing, useColors, type ColorName } from '../../../theme';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'dangerSecondary';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { background?: ColorName; content: ColorName }
> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryTint', content: 'primary' },
  text: { content: 'primary' },
  danger: { background: 'danger', content: 'surface' },
  dangerSecondary: { background: 'dangerTint', content: 'danger' },
};

export interface Action {
  label: string;
  icon?: IconName;
  /** While a returned promise is pending, the control is busy and ignores taps. */
  onPress(): unknown;
}

/** Below this window width, relative to the text size, the label takes the icon's space. */
const MIN_WIDTH_WITH_ICON = 260;

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Names the button for screen readers where label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  disabled,
  accessibilityLabel,
}: ButtonProps) {
  const colors = useColors();
  const { run, isRunning } = useSingleFlight(onPress);
  const { background, content } = VARIANT_COLORS[variant];
  const { width, fontScale } = useWindowDimensions();
  const showsIcon = icon && width / fontScale >= MIN_WIDTH_WITH_ICON;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={run}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.flush,
      ]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        showsIcon && <Icon name={icon} size={18} color={content} />
      )}
      <AppText
        variant={background ? 'amount' : 'strong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  flush: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
