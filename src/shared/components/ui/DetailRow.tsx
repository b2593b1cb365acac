import { View } from 'react-native';
import { createStyles, spacing, type ColorName } from '../../../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** The row is left out when there is no value. */
  value: string | null | undefined;
  /** divided belongs in a RowGroup; the others are the lines of a Card. emphasized has a bold value. */
  variant?: 'divided' | 'plain' | 'emphasized' | 'total';
  valueColor?: ColorName;
}

export function DetailRow({
  label,
  value,
  variant = 'divided',
  valueColor,
}: DetailRowProps) {
  const styles = useStyles();
  if (!value) {
    return null;
  }
  const isTotal = variant === 'total';
  const isDivided = variant === 'divided';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.row, isDivided && styles.divided]}
    >
      <AppText
        variant={isTotal ? 'cardTitle' : 'body'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={isDivided ? styles.dividedLabel : styles.fill}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal || variant === 'emphasized' ? 'cardTitle' : 'body'}
        color={valueColor}
        align="right"
        style={[styles.value, isDivided ? styles.fill : styles.cardValue]}
      >
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  divided: {
    paddingVertical: 13,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
  dividedLabel: { maxWidth: '55%' },
  // A card's values are mostly amounts, which cannot wrap, so there the label wraps first.
  cardValue: { maxWidth: '60%' },
  value: { fontVariant: ['tabular-nums'] },
}));
