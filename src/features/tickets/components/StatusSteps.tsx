import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import { createStyles, radius, spacing } from '../../../theme';
import type { TicketStatus } from '../../../types';

interface StatusStepsProps {
  status: TicketStatus;
}

export function StatusSteps({ status }: StatusStepsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = useEnumOptions('TicketStatus');
  const currentIndex = steps.findIndex(step => step.value === status);
  return (
    <View
      accessible
      role="group"
      aria-label={t('tickets.status', { status: steps[currentIndex].label })}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step.value} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.2}
            color={index === currentIndex ? 'primary' : 'secondaryText'}
            style={index === currentIndex && styles.currentLabel}
          >
            {step.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  steps: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  step: { flexGrow: 1, flexShrink: 1, minWidth: '20%', gap: 6 },
  bar: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  reached: { backgroundColor: colors.primary },
  currentLabel: { fontWeight: '700' },
}));
