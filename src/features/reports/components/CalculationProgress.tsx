import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Card, ScrollBody } from '../../../shared/components';
import { spacing, useColors } from '../../../theme';

/** The indicator is native, so it keeps turning while a calculation occupies the JavaScript thread. */
export function CalculationProgress() {
  const label = useTranslation().t('reports.calculating');
  return (
    <ScrollBody>
      <Card>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          style={styles.content}
        >
          <ActivityIndicator
            aria-hidden
            size="large"
            color={useColors().primary}
          />
          <AppText variant="secondary">{label}</AppText>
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
});
