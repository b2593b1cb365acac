import type { BigSource } from 'big.js';
import { View } from 'react-native';
import { AppText } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { createStyles, radius, spacing, type ColorName } from '../../../theme';

interface QuantityFiguresProps {
  figures: readonly { label: string; qty: BigSource; color?: ColorName }[];
}

/** A panel of labelled quantities, side by side. */
export function QuantityFigures({ figures }: QuantityFiguresProps) {
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {figures.map(({ label, qty, color }) => (
        <View
          key={label}
          style={styles.figure}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(qty)}`}
        >
          <AppText variant="amount" color={color}>
            {formatNumber(qty)}
          </AppText>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  figure: { flexGrow: 1, minWidth: '28%' },
}));
