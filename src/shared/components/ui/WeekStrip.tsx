import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, listWeekDates } from '../../../domain/dates';
import { createStyles, radius, spacing } from '../../../theme';
import type { LocalDate } from '../../../types';
import { useFormatter } from '../../hooks/contexts';
import { DatePickerDialog } from '../form/DateField';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface WeekStripProps {
  date: LocalDate;
  /** The days that get a dot. */
  markedDates?: ReadonlySet<LocalDate | null>;
  onChange(date: LocalDate): void;
}

/** Chooses a day of the week of date, another week, or any day in the date picker. */
export function WeekStrip({ date, markedDates, onChange }: WeekStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          size={20}
          color="primary"
          label={t('common.previousWeek')}
          onPress={() => onChange(addDays(date, -7))}
        />
        <Button
          variant="text"
          label={formatDate(date, 'monthAndYear')}
          onPress={() => setIsPickerOpen(true)}
        />
        <IconButton
          icon="chevron-forward"
          size={20}
          color="primary"
          label={t('common.nextWeek')}
          onPress={() => onChange(addDays(date, 7))}
        />
      </View>
      <View role="radiogroup" style={styles.row}>
        {listWeekDates(date).map(day => (
          <DayButton
            key={day}
            date={day}
            isSelected={day === date}
            isMarked={markedDates?.has(day) === true}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <DatePickerDialog
          title={t('validation.date')}
          value={date}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

interface DayButtonProps {
  date: LocalDate;
  isSelected: boolean;
  isMarked: boolean;
  onPress(): void;
}

function DayButton({ date, isSelected, isMarked, onPress }: DayButtonProps) {
  const styles = useStyles();
  const { formatDate, today } = useFormatter();
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'withWeekday')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.day,
        date === today && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'onPrimary' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText
        variant="cardTitle"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {Number(date.slice(8))}
      </AppText>
      {isMarked && !isSelected && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  strip: { marginHorizontal: -spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    flex: 1,
    alignItems: 'center',
    minWidth: 0,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: 4,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
