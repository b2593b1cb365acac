import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Chip,
  FieldError,
  Section,
  useDraftTotals,
} from '../../../shared/components';
import type { AppForm } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import type { Instalment } from '../../../types';
import type { QuoteValues } from '../utils/quoteForm';
import { formatSplit, listSchedulePresets } from '../utils/schedulePresets';
import { InstalmentSheet } from './InstalmentSheet';
import { ScheduleRows } from './ScheduleRows';

interface ScheduleFieldProps {
  form: AppForm<QuoteValues>;
}

export function ScheduleField({ form }: ScheduleFieldProps) {
  const { t } = useTranslation();
  const { subtotal } = useDraftTotals(form);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'payment_schedule',
  });
  const schedule = field.value as Instalment[];
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  /** Puts replacements, which are one instalment or none, at index. */
  const replaceInstalment = (index: number, replacements: Instalment[]) => {
    field.onChange([
      ...schedule.slice(0, index),
      ...replacements,
      ...schedule.slice(index + 1),
    ]);
    setEditedIndex(null);
  };

  return (
    <Section
      title={t('quotes.schedule.title')}
      action={{
        label: t('quotes.schedule.add'),
        onPress: () => setEditedIndex(schedule.length),
      }}
    >
      <View style={styles.presets}>
        {listSchedulePresets(t).map(preset => {
          const split = formatSplit(preset);
          return (
            <Chip
              key={split}
              label={split || t('quotes.schedule.singlePreset')}
              isSelected={split === formatSplit(schedule)}
              onPress={() => field.onChange(preset)}
            />
          );
        })}
      </View>
      <ScheduleRows
        subtotal={subtotal}
        schedule={schedule}
        onEdit={setEditedIndex}
      />
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <AppText variant="secondary">{t('quotes.schedule.hint')}</AppText>
      )}
      {editedIndex !== null && (
        <InstalmentSheet
          instalment={schedule[editedIndex]}
          onSave={instalment => replaceInstalment(editedIndex, [instalment])}
          onRemove={() => replaceInstalment(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -spacing.sm,
  },
});
