import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Chip, FormSheet, TextField } from '../../../shared/components';
import { useAppForm } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import { zText } from '../../../types';

const COMMON_REASONS = [
  'price',
  'competitor',
  'postponed',
  'roof',
  'financing',
  'noReply',
] as const;

const reasonSchema = z.object({ reason: zText });

interface LostReasonSheetProps {
  onSave(reason: string): Promise<unknown>;
  onClose(): void;
}

export function LostReasonSheet({ onSave, onClose }: LostReasonSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm(reasonSchema, {
    reason: null,
  });
  const { control, setValue } = form;
  const typedReason = useWatch({ control, name: 'reason' });
  return (
    <FormSheet
      title={t('quotes.lost.title')}
      form={form}
      submitLabel={t('quotes.actions.markLost')}
      onSubmit={({ reason }) => onSave(reason)}
      onClose={onClose}
    >
      <View style={styles.reasons}>
        {COMMON_REASONS.map(key => t(`quotes.lost.reasons.${key}`)).map(
          reason => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === typedReason}
              onPress={() =>
                setValue('reason', reason, { shouldValidate: true })
              }
            />
          ),
        )}
      </View>
      <TextField control={control} name="reason" label={t('fields.reason')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
