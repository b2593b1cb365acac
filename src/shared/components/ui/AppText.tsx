import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../../theme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Memoized, because most texts are unchanged when their card renders again. */
export const AppText = memo(
  ({ variant = 'body', color, align, style, ...textProps }: AppTextProps) => {
    const colors = useColors();
    const colorName =
      color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
    return (
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...textProps}
        style={[
          typography[variant],
          { color: colors[colorName], textAlign: align },
          style,
        ]}
      />
    );
  },
);
