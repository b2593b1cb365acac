import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { countDaysBetween } from '../../../domain/dates';
import { getYearRange, type DateRange } from '../../../domain/periods';
import { Chip, DateField, FormSheet } from '../../../shared/components';
import { useAppForm, useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import { zLocalDate } from '../../../types';
import { ALL_TIME, getPresetRange, type RangePreset } from '../utils/ranges';

const SHORTCUTS: readonly RangePreset[] = [
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'twelveMonths',
  'lastYear',
];
const MAX_YEAR_COUNT = 30;
const DAYS_PER_YEAR = 365.25;

interface RangeSheetProps {
  range: DateRange;
  onSelect(range: DateRange): void;
  onClose(): void;
}

function buildRangeSchema(t: TFunction) {
  return z
    .object({ start: zLocalDate, end: zLocalDate })
    .refine(({ start, end }) => end >= start, {
      path: ['end'],
      error: t('reports.range.endBeforeStart'),
    })
    .refine(
      ({ start, end }) =>
        countDaysBetween(start, end) <= MAX_YEAR_COUNT * DAYS_PER_YEAR,
      {
        path: ['start'],
        error: t('reports.range.tooLong', { limit: MAX_YEAR_COUNT }),
      },
    );
}

export function RangeSheet({ range, onSelect, onClose }: RangeSheetProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const form = useAppForm(
    buildRangeSchema(t),
    range === ALL_TIME ? getYearRange(today) : range,
  );
  const applyRange = (newRange: DateRange) => {
    onSelect(newRange);
    onClose();
  };
  return (
    <FormSheet
      title={t('reports.range.title')}
      form={form}
      submitLabel={t('reports.range.apply')}
      onSubmit={applyRange}
      onClose={onClose}
    >
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(preset => {
          const presetRange = getPresetRange(preset, today);
          return (
            <Chip
              key={preset}
              label={t(`reports.presets.${preset}`)}
              isSelected={shallowEqual(presetRange, range)}
              onPress={() => applyRange(presetRange)}
            />
          );
        })}
      </View>
      <DateField control={form.control} name="start" label={t('fields.from')} />
      <DateField control={form.control} name="end" label={t('fields.to')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
