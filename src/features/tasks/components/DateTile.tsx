import { View } from 'react-native';
import { addDays } from '../../../domain/dates';
import { AppText } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { createStyles, radius, spacing } from '../../../theme';
import type { LocalDate } from '../../../types';

interface DateTileProps {
  date: LocalDate;
}

/** The day of the month under its weekday or, outside the next seven days, its month. */
export function DateTile({ date }: DateTileProps) {
  const styles = useStyles();
  const { today, formatDate } = useFormatter();
  const isThisWeek = date >= today && date < addDays(today, 7);
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, 'withWeekday')}
      style={styles.tile}
    >
      <AppText variant="caption" color="neutral">
        {formatDate(date, isThisWeek ? 'weekday' : 'month')}
      </AppText>
      <AppText variant="amount">{new Date(date).getUTCDate()}</AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    minWidth: 40,
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
}));
