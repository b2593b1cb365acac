import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SerialCount } from '../../../domain/equipment';
import { AppText, Badge, ProgressBar } from '../../../shared/components';
import { spacing } from '../../../theme';

interface SerialProgressProps {
  count: SerialCount;
}

/** The running count of one item, against its allocation if it has one. */
export function SerialProgress({
  count: { recordedCount, allocatedCount },
}: SerialProgressProps) {
  const { t } = useTranslation();
  if (allocatedCount === 0) {
    return (
      <AppText variant="figure">
        {t('commissioning.equipment.count', { count: recordedCount })}
      </AppText>
    );
  }
  const remainingCount = allocatedCount - recordedCount;
  const label = t('commissioning.countOfTotal', {
    recorded: recordedCount,
    total: allocatedCount,
  });
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        <AppText variant="figure">{label}</AppText>
        {remainingCount > 0 && (
          <Badge
            tone="primary"
            label={t('commissioning.capture.remaining', {
              count: remainingCount,
            })}
          />
        )}
        {remainingCount === 0 && (
          <Badge tone="success" label={t('commissioning.capture.complete')} />
        )}
        {remainingCount < 0 && (
          <Badge
            tone="warning"
            label={t('commissioning.capture.excess', {
              count: -remainingCount,
            })}
          />
        )}
      </View>
      <ProgressBar
        label={label}
        percent={(100 * recordedCount) / allocatedCount}
        color={remainingCount === 0 ? 'success' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
