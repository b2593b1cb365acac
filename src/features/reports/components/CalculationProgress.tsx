import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ProgressBar,
  ScrollBody,
} from '../../../shared/components';
import { spacing, useColors } from '../../../theme';

/** The rest of the bar stands for the calculation, which follows the loading. */
const LOADING_PERCENT = 80;

interface CalculationProgressProps {
  /** The part of the report's rows that is in memory, from 0 to 1. */
  loadedFraction: number;
}

/** The spinner is native, so it keeps turning while a calculation occupies the JavaScript thread. */
export function CalculationProgress({
  loadedFraction,
}: CalculationProgressProps) {
  const label = useTranslation().t('reports.calculating');
  return (
    <ScrollBody>
      <Card>
        <View style={styles.content}>
          <ActivityIndicator
            aria-hidden
            size="large"
            color={useColors().primary}
          />
          <AppText aria-hidden variant="secondary">
            {label}
          </AppText>
          <View style={styles.bar}>
            <ProgressBar
              percent={loadedFraction * LOADING_PERCENT}
              label={label}
            />
          </View>
        </View>
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 250,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  bar: { width: '60%', flexDirection: 'row' },
});
